import mapValues from 'lodash/mapValues';

import { countAllBatches, readAllBatches } from '@/db/backup/exportQueries';
import { throwIfAborted } from '@/lib/abort';
import { toLocalDate } from '@/lib/dates';
import type { Batch, Timestamp } from '@/lib/types';
import { writeExportFile } from '@/services/exportFiles';
import type { FileService, SqlReader } from '@/services/types';

import type { RecordCounts } from './file/format';
import { serializeBackup } from './file/serializeBackup';
import { type BackupStorage, operationMutex, type OperationOptions } from './operation';
import { getShop } from './shop';

/** In the progress, a photo counts as the number of batches that have about its size. */
const PHOTO_WEIGHT = 300;

export interface ExportedFile {
  fileName: string;
  uri: string;
  exportedAt: Timestamp;
  recordCounts: RecordCounts;
}

/** An unreadable photo is exported as missing, because it must not prevent the backup. */
async function readPhotoBase64(files: FileService, fileName: string): Promise<string | null> {
  try {
    return await files.readBase64('photos', fileName);
  } catch (error) {
    console.warn(`Failed to read photo ${fileName}`, error);
    return null;
  }
}

async function* readBatchPagesWithProgress(
  reader: SqlReader,
  onPageRead: (batchCount: number) => void
): AsyncGenerator<Batch[]> {
  for await (const batches of readAllBatches(reader)) {
    onPageRead(batches.length);
    yield batches;
  }
}

async function* encodeUtf8(parts: AsyncIterable<string>): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  for await (const part of parts) {
    yield encoder.encode(part);
  }
}

async function writeBackupFile(
  reader: SqlReader,
  files: FileService,
  options: OperationOptions
): Promise<ExportedFile> {
  const fileName = `batch-log-${toLocalDate(options.now)}.json`;
  const exportedAt = options.now.toISOString();
  const { catalog, settings } = await getShop(reader);
  const batchCount = await countAllBatches(reader);

  const photoCount = catalog.sweets.filter((sweet) => sweet.photoUri !== null).length;
  let completedWeight = 0;
  function addProgress(weight: number): void {
    throwIfAborted(options.signal);
    completedWeight += weight;
    options.onProgress(completedWeight / (batchCount + photoCount * PHOTO_WEIGHT));
  }

  const parts = serializeBackup({
    catalog,
    settings,
    exportedAt,
    batchPages: readBatchPagesWithProgress(reader, addProgress),
    readPhotoBase64: (photoFileName) => {
      addProgress(PHOTO_WEIGHT);
      return readPhotoBase64(files, photoFileName);
    },
  });
  await writeExportFile(files, fileName, encodeUtf8(parts), options.signal);

  const recordCounts = { ...mapValues(catalog, (records) => records.length), batches: batchCount };
  return { fileName, uri: files.getUri('exports', fileName), exportedAt, recordCounts };
}

/** Writes the backup file to the cache. Writes to the database wait, so the file is consistent. */
export function exportBackup(
  { database, files }: BackupStorage,
  options: OperationOptions
): Promise<ExportedFile> {
  return operationMutex.runExclusive(() =>
    database.runExclusive((connection) => writeBackupFile(connection, files, options))
  );
}
