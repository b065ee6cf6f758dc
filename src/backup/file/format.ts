// The constants of the backup file. docs/backup-format.md describes it.

export const FORMAT_NAME = 'sweet-batch-log';
export const FILE_SCHEMA_VERSION = 1;

/** The top-level arrays of records. */
export const COLLECTIONS = ['sweets', 'ingredients', 'wasteReasons', 'batches'] as const;
export type Collection = (typeof COLLECTIONS)[number];
export type RecordCounts = Record<Collection, number>;

export const MAX_FILE_BYTE_COUNT = 1024 ** 3;
export const MAX_VALUE_BYTE_COUNT = 16 * 1024 ** 2;
export const MAX_NESTING_DEPTH = 32;
