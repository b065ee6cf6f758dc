import type { TFunction } from 'i18next';

import { COLLECTIONS, type RecordCounts } from '@/backup/file/format';

const COUNT_KEYS = {
  sweets: 'common.sweetCount',
  ingredients: 'backup.ingredientCount',
  wasteReasons: 'backup.reasonCount',
  batches: 'common.batchCount',
} as const;

/** Formats the counts above zero, as in "1 sweet and 42 batches". Empty if there is none. */
export function formatRecordCounts(t: TFunction, counts: RecordCounts): string {
  const phrases = COLLECTIONS.filter((collection) => counts[collection] > 0).map((collection) =>
    t(COUNT_KEYS[collection], { count: counts[collection] })
  );

  const last = phrases.pop() ?? '';
  return phrases.length === 0 ? last : t('backup.list', { first: phrases.join(', '), last });
}

export function hasRecords(counts: RecordCounts): boolean {
  return COLLECTIONS.some((collection) => counts[collection] > 0);
}
