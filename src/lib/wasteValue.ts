import sum from 'lodash/sum';

import { scaleRounded } from './arithmetic';
import { THOUSANDTHS_PER_UNIT } from './quantity';
import type { Batch, BatchSummary, MinorUnits, Sweet } from './types';
import type { BatchUnit } from './units';

type ValuedWaste = Pick<BatchSummary, 'totalWaste' | 'unitValue'>;

export interface WasteValueTotal {
  value: MinorUnits;
  /** The number of batches that `value` excludes because they have no `unitValue`. */
  unvaluedBatchCount: number;
}

export function calculateWasteValue({ totalWaste, unitValue }: ValuedWaste): MinorUnits | null {
  return unitValue === null ? null : scaleRounded(totalWaste, unitValue, THOUSANDTHS_PER_UNIT);
}

/** Sums the waste values of `batches`. Returns `null` if none has a `unitValue`. */
export function sumWasteValues(batches: ValuedWaste[]): WasteValueTotal | null {
  const values = batches.map(calculateWasteValue).filter((value) => value !== null);
  if (values.length === 0) {
    return null;
  }
  return { value: sum(values), unvaluedBatchCount: batches.length - values.length };
}

/**
 * Returns the `unitValue` for a batch of `sweet` in `unit`. A `storedBatch` keeps its value while
 * its sweet and unit are unchanged, so a new `sweet.unitValue` does not affect it.
 */
export function resolveUnitValue(
  sweet: Pick<Sweet, 'id' | 'defaultUnit' | 'unitValue'>,
  unit: BatchUnit,
  storedBatch: Pick<Batch, 'sweetId' | 'unit' | 'unitValue'> | null
): MinorUnits | null {
  if (storedBatch?.sweetId === sweet.id && storedBatch.unit === unit) {
    return storedBatch.unitValue;
  }
  return sweet.defaultUnit === unit ? sweet.unitValue : null;
}
