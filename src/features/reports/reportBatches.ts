import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';

import { listIngredients } from '@/db/ingredients';
import { readBatchPages } from '@/db/reportQueries';
import { listSweets } from '@/db/sweets';
import { listWasteReasons } from '@/db/wasteReasons';
import type { Language } from '@/i18n/translations';
import { getWrittenDate } from '@/lib/dates';
import { type NamedRecord, translateName } from '@/lib/names';
import type { Batch, BatchIngredient, DateRange, LocalDate, WasteEntry } from '@/lib/types';
import { calculateBatchYield, type YieldFigures } from '@/lib/yield';
import type { SqlReader } from '@/services/types';

/** A whole batch with its figures, and with the displayed name for each id. */
export interface ReportBatch extends Batch, YieldFigures {
  sweetName: string;
  producedDate: LocalDate;
  ingredients: (BatchIngredient & { ingredientName: string })[];
  waste: (WasteEntry & { reasonName: string })[];
}

function createNameLookup(records: NamedRecord[], language: Language): (id: string) => string {
  const namesById = mapValues(keyBy(records, 'id'), (record) => translateName(record, language));
  return (id) => namesById[id] ?? '';
}

/** Reads the batches in `range`, oldest first, one page at a time. */
export async function* readReportBatches(
  reader: SqlReader,
  range: DateRange,
  language: Language
): AsyncGenerator<ReportBatch[]> {
  const getSweetName = createNameLookup(await listSweets(reader), language);
  const getIngredientName = createNameLookup(await listIngredients(reader), language);
  const getReasonName = createNameLookup(await listWasteReasons(reader), language);

  for await (const page of readBatchPages(reader, range)) {
    yield page.map((batch) => ({
      ...batch,
      ...calculateBatchYield(batch),
      sweetName: getSweetName(batch.sweetId),
      producedDate: getWrittenDate(batch.producedAt),
      ingredients: batch.ingredients.map((row) => ({
        ...row,
        ingredientName: getIngredientName(row.ingredientId),
      })),
      waste: batch.waste.map((entry) => ({ ...entry, reasonName: getReasonName(entry.reasonId) })),
    }));
  }
}
