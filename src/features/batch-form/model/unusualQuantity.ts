import sortBy from 'lodash/sortBy';

import type { Thousandths } from '@/lib/types';

const UNUSUAL_FACTOR = 10;

/** Returns the median of `quantities`, which may end in half a thousandth; `null` for none. */
export function calculateMedianQuantity(quantities: Thousandths[]): number | null {
  const sorted = sortBy(quantities);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** Returns whether `quantity` is at least ten times, or at most a tenth of, `medianQuantity`. */
export function isUnusualQuantity(quantity: Thousandths, medianQuantity: number): boolean {
  return quantity >= medianQuantity * UNUSUAL_FACTOR || quantity * UNUSUAL_FACTOR <= medianQuantity;
}
