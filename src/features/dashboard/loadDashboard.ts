import { listBatchesInRange } from '@/db/batchQueries';
import { listFrequentSweets } from '@/db/recentBatches';
import { countSweets } from '@/db/sweets';
import { createRangeEndingOn, listDates } from '@/lib/dates';
import type { BatchSummary, LocalDate } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import { calculateDayTotals, type DayTotals, findMostUsedUnit } from '@/lib/yield';
import type { SqlReader } from '@/services/types';

const TREND_DAY_COUNT = 7;

export interface WasteTrend {
  unit: BatchUnit;
  days: DayTotals[];
}

export interface DashboardData {
  hasSweets: boolean;
  todayBatches: BatchSummary[];
  /** The last seven days in their most-used unit; `null` if they have no batches. */
  trend: WasteTrend | null;
  frequentSweets: BatchSummary[];
}

export async function loadDashboard(reader: SqlReader, today: LocalDate): Promise<DashboardData> {
  const range = createRangeEndingOn(today, TREND_DAY_COUNT);
  const batches = await listBatchesInRange(reader, range);
  const unit = findMostUsedUnit(batches);

  return {
    hasSweets: (await countSweets(reader)) > 0,
    todayBatches: batches.filter((batch) => batch.producedDate === today),
    trend: unit && { unit, days: calculateDayTotals(batches, unit, listDates(range)) },
    frequentSweets: await listFrequentSweets(reader, today),
  };
}
