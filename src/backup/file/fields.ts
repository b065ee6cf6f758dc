// Each reader returns one field of a parsed JSON object in its stored form, or throws
// `BackupFileError`. Without a JIT, a schema library costs more per record than parsing does.
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { type DecimalError, parseDecimal } from '@/lib/quantity';
import { cleanName, cleanText, countCharacters } from '@/lib/text';
import type { Thousandths } from '@/lib/types';

import { BackupFileError, type FileProblemCode } from './errors';

export type JsonObject = Record<string, unknown>;

const UUID = /^[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}-[\da-f]{12}$/i;

const DECIMAL_PROBLEMS: Partial<Record<DecimalError['code'], FileProblemCode>> = {
  notWhole: 'notWhole',
  tooPrecise: 'tooPrecise',
};

export function assertObject(value: unknown): asserts value is JsonObject {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw new BackupFileError({ code: 'notAnObject', value });
  }
}

/** A field that is `null` counts as absent. */
export function hasField(object: JsonObject, field: string): boolean {
  return object[field] !== undefined && object[field] !== null;
}

function createFieldError(
  object: JsonObject,
  field: string,
  code: FileProblemCode = 'invalidValue'
): BackupFileError {
  return new BackupFileError(
    hasField(object, field)
      ? { code, field, value: object[field] }
      : { code: 'missingField', field }
  );
}

export function readId(object: JsonObject, field: string): string {
  const value = object[field];
  if (typeof value !== 'string' || !UUID.test(value)) {
    throw createFieldError(object, field, 'invalidId');
  }
  return value.toLowerCase();
}

export function readBoolean(object: JsonObject, field: string): boolean {
  const value = object[field];
  if (typeof value !== 'boolean') {
    throw createFieldError(object, field);
  }
  return value;
}

export function readArray(object: JsonObject, field: string): unknown[] {
  const value = object[field];
  if (!Array.isArray(value)) {
    throw createFieldError(object, field);
  }
  return value;
}

export function readEnum<Value>(
  object: JsonObject,
  field: string,
  values: readonly Value[]
): Value {
  const value = values.find((candidate) => candidate === object[field]);
  if (value === undefined) {
    throw createFieldError(object, field);
  }
  return value;
}

/** Reads an optional text, which is empty if the field is absent. */
export function readText(
  object: JsonObject,
  field: string,
  maxLength: number,
  clean: (text: string) => string = cleanText
): string {
  const value = object[field] ?? '';
  if (typeof value !== 'string') {
    throw createFieldError(object, field);
  }

  const text = clean(value);
  // A character has at most two code units, so the rest of a longer text need not be counted.
  if (countCharacters(text.slice(0, 2 * maxLength + 1)) > maxLength) {
    throw new BackupFileError({ code: 'textTooLong', field, limit: maxLength });
  }
  return text;
}

export function readName(object: JsonObject, field: string): string {
  const name = readText(object, field, MAX_NAME_LENGTH, cleanName);
  if (name === '') {
    throw new BackupFileError({ code: 'missingField', field });
  }
  return name;
}

/** Reads a positive number with at most `decimalPlaces` places. Nothing is rounded. */
export function readDecimal(object: JsonObject, field: string, decimalPlaces: number): Thousandths {
  const value = object[field];
  if (typeof value !== 'number') {
    throw createFieldError(object, field, 'notANumber');
  }

  const result = parseDecimal(String(value), decimalPlaces, '.');
  if (result.error) {
    throw createFieldError(object, field, DECIMAL_PROBLEMS[result.error.code] ?? 'outOfRange');
  }
  return result.value;
}

export function readDateTime(
  object: JsonObject,
  field: string,
  parse: (text: string) => string | null
): string {
  const value = object[field];
  const dateTime = typeof value === 'string' ? parse(value) : null;
  if (dateTime === null) {
    throw createFieldError(object, field, 'invalidDate');
  }
  return dateTime;
}
