import { listReasonTotals } from '@/db/breakdowns';
import { listIngredients } from '@/db/ingredients';
import { listSweetBatches, listSweetBatchSummaries } from '@/db/sweetBatches';
import { getSweet } from '@/db/sweets';
import { listWasteReasons } from '@/db/wasteReasons';
import type { BatchSummary, Ingredient, LocalDate, Sweet, WasteReason } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import type { SqlReader } from '@/services/types';

import { compareIngredientRatios, type IngredientRatio } from './ingredientRatios';
import { createPeriodRanges, type PeriodSummary, summarizePeriod } from './period';

export interface SweetAnalysis {
  sweet: Sweet;
  period: PeriodSummary;
  batches: BatchSummary[];
  /** Has an entry for each unit of `period`. */
  ratiosByUnit: Partial<Record<BatchUnit, IngredientRatio[]>>;
  ingredients: Ingredient[];
  reasons: WasteReason[];
}

/** Loads the `dayCount` days that end on `today` for one sweet; `null` if it does not exist. */
export async function loadSweetAnalysis(
  reader: SqlReader,
  sweetId: string,
  today: LocalDate,
  dayCount: number
): Promise<SweetAnalysis | null> {
  const sweet = await getSweet(reader, sweetId);
  if (!sweet) {
    return null;
  }

  const { range, previousRange } = createPeriodRanges(today, dayCount);
  const batches = await listSweetBatchSummaries(reader, sweetId, range);
  const previousBatches = await listSweetBatchSummaries(reader, sweetId, previousRange);
  const reasonTotals = await listReasonTotals(reader, { ...range, sweetId });
  const period = summarizePeriod({ range, batches, previousBatches, reasonTotals });

  const usages = await listSweetBatches(reader, sweetId, range);
  const previousUsages = await listSweetBatches(reader, sweetId, previousRange);
  const ratiosByUnit = Object.fromEntries(
    period.units.map(({ unit }) => [unit, compareIngredientRatios(usages, previousUsages, unit)])
  );

  return {
    sweet,
    period,
    batches,
    ratiosByUnit,
    ingredients: await listIngredients(reader),
    reasons: await listWasteReasons(reader),
  };
}
