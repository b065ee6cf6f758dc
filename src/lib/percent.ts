import { THOUSANDTHS_PER_UNIT } from './quantity';

export const PERCENT_DECIMAL_PLACES = 1;
export const PERMILLE_PER_PERCENT = 10;
/** `parseDecimal` returns thousandths: 4.5% is 4500, which is 45 permille. */
export const THOUSANDTHS_PER_PERMILLE = THOUSANDTHS_PER_UNIT / PERMILLE_PER_PERCENT;
