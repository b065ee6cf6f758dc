import { convertToLatinDigits } from './digits';
import type { Thousandths } from './types';
import { DECIMAL_PLACES, type Unit } from './units';

export const THOUSANDTHS_PER_UNIT = 1000;
export const MAX_QUANTITY: Thousandths = 999_999_999;

export type DecimalSeparator = '.' | ',';

export type DecimalError =
  | { code: 'required' | 'notANumber' | 'fraction' | 'notPositive' | 'notWhole' | 'tooLarge' }
  | { code: 'tooPrecise'; decimalPlaces: number }
  | { code: 'ambiguous'; asInteger: string; asDecimal: string };

export type DecimalResult =
  { value: Thousandths; error?: undefined } | { value?: undefined; error: DecimalError };

const PLAIN_DECIMAL = /^(\d*)(?:[.,](\d*))?$/;
/** One separator before three digits: `1,200` is either 1200 or 1.2. */
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Western or Indian digit groups, then an optional fraction after a different separator. */
const GROUPED_DECIMAL = /^[1-9]\d{0,2}([.,\s])(?:\d{2,3}\1)*\d{3}(?:(?!\1)[.,]\d+)?$/;

/** Removes group separators where they cannot be a decimal separator: `1,23,456`, `1,200.5`. */
function removeGrouping(text: string, decimalSeparator: DecimalSeparator): string {
  const groupSeparator = GROUPED_DECIMAL.exec(text)?.[1];
  const isGrouped =
    groupSeparator && groupSeparator !== decimalSeparator && !SINGLE_GROUP.test(text);
  return isGrouped ? text.replaceAll(groupSeparator, '') : text;
}

function classifyInvalidText(text: string): DecimalError {
  if (text === '') {
    return { code: 'required' };
  }
  if (/^[-−][\d.,]+$/.test(text)) {
    return { code: 'notPositive' };
  }
  return { code: /\d\/\d|[¼½¾]/.test(text) ? 'fraction' : 'notANumber' };
}

/**
 * Parses typed `text` as a positive decimal with at most `decimalPlaces` (0 to 3) places.
 * Nothing is rounded. `decimalSeparator` is the device's, and resolves text such as `1,200`.
 */
export function parseDecimal(
  text: string,
  decimalPlaces: number,
  decimalSeparator: DecimalSeparator
): DecimalResult {
  const latinText = convertToLatinDigits(text).replace('\u066b', decimalSeparator).trim();
  const normalizedText = removeGrouping(latinText, decimalSeparator);
  const [, integerDigits = '', fractionDigits = ''] = PLAIN_DECIMAL.exec(normalizedText) ?? [];
  if (integerDigits === '' && fractionDigits === '') {
    return { error: classifyInvalidText(normalizedText) };
  }

  const significantFraction = fractionDigits.replace(/0+$/, '');
  const value = Number(integerDigits + significantFraction.padEnd(3, '0'));

  if (SINGLE_GROUP.test(normalizedText) && !normalizedText.includes(decimalSeparator)) {
    const asDecimal = formatDecimalInput(value, decimalSeparator);
    return { error: { code: 'ambiguous', asInteger: integerDigits + fractionDigits, asDecimal } };
  }
  if (significantFraction.length > decimalPlaces) {
    return {
      error: decimalPlaces === 0 ? { code: 'notWhole' } : { code: 'tooPrecise', decimalPlaces },
    };
  }
  if (value === 0) {
    return { error: { code: 'notPositive' } };
  }
  return value > MAX_QUANTITY ? { error: { code: 'tooLarge' } } : { value };
}

/** Parses typed `text` with the precision that `unit` allows. */
export function parseQuantity(
  text: string,
  unit: Unit,
  decimalSeparator: DecimalSeparator
): DecimalResult {
  return parseDecimal(text, DECIMAL_PLACES[unit], decimalSeparator);
}

export function convertToUnits(value: Thousandths): number {
  return value / THOUSANDTHS_PER_UNIT;
}

/** Formats `value` as ungrouped input text that `parseDecimal` parses back to `value`. */
export function formatDecimalInput(value: Thousandths, decimalSeparator: DecimalSeparator): string {
  return String(convertToUnits(value)).replace('.', decimalSeparator);
}

/** Returns the smallest quantity that `unit` allows. */
export function getQuantityStep(unit: Unit): Thousandths {
  return THOUSANDTHS_PER_UNIT / 10 ** DECIMAL_PLACES[unit];
}
