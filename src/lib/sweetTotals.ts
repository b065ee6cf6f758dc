import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { createSearchKey } from './text';
import type { BatchSummary } from './types';
import { calculateUnitTotals, type UnitTotals } from './yield';

export interface SweetTotals extends UnitTotals {
  sweetName: string;
}

/** Returns the totals of each sweet in each of its units, by name. Sweet names are unique. */
export function calculateSweetTotals(
  batches: Pick<BatchSummary, 'sweetName' | 'unit' | 'quantityProduced' | 'totalWaste'>[]
): SweetTotals[] {
  const totals = Object.entries(groupBy(batches, 'sweetName')).flatMap(
    ([sweetName, sweetBatches]) =>
      calculateUnitTotals(sweetBatches).map((unitTotals) => ({ sweetName, ...unitTotals }))
  );

  return sortBy(totals, ({ sweetName }) => createSearchKey(sweetName));
}
