// No function here rejects: the next launch deletes what a failed cleanup left.
import { deleteSnapshotRow, deleteUnrecordedSnapshots, getSnapshot } from '@/db/backup/snapshots';
import { STAGING_DATABASE_NAME } from '@/db/backup/stagingDatabase';
import type { Database } from '@/db/database';
import { deleteUnusedPhotos } from '@/db/photoCleanup';
import { toLocalDate } from '@/lib/dates';
import type { FileService } from '@/services/types';

import { type BackupStorage, operationMutex } from './operation';
import { isSnapshotExpired } from './snapshotExpiry';

/** Waits for `deletion` and logs its failure. */
export function logDeletionFailure(deletion: Promise<void>, target: string): Promise<void> {
  return deletion.catch((error) => console.warn(`Failed to delete ${target}`, error));
}

async function deleteExports(files: FileService): Promise<void> {
  for (const fileName of await files.listFiles('exports')) {
    await files.deleteFile('exports', fileName);
  }
}

async function deleteExpiredSnapshotRow(database: Database, now: Date): Promise<void> {
  const snapshot = await getSnapshot(database);
  if (snapshot && isSnapshotExpired(snapshot, toLocalDate(now))) {
    await database.runTransaction(deleteSnapshotRow);
  }
}

/** Deletes the photos and databases that nothing refers to. The caller holds `operationMutex`. */
export async function deleteUnusedFiles({ database, sqlite, files }: BackupStorage): Promise<void> {
  await deleteUnusedPhotos(database, files);
  await logDeletionFailure(deleteUnrecordedSnapshots(database, sqlite), 'the unrecorded snapshots');
  await logDeletionFailure(sqlite.deleteDatabase(STAGING_DATABASE_NAME), 'the staging database');
}

/** Deletes the shared files of earlier launches, an expired snapshot and all unused files. */
export function cleanUpAtLaunch(storage: BackupStorage, now: Date): Promise<void> {
  return operationMutex.runExclusive(async () => {
    await logDeletionFailure(deleteExports(storage.files), 'the exports of earlier launches');
    await logDeletionFailure(
      deleteExpiredSnapshotRow(storage.database, now),
      'the expired snapshot'
    );
    await deleteUnusedFiles(storage);
  });
}
