import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import type { RecordCounts } from '@/backup/file/format';
import type { ImportMode, ImportPreview } from '@/backup/import/types';

import { formatRecordCounts, hasRecords } from '../recordCounts';

/** Returns whether `mode` would discard a record, an edit or a setting of the device. */
export function isDestructive(mode: ImportMode, { replace }: ImportPreview): boolean {
  return (
    mode === 'replace' &&
    (hasRecords(replace.removed) || hasRecords(replace.reverted) || replace.overwritesSettings)
  );
}

function formatEffect(
  t: TFunction,
  effect: 'adds' | 'updates' | 'removes' | 'reverts',
  counts: RecordCounts
): string | null {
  return hasRecords(counts)
    ? t(`backup.effects.${effect}`, { records: formatRecordCounts(t, counts) })
    : null;
}

function formatMergeEffects(t: TFunction, { merge }: ImportPreview): string {
  const sentences = compact([
    formatEffect(t, 'adds', merge.added),
    formatEffect(t, 'updates', merge.updated),
  ]);
  if (sentences.length === 0) {
    return t('backup.effects.nothingToMerge');
  }

  const currency = merge.omittedCurrency;
  const [firstRename] = merge.renames;
  return compact([
    ...sentences,
    firstRename &&
      t('backup.effects.renames', { count: merge.renames.length, name: firstRename.name }),
    currency && t('backup.effects.omitsValues', { currency }),
  ]).join(' ');
}

function formatReplaceEffects(t: TFunction, { replace }: ImportPreview): string {
  const sentences = compact([
    formatEffect(t, 'removes', replace.removed),
    formatEffect(t, 'reverts', replace.reverted),
    replace.overwritesSettings && t('backup.effects.overwritesSettings'),
  ]);
  return sentences.length === 0 ? t('backup.effects.nothingRemoved') : sentences.join(' ');
}

export function formatModeEffects(t: TFunction, mode: ImportMode, preview: ImportPreview): string {
  return mode === 'merge' ? formatMergeEffects(t, preview) : formatReplaceEffects(t, preview);
}
