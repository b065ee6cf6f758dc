import { listBatchesInRange } from '@/db/batchQueries';
import { listFrequentSweets } from '@/db/recentBatches';
import { countSweets } from '@/db/sweets';
import { createRangeEndingOn, listDates } from '@/lib/dates';
import type { BatchSummary, LocalDate, Permille } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import {
  calculateDayTotals,
  calculateUnitTotals,
  type DayTotals,
  findMostUsedUnit,
} from '@/lib/yield';
import type { SqlReader } from '@/services/types';

const TREND_DAY_COUNT = 7;

export interface WasteTrend {
  unit: BatchUnit;
  days: DayTotals[];
  wastePermille: Permille | null;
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
  const totals = calculateUnitTotals(batches).find((unitTotals) => unitTotals.unit === unit);

  return {
    hasSweets: (await countSweets(reader)) > 0,
    todayBatches: batches.filter((batch) => batch.producedDate === today),
    trend: totals
      ? { ...totals, days: calculateDayTotals(batches, totals.unit, listDates(range)) }
      : null,
    frequentSweets: await listFrequentSweets(reader, today),
  };
}
