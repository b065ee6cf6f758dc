import type { Catalog } from '@/db/backup/catalogRows';
import { findByName } from '@/lib/names';
import { EPOCH_TIMESTAMP, SEED_REASONS } from '@/lib/seedRecords';
import type { WasteReason } from '@/lib/types';

import { BackupFileError } from './errors';

function assertUniqueIds(catalog: Catalog, collection: keyof Catalog): void {
  const seenIds = new Set<string>();

  catalog[collection].forEach(({ id }, index) => {
    if (seenIds.has(id)) {
      const record = { collection, position: index + 1 };
      throw new BackupFileError({ code: 'duplicateId', record, value: id });
    }
    seenIds.add(id);
  });
}

/** Lists the built-in reasons that `reasons` has neither by id nor by name. */
function listMissingReasons(reasons: WasteReason[]): WasteReason[] {
  return SEED_REASONS.filter(
    (seed) => !reasons.some(({ id }) => id === seed.id) && !findByName(reasons, seed.name)
  ).map((seed) => ({ ...seed, builtIn: true, archived: false, updatedAt: EPOCH_TIMESTAMP }));
}

/** Checks that the ids of a file's catalog are unique, and adds the missing built-in reasons. */
export function completeCatalog(catalog: Catalog): Catalog {
  assertUniqueIds(catalog, 'sweets');
  assertUniqueIds(catalog, 'ingredients');
  assertUniqueIds(catalog, 'wasteReasons');

  const { wasteReasons } = catalog;
  return { ...catalog, wasteReasons: [...wasteReasons, ...listMissingReasons(wasteReasons)] };
}
