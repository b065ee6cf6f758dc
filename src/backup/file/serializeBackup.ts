import { MINOR_UNITS_PER_UNIT } from '@/lib/money';
import { PERMILLE_PER_PERCENT } from '@/lib/percent';
import { convertToUnits } from '@/lib/quantity';
import type { Batch, MinorUnits, Sweet, Timestamp, WasteReason } from '@/lib/types';

import type { Shop, ShopSettings } from '../shop';
import { type Collection, FILE_SCHEMA_VERSION, FORMAT_NAME } from './format';

interface BackupContent extends Pick<Shop, 'catalog' | 'settings'> {
  exportedAt: Timestamp;
  batchPages: AsyncIterable<Batch[]>;
  readPhotoBase64: (fileName: string) => Promise<string | null>;
}

/** `JSON.stringify` omits an `undefined` field. */
function serializeUnitValue(unitValue: MinorUnits | null): number | undefined {
  return unitValue === null ? undefined : unitValue / MINOR_UNITS_PER_UNIT;
}

function serializeHeader(exportedAt: Timestamp, settings: ShopSettings): object {
  const { shopName, currency, wasteTarget } = settings;
  return {
    format: FORMAT_NAME,
    schemaVersion: FILE_SCHEMA_VERSION,
    exportedAt,
    shopName: shopName ?? undefined,
    currency: currency ?? undefined,
    wasteTargetPct: wasteTarget === null ? undefined : wasteTarget / PERMILLE_PER_PERCENT,
  };
}

function serializeWasteReason({ id, name, ...reason }: WasteReason): object {
  return { id, label: name, ...reason };
}

function serializeBatch(batch: Batch): object {
  return {
    ...batch,
    quantityProduced: convertToUnits(batch.quantityProduced),
    unitValue: serializeUnitValue(batch.unitValue),
    ingredients: batch.ingredients.map((row) => ({ ...row, amount: convertToUnits(row.amount) })),
    waste: batch.waste.map((row) => ({ ...row, quantity: convertToUnits(row.quantity) })),
  };
}

/** Yields one sweet per page, so only one photo is in memory. */
async function* serializeSweetPages(
  sweets: Sweet[],
  readPhotoBase64: BackupContent['readPhotoBase64']
): AsyncGenerator<object[]> {
  for (const { photoUri, ...sweet } of sweets) {
    const photoBase64 = photoUri === null ? null : await readPhotoBase64(photoUri);
    yield [{ ...sweet, unitValue: serializeUnitValue(sweet.unitValue), photoBase64 }];
  }
}

async function* serializeBatchPages(pages: AsyncIterable<Batch[]>): AsyncGenerator<object[]> {
  for await (const batches of pages) {
    yield batches.map(serializeBatch);
  }
}

/** Yields a top-level array with one record per line. Only a sole page may be empty. */
async function* serializeCollection(
  collection: Collection,
  pages: AsyncIterable<object[]> | object[][]
): AsyncGenerator<string> {
  yield `,\n"${collection}":[`;
  let separator = '\n';
  for await (const records of pages) {
    yield separator + records.map((record) => JSON.stringify(record)).join(',\n');
    separator = ',\n';
  }
  yield '\n]';
}

/** Yields the text of a backup file in parts. */
export async function* serializeBackup(content: BackupContent): AsyncGenerator<string> {
  const { catalog, settings, exportedAt, batchPages, readPhotoBase64 } = content;

  // The root object stays open for the collections.
  yield JSON.stringify(serializeHeader(exportedAt, settings)).slice(0, -1);
  yield* serializeCollection('sweets', serializeSweetPages(catalog.sweets, readPhotoBase64));
  yield* serializeCollection('ingredients', [catalog.ingredients]);
  yield* serializeCollection('wasteReasons', [catalog.wasteReasons.map(serializeWasteReason)]);
  yield* serializeCollection('batches', serializeBatchPages(batchPages));
  yield '}\n';
}
