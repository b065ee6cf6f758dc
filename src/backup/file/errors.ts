import type { Collection } from './format';

export type FileProblemCode =
  | 'unreadable'
  | 'empty'
  | 'notJson'
  | 'truncated'
  | 'wrongFormat'
  | 'newerVersion'
  | 'fileTooLarge'
  | 'valueTooLarge'
  | 'nestingTooDeep'
  | 'damagedRecord'
  | 'notAnObject'
  | 'missingField'
  | 'invalidValue'
  | 'invalidId'
  | 'invalidDate'
  | 'notANumber'
  | 'notWhole'
  | 'tooPrecise'
  | 'outOfRange'
  | 'textTooLong'
  | 'tooManyRows'
  | 'wasteAboveProduced'
  | 'duplicateId'
  | 'unknownReference';

export interface FileProblem {
  code: FileProblemCode;
  /** `position` counts the records of `collection` from 1. */
  record?: { collection: Collection; position: number };
  field?: string;
  value?: unknown;
  limit?: number;
}

/** The file is not a valid backup. Any other error of an import is a storage failure. */
export class BackupFileError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem, options?: ErrorOptions) {
    const { code, record, field } = problem;
    super(`Invalid backup file: ${JSON.stringify({ code, record, field })}`, options);
    this.problem = problem;
  }
}

/** Runs `parse`, and adds the result of `getLocation` to the problem that it throws. */
export function parseWithLocation<Result>(
  parse: () => Result,
  getLocation: (problem: FileProblem) => Pick<FileProblem, 'record' | 'field'>
): Result {
  try {
    return parse();
  } catch (error) {
    if (error instanceof BackupFileError) {
      throw new BackupFileError({ ...error.problem, ...getLocation(error.problem) });
    }
    throw error;
  }
}
