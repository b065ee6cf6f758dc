import type { ReasonTotal } from '@/db/breakdowns';
import { addDaysToDate, createRangeEndingOn, listDates } from '@/lib/dates';
import type { BatchSummary, DateRange, LocalDate, Permille } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import {
  calculateDayTotals,
  calculateUnitTotals,
  type DayTotals,
  findMostUsedUnit,
  type UnitTotals,
} from '@/lib/yield';

/** The figures of a period in one batch unit. */
export interface UnitSummary extends UnitTotals {
  /** `null` if the previous period has no batches in `unit`. */
  previousWastePermille: Permille | null;
  days: DayTotals[];
  reasonTotals: ReasonTotal[];
}

export interface PeriodSummary {
  /** One entry for each unit that has batches in the period. */
  units: UnitSummary[];
  mostUsedUnit: BatchUnit | null;
}

interface PeriodRecords {
  range: DateRange;
  batches: BatchSummary[];
  previousBatches: BatchSummary[];
  reasonTotals: ReasonTotal[];
}

/** Returns the `dayCount` days that end on `today`, and the `dayCount` days before them. */
export function createPeriodRanges(
  today: LocalDate,
  dayCount: number
): { range: DateRange; previousRange: DateRange } {
  return {
    range: createRangeEndingOn(today, dayCount),
    previousRange: createRangeEndingOn(addDaysToDate(today, -dayCount), dayCount),
  };
}

export function filterByUnit<Row extends { unit: BatchUnit }>(rows: Row[], unit: BatchUnit): Row[] {
  return rows.filter((row) => row.unit === unit);
}

export function summarizePeriod({
  range,
  batches,
  previousBatches,
  reasonTotals,
}: PeriodRecords): PeriodSummary {
  const dates = listDates(range);
  const previousTotals = calculateUnitTotals(previousBatches);

  const units = calculateUnitTotals(batches).map((totals) => ({
    ...totals,
    previousWastePermille:
      previousTotals.find(({ unit }) => unit === totals.unit)?.wastePermille ?? null,
    days: calculateDayTotals(batches, totals.unit, dates),
    reasonTotals: filterByUnit(reasonTotals, totals.unit),
  }));
  return { units, mostUsedUnit: findMostUsedUnit(batches) };
}

/** Returns the summary in `preferredUnit` if it has batches, otherwise in the most-used unit. */
export function selectUnitSummary(
  { units, mostUsedUnit }: PeriodSummary,
  preferredUnit: BatchUnit | null
): UnitSummary | undefined {
  return (
    units.find(({ unit }) => unit === preferredUnit) ??
    units.find(({ unit }) => unit === mostUsedUnit)
  );
}
