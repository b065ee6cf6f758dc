import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

import { listBatchesInRange } from '@/db/batchQueries';
import type { BatchSummary, DateRange, LocalDate } from '@/lib/types';
import { calculateUnitTotals, type UnitTotals } from '@/lib/yield';
import type { SqlReader } from '@/services/types';

export interface CalendarDay {
  /** Newest first. */
  batches: BatchSummary[];
  unitTotals: UnitTotals[];
}

/** A date without batches has no entry. */
export type CalendarDays = Record<LocalDate, CalendarDay>;

export interface CalendarMonth {
  batchCount: number;
  days: CalendarDays;
}

/** Reads the whole of `monthRange`, so selecting one of its days needs no further query. */
export async function loadCalendarMonth(
  reader: SqlReader,
  monthRange: DateRange
): Promise<CalendarMonth> {
  const monthBatches = await listBatchesInRange(reader, monthRange);

  return {
    batchCount: monthBatches.length,
    days: mapValues(groupBy(monthBatches, 'producedDate'), (batches) => ({
      batches,
      unitTotals: calculateUnitTotals(batches),
    })),
  };
}
