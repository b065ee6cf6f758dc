import { THOUSANDTHS_PER_UNIT } from './quantity';

export const MONEY_DECIMAL_PLACES = 2;
export const MINOR_UNITS_PER_UNIT = 100;
/** `parseDecimal` returns thousandths: ₹12.50 is 12500, which is 1250 minor units. */
export const THOUSANDTHS_PER_MINOR_UNIT = THOUSANDTHS_PER_UNIT / MINOR_UNITS_PER_UNIT;
