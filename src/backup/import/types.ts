import type { RecordDifference } from '@/db/backup/sourceDatabase';
import type { LocalDate, Timestamp } from '@/lib/types';

import type { Collection, RecordCounts } from '../file/format';
import type { Shop, ShopSettings } from '../shop';

export type ImportMode = 'merge' | 'replace';

/** A validated backup file or a snapshot. Its batches are in the database `databaseName`. */
export interface ImportSource extends Shop {
  databaseName: string;
  /** The time of the export or of the snapshot. */
  createdAt: Timestamp;
  damagedPhotoCount: number;
}

export type RecordDifferences = Record<Collection, RecordDifference>;

export interface ShopOverview {
  sweetCount: number;
  batchCount: number;
  latestDate: LocalDate | null;
}

export interface ImportPreview extends Pick<ImportSource, 'createdAt' | 'damagedPhotoCount'> {
  source: ShopOverview;
  device: ShopOverview;
  futureBatchCount: number;
  merge: {
    added: RecordCounts;
    updated: RecordCounts;
    renames: Rename[];
    /** The currency of the source's values if Merge omits them; otherwise `null`. */
    omittedCurrency: string | null;
  };
  replace: {
    removed: RecordCounts;
    /** The records that return to an older version. */
    reverted: RecordCounts;
    /** A shop setting that the device has would change or be cleared. */
    overwritesSettings: boolean;
  };
}

export interface Rename {
  id: string;
  originalName: string;
  name: string;
}

export interface ImportSummary {
  added: RecordCounts;
  updated: RecordCounts;
  removed: RecordCounts;
  renames: Rename[];
  /** The device's settings after the import. */
  settings: ShopSettings;
}
