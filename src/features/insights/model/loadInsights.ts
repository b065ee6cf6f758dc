import { listBatchesInRange } from '@/db/batchQueries';
import { listIngredientTotals, listReasonTotals } from '@/db/breakdowns';
import { listIngredients } from '@/db/ingredients';
import { countSweets } from '@/db/sweets';
import { listWasteReasons } from '@/db/wasteReasons';
import type { IngredientTotal } from '@/lib/ingredientTotals';
import type { Ingredient, LocalDate, WasteReason } from '@/lib/types';
import { sumWasteValues, type WasteValueTotal } from '@/lib/wasteValue';
import type { SqlReader } from '@/services/types';

import { createPeriodRanges, type PeriodSummary, summarizePeriod } from './period';
import {
  rankSweetsByWaste,
  rankSweetsByWasteValue,
  type RankedSweetTotals,
  type SweetWasteValue,
} from './sweetRankings';

export interface InsightsData {
  hasSweets: boolean;
  period: PeriodSummary;
  sweetTotals: RankedSweetTotals[];
  /** `null` if no batch of the period has a value. */
  wasteValue: WasteValueTotal | null;
  sweetWasteValues: SweetWasteValue[];
  ingredientTotals: IngredientTotal[];
  ingredients: Ingredient[];
  reasons: WasteReason[];
}

/** Loads the `dayCount` days that end on `today` in every unit, so the unit filter needs no read. */
export async function loadInsights(
  reader: SqlReader,
  today: LocalDate,
  dayCount: number
): Promise<InsightsData> {
  const { range, previousRange } = createPeriodRanges(today, dayCount);
  const batches = await listBatchesInRange(reader, range);
  const previousBatches = await listBatchesInRange(reader, previousRange);
  const reasonTotals = await listReasonTotals(reader, range);

  return {
    hasSweets: (await countSweets(reader)) > 0,
    period: summarizePeriod({ range, batches, previousBatches, reasonTotals }),
    sweetTotals: rankSweetsByWaste(batches),
    wasteValue: sumWasteValues(batches),
    sweetWasteValues: rankSweetsByWasteValue(batches),
    ingredientTotals: await listIngredientTotals(reader, range),
    ingredients: await listIngredients(reader),
    reasons: await listWasteReasons(reader),
  };
}
