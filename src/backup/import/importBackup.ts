import { readSnapshot, type Snapshot } from '@/db/backup/snapshots';
import { runWithSource } from '@/db/backup/sourceDatabase';
import { throwIfAborted } from '@/lib/abort';
import type { PickedDocument } from '@/services/types';

import { type BackupStorage, operationMutex, type OperationOptions } from '../operation';
import { getShop } from '../shop';
import { deleteUnusedFiles, logDeletionFailure } from '../storageCleanup';
import { applyImport } from './applyImport';
import { compareShops, createPreview } from './compareShops';
import { stageFile } from './stageFile';
import type { ImportMode, ImportPreview, ImportSource, ImportSummary } from './types';

export type ImportInput =
  { kind: 'file'; file: PickedDocument } | { kind: 'snapshot'; snapshot: Snapshot };

export interface ImportOptions extends OperationOptions {
  /** Asks the user. A rejection cancels the import. Once a mode is returned, `signal` has no effect. */
  chooseMode: (preview: ImportPreview) => Promise<ImportMode>;
}

async function openSource(
  storage: BackupStorage,
  input: ImportInput,
  options: OperationOptions
): Promise<ImportSource> {
  if (input.kind === 'file') {
    try {
      return await stageFile(storage, input.file, options);
    } finally {
      await logDeletionFailure(
        storage.files.deleteTemporaryFile(input.file.uri),
        'the picked copy'
      );
    }
  }

  const shop = await readSnapshot(storage.sqlite, input.snapshot, getShop);
  return { ...shop, ...input.snapshot, damagedPhotoCount: 0 };
}

async function loadPreview(
  { database, sqlite }: BackupStorage,
  source: ImportSource,
  now: Date
): Promise<ImportPreview> {
  const sourcePath = sqlite.getDatabasePath(source.databaseName);
  const comparison = await runWithSource(database, sourcePath, (connection) =>
    compareShops(connection, source, now)
  );
  return createPreview(source, comparison);
}

/**
 * Validates `input`, passes its preview to `chooseMode` and imports it. If it rejects, no stored
 * data has changed. The error for an invalid file is a `BackupFileError`.
 */
export function importBackup(
  storage: BackupStorage,
  input: ImportInput,
  options: ImportOptions
): Promise<ImportSummary> {
  return operationMutex.runExclusive(async () => {
    try {
      const source = await openSource(storage, input, options);
      const preview = await loadPreview(storage, source, options.now);
      throwIfAborted(options.signal);

      const mode = await options.chooseMode(preview);
      options.onProgress(0);
      return await applyImport(storage, source, mode, options);
    } finally {
      await deleteUnusedFiles(storage);
    }
  });
}
