import keyBy from 'lodash/keyBy';

import type { Catalog } from '@/db/backup/catalogRows';
import type { RecordDifference } from '@/db/backup/sourceDatabase';
import type { CatalogRecord, Sweet } from '@/lib/types';

import type { Rename } from './types';
import { resolveNameClashes } from './uniqueNames';

export function compareRecords(
  incoming: CatalogRecord[],
  stored: CatalogRecord[]
): RecordDifference {
  const storedById = keyBy(stored, 'id');
  const pairs = incoming.flatMap(({ id, updatedAt }) => {
    const storedRecord = storedById[id];
    return storedRecord ? [{ incomingAt: updatedAt, storedAt: storedRecord.updatedAt }] : [];
  });

  return {
    sourceOnlyCount: incoming.length - pairs.length,
    deviceOnlyCount: stored.length - pairs.length,
    newerCount: pairs.filter(({ incomingAt, storedAt }) => incomingAt > storedAt).length,
    olderCount: pairs.filter(({ incomingAt, storedAt }) => incomingAt < storedAt).length,
  };
}

/** Returns the `incoming` records that are new or newer, with names that are free in `stored`. */
function mergeRecords<Model extends CatalogRecord>(
  incoming: Model[],
  stored: Model[]
): { records: Model[]; renames: Rename[] } {
  const storedById = keyBy(stored, 'id');
  const newer = incoming.filter(({ id, updatedAt }) => {
    const storedRecord = storedById[id];
    return !storedRecord || updatedAt > storedRecord.updatedAt;
  });

  const newerById = keyBy(newer, 'id');
  const keptNames = stored.filter(({ id }) => !newerById[id]).map(({ name }) => name);
  const renames = resolveNameClashes(newer, keptNames);

  const renamesById = keyBy(renames, 'id');
  const records = newer.map((record) => ({
    ...record,
    name: renamesById[record.id]?.name ?? record.name,
  }));
  return { records, renames };
}

/** A newer sweet without a photo or a value keeps the stored one. A value applies to one unit. */
function keepOptionalFields(sweet: Sweet, storedSweet: Sweet | undefined): Sweet {
  if (!storedSweet) {
    return sweet;
  }
  const storedValue = storedSweet.defaultUnit === sweet.defaultUnit ? storedSweet.unitValue : null;
  return {
    ...sweet,
    photoUri: sweet.photoUri ?? storedSweet.photoUri,
    unitValue: sweet.unitValue ?? storedValue,
  };
}

/** Returns the records to write in order to merge `incoming` into `stored`. */
export function mergeCatalog(
  incoming: Catalog,
  stored: Catalog,
  includesValues: boolean
): { changes: Catalog; renames: Rename[] } {
  const sweets = mergeRecords(incoming.sweets, stored.sweets);
  const ingredients = mergeRecords(incoming.ingredients, stored.ingredients);
  const wasteReasons = mergeRecords(incoming.wasteReasons, stored.wasteReasons);
  const storedSweetsById = keyBy(stored.sweets, 'id');

  return {
    changes: {
      sweets: sweets.records
        .map((sweet) => (includesValues ? sweet : { ...sweet, unitValue: null }))
        .map((sweet) => keepOptionalFields(sweet, storedSweetsById[sweet.id])),
      ingredients: ingredients.records,
      wasteReasons: wasteReasons.records,
    },
    renames: [...sweets.renames, ...ingredients.renames, ...wasteReasons.renames],
  };
}
