import keyBy from 'lodash/keyBy';

import type { Catalog } from '@/db/backup/catalogRows';
import type { CatalogRecord, Sweet } from '@/lib/types';

import type { Rename } from './types';
import { resolveNameConflicts } from './uniqueNames';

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
  const renames = resolveNameConflicts(newer, keptNames);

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
