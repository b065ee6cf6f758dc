import type { TFunction } from 'i18next';
import { string, type StringSchema, type TestContext } from 'yup';

import { MAX_NAME_LENGTH } from './limits';
import { findByName, type NamedRecord } from './names';
import type { DecimalError, DecimalResult } from './quantity';
import { cleanName, cleanText, countCharacters } from './text';

export function formatDecimalError(t: TFunction, error: DecimalError): string {
  switch (error.code) {
    case 'ambiguous':
      return t('common.numberErrors.ambiguous', error);
    case 'tooPrecise':
      return t('common.numberErrors.tooPrecise', { count: error.decimalPlaces });
    default:
      return t(`common.numberErrors.${error.code}`);
  }
}

/** Creates the schema of a number field, which holds the typed text that `parse` must accept. */
export function createDecimalSchema(
  t: TFunction,
  parse: (text: string, context: TestContext) => DecimalResult
): StringSchema<string> {
  return string()
    .defined()
    .test('decimal', (text, context) => {
      const { error } = parse(text, context);
      return error ? context.createError({ message: formatDecimalError(t, error) }) : true;
    });
}

/** Creates the schema of an optional text of at most `maxLength` characters. */
export function createTextSchema(t: TFunction, maxLength: number): StringSchema<string> {
  return string()
    .defined()
    .test(
      'maxLength',
      t('common.textErrors.tooLong', { maxLength }),
      (text) => countCharacters(cleanText(text)) <= maxLength
    );
}

/** Creates the schema of the name of a sweet, ingredient or reason, unique among `otherRecords`. */
export function createNameSchema(t: TFunction, otherRecords: NamedRecord[]): StringSchema<string> {
  return createTextSchema(t, MAX_NAME_LENGTH)
    .transform(cleanName)
    .required(t('common.textErrors.nameRequired'))
    .test(
      'unique',
      t('common.textErrors.duplicateName'),
      (name) => !findByName(otherRecords, name)
    );
}
