import { canDeleteCatalogRecord } from '@/db/catalog';
import { countUnvaluedBatches } from '@/db/sweets';
import type { MinorUnits, Sweet } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import type { SqlReader } from '@/services/types';

type ValuedUnit = Pick<Sweet, 'defaultUnit' | 'unitValue'>;

/** What the form needs to know about the batches of its sweet. */
export interface SweetUsage {
  canDelete: boolean;
  unvaluedBatchCounts: Partial<Record<BatchUnit, number>>;
}

/** An offer to copy `unitValue` to the `batchCount` earlier batches in `unit` that have none. */
export interface BackfillOffer {
  unit: BatchUnit;
  unitValue: MinorUnits;
  batchCount: number;
}

export async function loadSweetUsage(reader: SqlReader, sweetId: string): Promise<SweetUsage> {
  return {
    canDelete: await canDeleteCatalogRecord(reader, 'sweet', sweetId),
    unvaluedBatchCounts: await countUnvaluedBatches(reader, sweetId),
  };
}

/** Returns an offer if `sweet` gets its first value for a unit that has batches without one. */
export function findBackfillOffer(
  { defaultUnit: unit, unitValue }: ValuedUnit,
  storedSweet: ValuedUnit | null,
  { unvaluedBatchCounts }: SweetUsage
): BackfillOffer | null {
  const hadValue = storedSweet?.defaultUnit === unit && storedSweet.unitValue !== null;
  const batchCount = unvaluedBatchCounts[unit] ?? 0;

  return unitValue === null || hadValue || batchCount === 0
    ? null
    : { unit, unitValue, batchCount };
}
