import { create } from 'zustand';

import type { BatchUnit } from '@/lib/units';

export const PERIOD_DAY_COUNTS = [7, 14, 30] as const;

export interface InsightsFilters {
  dayCount: (typeof PERIOD_DAY_COUNTS)[number];
  /** `null` stands for the most-used unit of the period. */
  unit: BatchUnit | null;
}

export const useInsightsFilters = create<InsightsFilters>(() => ({ dayCount: 7, unit: null }));
