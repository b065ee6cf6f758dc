import type { Preferences } from '@/lib/preferences';

export interface Dataset {
  sweetCount: number;
  dayCount: number;
  batchesPerDay: number;
  /** Varies the number of batches per day and closes the shop on some days. */
  isIrregular?: boolean;
  /** Adds a 60-character name, a missing photo, a seven-digit total and a fully wasted batch. */
  hasExtremeRecords?: boolean;
  preferences: Partial<Preferences>;
}

/** A shop this old has one peak day. The days that it closes afterwards keep its daily average. */
export const PEAK_DAY = { daysAgo: 100, batchCount: 200, closedDayCount: 4 };

const BUSY_SHOP = { sweetCount: 100, batchesPerDay: 40, preferences: { wasteTarget: 50 } };

export const DATASETS = {
  empty: { sweetCount: 0, dayCount: 0, batchesPerDay: 0, preferences: {} },
  catalogOnly: { sweetCount: 12, dayCount: 0, batchesPerDay: 0, preferences: {} },
  sample: {
    sweetCount: 12,
    dayCount: 90,
    batchesPerDay: 8,
    isIrregular: true,
    preferences: { wasteTarget: 50, shopName: 'Gupta Mishthan Bhandar' },
  },
  extremes: {
    ...BUSY_SHOP,
    sweetCount: 12,
    dayCount: 1,
    batchesPerDay: 197,
    hasExtremeRecords: true,
  },
  elevenWeeks: { ...BUSY_SHOP, sweetCount: 12, dayCount: 77 },
  oneYear: { ...BUSY_SHOP, dayCount: 365 },
  tenYears: { ...BUSY_SHOP, dayCount: 3650 },
} satisfies Record<string, Dataset>;

export type DatasetName = keyof typeof DATASETS;
