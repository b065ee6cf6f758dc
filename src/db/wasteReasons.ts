import type { NamedRecord } from '@/lib/names';
import type { WasteReason } from '@/lib/types';
import type { SqlReader } from '@/services/types';

import { upsertCatalogRow } from './catalog';
import type { Database } from './database';
import type { StoredRow } from './rows';

/** Lists every reason, including archived ones: the built-in four, then the rest by name. */
export async function listWasteReasons(reader: SqlReader): Promise<WasteReason[]> {
  const rows = await reader.query<StoredRow<WasteReason>>(
    `SELECT id, name, built_in AS builtIn, archived, updated_at AS updatedAt
     FROM waste_reason
     ORDER BY built_in DESC, iif(built_in, id, name_key)`
  );
  return rows.map((row) => ({ ...row, builtIn: row.builtIn === 1, archived: row.archived === 1 }));
}

/** Creates or renames a reason. Throws `DuplicateNameError`. */
export function saveWasteReason(
  database: Database,
  { id, name }: NamedRecord,
  now: Date
): Promise<void> {
  return database.runTransaction((connection) =>
    upsertCatalogRow(connection, 'waste_reason', { id, name }, now)
  );
}
