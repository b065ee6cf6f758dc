import type { Catalog } from '@/db/backup/catalogRows';
import type { Batch } from '@/lib/types';
import type { ByteChunks } from '@/services/types';

import { completeCatalog } from './completeCatalog';
import { decodePhoto } from './decodePhoto';
import { parseWithLocation } from './errors';
import { assertObject, type JsonObject } from './fields';
import { assertSupportedFormat, type BackupHeader, HEADER_FIELDS, parseHeader } from './header';
import { type JsonEntry, parseJsonEntries } from './jsonEntries';
import { parseBatch, parseIngredient, parseSweet, parseWasteReason } from './records';

type RecordEntry = Extract<JsonEntry, { kind: 'record' }>;

/** Receives the parts of a backup that are too large to keep in memory. */
export interface BackupSink {
  /** Stores a JPEG and returns its file name. */
  writePhoto(bytes: Uint8Array): Promise<string>;
  writeBatch(batch: Batch): Promise<void>;
}

interface ParsedRecords {
  catalog: Catalog;
  damagedPhotoCount: number;
}

export type ParsedBackup = BackupHeader & ParsedRecords;

function parseRecord<Result>(
  { collection, index, value }: RecordEntry,
  parse: (object: JsonObject) => Result
): Result {
  return parseWithLocation(
    () => {
      assertObject(value);
      return parse(value);
    },
    () => ({ record: { collection, position: index + 1 } })
  );
}

async function addSweet(
  records: ParsedRecords,
  entry: RecordEntry,
  sink: BackupSink
): Promise<void> {
  const { sweet, photoBase64 } = parseRecord(entry, (object) => ({
    sweet: parseSweet(object),
    photoBase64: object.photoBase64,
  }));

  const photo = decodePhoto(photoBase64);
  if (photoBase64 && !photo) {
    records.damagedPhotoCount++;
  }
  records.catalog.sweets.push({ ...sweet, photoUri: photo && (await sink.writePhoto(photo)) });
}

async function addRecord(
  records: ParsedRecords,
  entry: RecordEntry,
  sink: BackupSink
): Promise<void> {
  switch (entry.collection) {
    case 'sweets':
      await addSweet(records, entry, sink);
      break;
    case 'ingredients':
      records.catalog.ingredients.push(parseRecord(entry, parseIngredient));
      break;
    case 'wasteReasons':
      records.catalog.wasteReasons.push(parseRecord(entry, parseWasteReason));
      break;
    case 'batches':
      await sink.writeBatch(parseRecord(entry, parseBatch));
      break;
  }
}

/**
 * Parses and validates a backup file. Throws `BackupFileError`. It keeps no batch, so the caller
 * checks that the ids of the batches are unique and that their references exist.
 */
export async function parseBackup(chunks: ByteChunks, sink: BackupSink): Promise<ParsedBackup> {
  const fields: JsonObject = Object.create(null);
  const records: ParsedRecords = {
    catalog: { sweets: [], ingredients: [], wasteReasons: [] },
    damagedPhotoCount: 0,
  };
  let recordError: unknown;

  for await (const entries of parseJsonEntries(chunks, HEADER_FIELDS)) {
    for (const entry of entries) {
      if (entry.kind === 'field') {
        fields[entry.name] = entry.value;
      } else if (!recordError) {
        try {
          await addRecord(records, entry, sink);
        } catch (error) {
          recordError = error;
        }
      }
    }

    // Another format or version explains an invalid record, and its fields may follow the records.
    if ('format' in fields && 'schemaVersion' in fields) {
      assertSupportedFormat(fields);
      if (recordError) {
        throw recordError;
      }
    }
  }

  return { ...parseHeader(fields), ...records, catalog: completeCatalog(records.catalog) };
}
