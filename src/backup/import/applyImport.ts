import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';

import { copyNewerBatches, deleteAllBatches } from '@/db/backup/batchTransfer';
import { type Catalog, deleteCatalog, upsertCatalog } from '@/db/backup/catalogRows';
import { setLastExportAt } from '@/db/backup/exportQueries';
import { recordSnapshot, writeSnapshotFile } from '@/db/backup/snapshots';
import { runWithSource } from '@/db/backup/sourceDatabase';
import { upsertPreferenceRows } from '@/db/preferences';
import { runInTransaction } from '@/db/transaction';
import type { SqlConnection } from '@/services/types';

import type { BackupStorage, OperationOptions } from '../operation';
import { compareShops, type ShopComparison } from './compareShops';
import { mergeCatalog } from './mergeCatalog';
import { findOmittedCurrency, mergeSettings } from './mergeSettings';
import type { ImportMode, ImportSource, ImportSummary } from './types';

const EMPTY_CATALOG: Catalog = { sweets: [], ingredients: [], wasteReasons: [] };

async function mergeShop(
  connection: SqlConnection,
  { source, device, differences }: ShopComparison,
  onProgress: OperationOptions['onProgress']
): Promise<ImportSummary> {
  const includesValues = findOmittedCurrency(source, device) === null;
  const { changes, renames } = mergeCatalog(source.catalog, device.catalog, includesValues);
  const settings = mergeSettings(source, device);
  const expectedCount = differences.batches.sourceOnlyCount + differences.batches.newerCount;

  await upsertCatalog(connection, changes);
  await copyNewerBatches(connection, { includesValues, expectedCount, onProgress });
  await upsertPreferenceRows(connection, settings);

  return {
    added: mapValues(differences, (difference) => difference.sourceOnlyCount),
    updated: mapValues(differences, (difference) => difference.newerCount),
    removed: mapValues(differences, () => 0),
    renames,
    settings,
  };
}

async function replaceShop(
  connection: SqlConnection,
  { source, differences }: ShopComparison,
  onProgress: OperationOptions['onProgress']
): Promise<ImportSummary> {
  const { changes, renames } = mergeCatalog(source.catalog, EMPTY_CATALOG, true);
  const expectedCount = source.batches.batchCount;

  await deleteAllBatches(connection);
  await deleteCatalog(connection);
  await upsertCatalog(connection, changes);
  await copyNewerBatches(connection, { includesValues: true, expectedCount, onProgress });
  await upsertPreferenceRows(connection, source.settings);
  await setLastExportAt(connection, source.lastExportAt);

  return {
    added: mapValues(differences, (difference) => difference.sourceOnlyCount),
    updated: mapValues(differences, (difference) => difference.newerCount + difference.olderCount),
    removed: mapValues(differences, (difference) => difference.deviceOnlyCount),
    renames,
    settings: source.settings,
  };
}

function isEmptyMerge({ source, device, differences }: ShopComparison): boolean {
  const hasRecordChanges = Object.values(differences).some(
    ({ sourceOnlyCount, newerCount }) => sourceOnlyCount + newerCount > 0
  );
  return !hasRecordChanges && isEqual(mergeSettings(source, device), device.settings);
}

const SHOP_WRITERS = { merge: mergeShop, replace: replaceShop };

/**
 * Writes a snapshot of the database, then imports `source` and records the snapshot in one
 * transaction. Drafts are kept: restoring one already handles a changed or deleted record.
 */
export function applyImport(
  { database, sqlite }: BackupStorage,
  source: ImportSource,
  mode: ImportMode,
  { now, onProgress }: OperationOptions
): Promise<ImportSummary> {
  const sourcePath = sqlite.getDatabasePath(source.databaseName);

  return runWithSource(database, sourcePath, async (connection) => {
    const comparison = await compareShops(connection, source, now);
    // Only the last import can be undone, so one that changes nothing keeps the earlier snapshot.
    if (mode === 'merge' && isEmptyMerge(comparison)) {
      return runInTransaction(connection, () => mergeShop(connection, comparison, onProgress));
    }

    const databaseName = await writeSnapshotFile(connection, sqlite);

    return runInTransaction(connection, async () => {
      await recordSnapshot(connection, { databaseName, createdAt: now.toISOString() });
      return SHOP_WRITERS[mode](connection, comparison, onProgress);
    });
  });
}
