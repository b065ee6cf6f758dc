import type { Preferences } from '@/lib/preferences';

export interface Dataset {
  seed: number;
  sweetCount: number;
  dayCount: number;
  batchesPerDay: number;
  /** Varies the number of batches per day and closes the shop on some days. */
  isIrregular: boolean;
  /** Adds a 60-character name, a missing photo, a seven-digit total and a fully wasted batch. */
  hasExtremeRecords?: boolean;
  preferences: Partial<Preferences>;
}

const BUSY_SHOP = {
  seed: 7919,
  sweetCount: 100,
  batchesPerDay: 40,
  isIrregular: false,
  preferences: { wasteTarget: 50 },
};

export const DATASETS = {
  empty: {
    seed: 1,
    sweetCount: 0,
    dayCount: 0,
    batchesPerDay: 0,
    isIrregular: false,
    preferences: {},
  },
  catalogOnly: {
    seed: 1,
    sweetCount: 12,
    dayCount: 0,
    batchesPerDay: 0,
    isIrregular: false,
    preferences: {},
  },
  sample: {
    seed: 2027,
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
  oneYear: { ...BUSY_SHOP, dayCount: 365 },
  tenYears: { ...BUSY_SHOP, dayCount: 3650 },
} satisfies Record<string, Dataset>;

export type DatasetName = keyof typeof DATASETS;
