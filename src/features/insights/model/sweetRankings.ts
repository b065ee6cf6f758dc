import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { BatchSummary } from '@/lib/types';
import { sumWasteValues, type WasteValueTotal } from '@/lib/wasteValue';
import { calculateUnitTotals, type UnitTotals } from '@/lib/yield';

export type SweetReference = Pick<BatchSummary, 'sweetId' | 'sweetName' | 'photoUri'>;
export type RankedSweetTotals = SweetReference & UnitTotals;
export type SweetWasteValue = SweetReference & WasteValueTotal;

function groupBySweet(
  batches: BatchSummary[]
): { sweet: SweetReference; sweetBatches: BatchSummary[] }[] {
  const batchesBySweetId = groupBy(batches, 'sweetId');

  return uniqBy(batches, 'sweetId').map(({ sweetId, sweetName, photoUri }) => ({
    sweet: { sweetId, sweetName, photoUri },
    sweetBatches: batchesBySweetId[sweetId] ?? [],
  }));
}

/** Returns the totals of each sweet in each of its units, highest unrounded waste ratio first. */
export function rankSweetsByWaste(batches: BatchSummary[]): RankedSweetTotals[] {
  const totals = groupBySweet(batches).flatMap(({ sweet, sweetBatches }) =>
    calculateUnitTotals(sweetBatches).map((unitTotals) => ({ ...sweet, ...unitTotals }))
  );
  return orderBy(totals, [(row) => row.totalWaste / row.produced, 'sweetName'], ['desc', 'asc']);
}

/** Returns the sweets whose waste has a value above zero, highest value first. */
export function rankSweetsByWasteValue(batches: BatchSummary[]): SweetWasteValue[] {
  const values = groupBySweet(batches).flatMap(({ sweet, sweetBatches }) => {
    const total = sumWasteValues(sweetBatches);
    return total && total.value > 0 ? [{ ...sweet, ...total }] : [];
  });
  return orderBy(values, ['value', 'sweetName'], ['desc', 'asc']);
}
