import { addMonthsToDate, getElapsedMonthRange, getMonthRange } from '@/lib/months';
import type { DateRange, LocalDate } from '@/lib/types';

export const PERIOD_NAMES = ['thisMonth', 'lastMonth', 'custom'] as const;

export type Period = { name: 'thisMonth' | 'lastMonth' } | { name: 'custom'; range: DateRange };

export function resolveRange(period: Period, today: LocalDate): DateRange {
  switch (period.name) {
    case 'thisMonth':
      return getElapsedMonthRange(today, today);
    case 'lastMonth':
      return getMonthRange(addMonthsToDate(today, -1));
    case 'custom':
      return period.range;
  }
}

export function isRangeReversed({ startDate, endDate }: DateRange): boolean {
  return startDate > endDate;
}
