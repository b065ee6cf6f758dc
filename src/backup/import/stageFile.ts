import min from 'lodash/min';

import type { Catalog } from '@/db/backup/catalogRows';
import { countAllBatches } from '@/db/backup/exportQueries';
import {
  fillStagingDatabase,
  findDuplicateId,
  findUnknownReference,
  STAGING_DATABASE_NAME,
} from '@/db/backup/stagingDatabase';
import { insertBatchRows } from '@/db/batchRows';
import { runInTransaction } from '@/db/transaction';
import { createId } from '@/lib/ids';
import type { Batch } from '@/lib/types';
import type { FileService, PickedDocument, SqlConnection } from '@/services/types';

import { BackupFileError } from '../file/errors';
import { parseBackup, type ParsedBackup } from '../file/parseBackup';
import type { BackupStorage, OperationOptions } from '../operation';
import { readDocument } from './readDocument';
import type { ImportSource } from './types';

const BATCHES_PER_INSERT = 600;

async function stageBatches(staging: SqlConnection, batches: Batch[]): Promise<void> {
  try {
    await runInTransaction(staging, () => insertBatchRows(staging, batches));
  } catch (error) {
    // The error of a violated constraint cannot be told from that of a full disk.
    const duplicate = await findDuplicateId(staging, batches);
    if (!duplicate) {
      throw error;
    }
    const position = (await countAllBatches(staging)) + duplicate.batchIndex + 1;
    const record = { collection: 'batches', position } as const;
    throw new BackupFileError({ code: 'duplicateId', record, value: duplicate.id });
  }
}

async function assertKnownReferences(staging: SqlConnection, catalog: Catalog): Promise<void> {
  const reference = await findUnknownReference(staging, catalog);
  if (reference) {
    const { position, field, id } = reference;
    const record = { collection: 'batches', position } as const;
    throw new BackupFileError({ code: 'unknownReference', record, field, value: id });
  }
}

async function stageChunks(
  staging: SqlConnection,
  files: FileService,
  chunks: AsyncIterable<Uint8Array>
): Promise<ParsedBackup> {
  const pendingBatches: Batch[] = [];

  const backup = await parseBackup(chunks, {
    async writePhoto(bytes) {
      const fileName = `${createId()}.jpg`;
      await files.writeFile('photos', fileName, [bytes]);
      return fileName;
    },
    async writeBatch(batch) {
      pendingBatches.push(batch);
      if (pendingBatches.length === BATCHES_PER_INSERT) {
        await stageBatches(staging, pendingBatches.splice(0));
      }
    },
  });
  await stageBatches(staging, pendingBatches);

  await assertKnownReferences(staging, backup.catalog);
  return backup;
}

/**
 * Validates a whole backup file. Its batches go to the staging database and its photos to new
 * files, so no stored data changes. Throws `BackupFileError` for an invalid file.
 */
export async function stageFile(
  { sqlite, files }: BackupStorage,
  file: PickedDocument,
  options: OperationOptions
): Promise<ImportSource> {
  const { exportedAt, ...backup } = await fillStagingDatabase(sqlite, (staging) =>
    stageChunks(staging, files, readDocument(files, file, options))
  );

  return {
    ...backup,
    databaseName: STAGING_DATABASE_NAME,
    createdAt: exportedAt,
    // A later time from a wrong clock would count the device's next batches as exported.
    lastExportAt: min([exportedAt, options.now.toISOString()]) ?? null,
  };
}
