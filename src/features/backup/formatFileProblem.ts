import type { TFunction } from 'i18next';
import truncate from 'lodash/truncate';

import type { FileProblem } from '@/backup/file/errors';

/** Fits a UUID with its quotes. */
const MAX_VALUE_LENGTH = 40;

/** Describes why a file was refused, and names the record if the problem is in one. */
export function formatFileProblem(t: TFunction, problem: FileProblem): string {
  const { code, record, field, limit } = problem;
  const value = truncate(JSON.stringify(problem.value), {
    length: MAX_VALUE_LENGTH,
    omission: '…',
  });
  const cause = t(`backup.problems.${code}`, { field, value, limit });

  return record
    ? t(`backup.recordProblem.${record.collection}`, { position: record.position, cause })
    : cause;
}
