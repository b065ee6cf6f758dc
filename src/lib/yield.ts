import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import { scaleRounded } from './arithmetic';
import type { BatchSummary, LocalDate, Permille, Thousandths } from './types';
import { BATCH_UNITS, type BatchUnit } from './units';

export interface YieldFigures {
  produced: Thousandths;
  totalWaste: Thousandths;
  netYield: Thousandths;
  /** `null` when nothing was produced. */
  wastePermille: Permille | null;
}

export interface Totals extends YieldFigures {
  batchCount: number;
}

export interface UnitTotals extends Totals {
  unit: BatchUnit;
}

export interface DayTotals extends Totals {
  date: LocalDate;
}

type BatchQuantities = Pick<BatchSummary, 'unit' | 'quantityProduced' | 'totalWaste'>;

/** Returns `part ÷ whole` in tenths of a percent, rounded half up; `null` if `whole` is 0. */
export function calculatePermille(part: number, whole: number): Permille | null {
  return whole === 0 ? null : scaleRounded(part, 1000, whole);
}

export function calculateYield(produced: Thousandths, totalWaste: Thousandths): YieldFigures {
  return {
    produced,
    totalWaste,
    netYield: produced - totalWaste,
    wastePermille: calculatePermille(totalWaste, produced),
  };
}

export function calculateBatchYield(batch: {
  quantityProduced: Thousandths;
  waste: { quantity: Thousandths }[];
}): YieldFigures {
  return calculateYield(batch.quantityProduced, sumBy(batch.waste, 'quantity'));
}

/** Sums `batches`, which must share one unit. */
function sumBatches(batches: BatchQuantities[]): Totals {
  return {
    batchCount: batches.length,
    ...calculateYield(sumBy(batches, 'quantityProduced'), sumBy(batches, 'totalWaste')),
  };
}

/** Returns the totals of each unit that occurs in `batches`, in `BATCH_UNITS` order. */
export function calculateUnitTotals(batches: BatchQuantities[]): UnitTotals[] {
  const batchesByUnit = groupBy(batches, 'unit');

  return BATCH_UNITS.flatMap((unit) => {
    const unitBatches = batchesByUnit[unit];
    return unitBatches ? [{ unit, ...sumBatches(unitBatches) }] : [];
  });
}

/** Returns the totals in `unit` for each of `dates`, including dates without batches. */
export function calculateDayTotals(
  batches: (BatchQuantities & { producedDate: LocalDate })[],
  unit: BatchUnit,
  dates: LocalDate[]
): DayTotals[] {
  const unitBatches = batches.filter((batch) => batch.unit === unit);
  const batchesByDate = groupBy(unitBatches, 'producedDate');

  return dates.map((date) => ({ date, ...sumBatches(batchesByDate[date] ?? []) }));
}

/** Returns the unit with the most batches. Ties follow `BATCH_UNITS`. */
export function findMostUsedUnit(batches: BatchQuantities[]): BatchUnit | null {
  return maxBy(calculateUnitTotals(batches), 'batchCount')?.unit ?? null;
}

/** Compares the displayed (rounded) waste percentage with the optional `target`. */
export function isAboveTarget(wastePermille: Permille | null, target: Permille | null): boolean {
  return wastePermille !== null && target !== null && wastePermille > target;
}
