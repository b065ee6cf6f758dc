// Runs exports and imports on a test device, without screens.
import noop from 'lodash/noop';

import { exportBackup } from '@/backup/exportBackup';
import { importBackup, type ImportInput, type ImportOptions } from '@/backup/import/importBackup';
import type { ImportMode, ImportPreview } from '@/backup/import/types';
import type { OperationOptions } from '@/backup/operation';
import { getShop } from '@/backup/shop';
import { getSnapshot } from '@/db/backup/snapshots';
import { queryBatches } from '@/db/batchQueries';
import { openDatabase } from '@/db/database';
import type { FileService, PickedDocument, SqlReader } from '@/services/types';

import { NOW } from './builders';
import { createTemporaryDirectory } from './cleanup';
import { createFakeFileService, type FakeFileService } from './fakes/fakeFileService';
import { createNodeSqliteService } from './fakes/nodeSqliteService';

type FileContent = string | Uint8Array;

async function createEmptyDevice() {
  const databaseDirectory = createTemporaryDirectory();
  const sqlite = createNodeSqliteService(databaseDirectory);
  const database = await openDatabase(sqlite);
  return { databaseDirectory, sqlite, database, files: createFakeFileService() };
}

export type TestDevice = Awaited<ReturnType<typeof createEmptyDevice>>;

/** Creates a fresh install, or a device that holds the data of the backup `initialFile`. */
export async function createTestDevice(initialFile?: string): Promise<TestDevice> {
  const device = await createEmptyDevice();
  if (initialFile) {
    await importFile(device, initialFile, 'replace');
  }
  return device;
}

export function buildOperationOptions(overrides: Partial<OperationOptions> = {}): OperationOptions {
  return { now: NOW, signal: new AbortController().signal, onProgress: noop, ...overrides };
}

export function createPickedFile(
  files: FakeFileService,
  content: FileContent,
  name = 'batch-log-2027-01-05.json'
): PickedDocument {
  return {
    uri: files.createTemporaryFile(name, content),
    name,
    byteCount: Buffer.byteLength(content),
  };
}

export async function runImport(
  device: TestDevice,
  input: ImportInput,
  mode: ImportMode,
  overrides: Partial<ImportOptions> = {}
) {
  let preview!: ImportPreview;
  const summary = await importBackup(device, input, {
    ...buildOperationOptions(),
    async chooseMode(shownPreview) {
      preview = shownPreview;
      return mode;
    },
    ...overrides,
  });
  return { preview, summary };
}

export function importFile(
  device: TestDevice,
  content: FileContent,
  mode: ImportMode,
  overrides: Partial<ImportOptions> = {}
) {
  const file = createPickedFile(device.files, content);
  return runImport(device, { kind: 'file', file }, mode, overrides);
}

export async function undoImport(device: TestDevice) {
  const snapshot = (await getSnapshot(device.database))!;
  return runImport(device, { kind: 'snapshot', snapshot }, 'replace');
}

export async function exportText(device: TestDevice): Promise<string> {
  const { uri } = await exportBackup(device, buildOperationOptions());
  return device.files.getContent(uri)!.toString();
}

/** Reads everything that a backup holds, with each photo's content instead of its file name. */
export async function readShopData({
  database,
  files,
}: {
  database: SqlReader;
  files: FileService;
}) {
  const { catalog, settings } = await getShop(database);
  const sweets = await Promise.all(
    catalog.sweets.map(async ({ photoUri, ...sweet }) => ({
      ...sweet,
      photoBase64: photoUri && ((await files.readBase64('photos', photoUri)) ?? 'missing file'),
    }))
  );
  const batches = await queryBatches(database, 'ORDER BY batch.id', []);
  return { ...catalog, sweets, batches, settings };
}
