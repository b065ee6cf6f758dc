import { listIngredientTotals, listReasonTotals, type ReasonTotal } from '@/db/breakdowns';
import { listIngredients } from '@/db/ingredients';
import { listWasteReasons } from '@/db/wasteReasons';
import type { Language } from '@/i18n/translations';
import type { IngredientTotal } from '@/lib/ingredientTotals';
import type { DateRange, Ingredient, WasteReason } from '@/lib/types';
import type { SqlReader } from '@/services/types';

import { readReportBatches, type ReportBatch } from '../reportBatches';

/** A PDF is laid out in memory, so its size is limited. A CSV file has no limit. */
export const MAX_PDF_BATCH_COUNT = 3000;

export interface ProductionReport {
  range: DateRange;
  /** Oldest first. */
  batches: ReportBatch[];
  reasonTotals: ReasonTotal[];
  reasons: WasteReason[];
  ingredientTotals: IngredientTotal[];
  ingredients: Ingredient[];
}

/** Throws a `RangeError` if `range` has more than `MAX_PDF_BATCH_COUNT` batches. */
export async function loadProductionReport(
  reader: SqlReader,
  range: DateRange,
  language: Language
): Promise<ProductionReport> {
  const batches: ReportBatch[] = [];
  for await (const page of readReportBatches(reader, range, language)) {
    batches.push(...page);
    if (batches.length > MAX_PDF_BATCH_COUNT) {
      throw new RangeError(
        `range ${range.startDate} to ${range.endDate} has more than ${MAX_PDF_BATCH_COUNT} batches`
      );
    }
  }

  return {
    range,
    batches,
    reasonTotals: await listReasonTotals(reader, range),
    reasons: await listWasteReasons(reader),
    ingredientTotals: await listIngredientTotals(reader, range),
    ingredients: await listIngredients(reader),
  };
}
