import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

import { createDecimalSchema } from '@/lib/fieldSchemas';
import {
  type DecimalResult,
  type DecimalSeparator,
  formatDecimalInput,
  parseDecimal,
  THOUSANDTHS_PER_UNIT,
} from '@/lib/quantity';
import { MAX_WASTE_TARGET } from '@/lib/shopLimits';
import type { Permille } from '@/lib/types';
import { PERMILLE_PER_PERCENT } from '@/lib/yield';

const DECIMAL_PLACES = 1;
/** `parseDecimal` returns a percentage in thousandths: 4.5% is 4500, which is 45 permille. */
const THOUSANDTHS_PER_PERMILLE = THOUSANDTHS_PER_UNIT / PERMILLE_PER_PERCENT;

export function createWasteTargetSchema(
  t: TFunction,
  separator: DecimalSeparator
): StringSchema<string> {
  const parsePercentage = (text: string): DecimalResult =>
    parseDecimal(text, DECIMAL_PLACES, separator);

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
  const { value, error } = parseDecimal(text, DECIMAL_PLACES, separator);
  if (error) {
    throw new RangeError(`text "${text}" is not a valid percentage: ${error.code}`);
  }
  return value / THOUSANDTHS_PER_PERMILLE;
}

export function formatWasteTargetInput(target: Permille, separator: DecimalSeparator): string {
  return formatDecimalInput(target * THOUSANDTHS_PER_PERMILLE, separator);
}
