import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

import { createDecimalSchema } from '@/lib/fieldSchemas';
import { MAX_WASTE_TARGET } from '@/lib/limits';
import { PERCENT_DECIMAL_PLACES, THOUSANDTHS_PER_PERMILLE } from '@/lib/percent';
import {
  type DecimalResult,
  type DecimalSeparator,
  formatDecimalInput,
  parseDecimal,
} from '@/lib/quantity';
import type { Permille } from '@/lib/types';

export function createWasteTargetSchema(
  t: TFunction,
  separator: DecimalSeparator
): StringSchema<string> {
  const parsePercentage = (text: string): DecimalResult =>
    parseDecimal(text, PERCENT_DECIMAL_PLACES, separator);

  return string()
    .defined()
    .test('maximum', t('settings.wasteTarget.tooLarge'), (text) => {
      const { value, error } = parsePercentage(text);
      return error
        ? error.code !== 'tooLarge'
        : value <= MAX_WASTE_TARGET * THOUSANDTHS_PER_PERMILLE;
    })
    .concat(createDecimalSchema(t, parsePercentage));
}

/** Converts a typed percentage to permille. Throws if `text` is not a valid decimal. */
export function parseWasteTarget(text: string, separator: DecimalSeparator): Permille {
  const { value, error } = parseDecimal(text, PERCENT_DECIMAL_PLACES, separator);
  if (error) {
    throw new RangeError(`text "${text}" is not a valid percentage: ${error.code}`);
  }
  return value / THOUSANDTHS_PER_PERMILLE;
}

export function formatWasteTargetInput(target: Permille, separator: DecimalSeparator): string {
  return formatDecimalInput(target * THOUSANDTHS_PER_PERMILLE, separator);
}
