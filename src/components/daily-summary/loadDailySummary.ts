import { listBatchesByDate } from '@/db/batchQueries';
import { listReasonTotals, type ReasonTotal } from '@/db/breakdowns';
import { listWasteReasons } from '@/db/wasteReasons';
import type { BatchSummary, LocalDate, WasteReason } from '@/lib/types';
import type { SqlReader } from '@/services/types';

export interface DailySummary {
  date: LocalDate;
  batches: BatchSummary[];
  reasonTotals: ReasonTotal[];
  reasons: WasteReason[];
}

export async function loadDailySummary(reader: SqlReader, date: LocalDate): Promise<DailySummary> {
  return {
    date,
    batches: await listBatchesByDate(reader, date),
    reasonTotals: await listReasonTotals(reader, { startDate: date, endDate: date }),
    reasons: await listWasteReasons(reader),
  };
}
