// The operations that sweets, ingredients and waste reasons share.
import { getNextUpdatedAt } from '@/lib/dates';
import type { NamedRecord } from '@/lib/names';
import { SEED_REASONS } from '@/lib/seedRecords';
import { cleanName, createNameKey } from '@/lib/text';
import type { Timestamp } from '@/lib/types';
import type { SqlConnection, SqlReader, SqlValue } from '@/services/types';

import type { Database } from './database';
import { deleteDraftRow } from './drafts';
import { DuplicateNameError, RecordNotFoundError } from './errors';
import { upsertRow } from './rows';

export type CatalogTable = 'sweet' | 'ingredient' | 'waste_reason';

const USAGE_QUERIES: Record<CatalogTable, string> = {
  sweet: 'SELECT 1 FROM batch WHERE sweet_id = ? LIMIT 1',
  ingredient: 'SELECT 1 FROM batch_ingredient WHERE ingredient_id = ? LIMIT 1',
  waste_reason: 'SELECT 1 FROM waste_entry WHERE reason_id = ? LIMIT 1',
};

async function getUpdatedAt(
  reader: SqlReader,
  table: CatalogTable,
  id: string
): Promise<Timestamp | undefined> {
  const [row] = await reader.query<{ updatedAt: Timestamp }>(
    `SELECT updated_at AS updatedAt FROM ${table} WHERE id = ?`,
    [id]
  );
  return row?.updatedAt;
}

/** Upserts a row with its name key and `updated_at`. Throws `DuplicateNameError`. */
export async function upsertCatalogRow(
  connection: SqlConnection,
  table: CatalogTable,
  columns: NamedRecord & Record<string, SqlValue>,
  now: Date
): Promise<void> {
  const nameKey = createNameKey(columns.name);
  const duplicates = await connection.query(
    `SELECT 1 FROM ${table} WHERE name_key = ? AND id <> ?`,
    [nameKey, columns.id]
  );
  if (duplicates.length > 0) {
    throw new DuplicateNameError(table, columns.name);
  }

  await upsertRow(connection, table, {
    ...columns,
    name: cleanName(columns.name),
    name_key: nameKey,
    updated_at: getNextUpdatedAt(await getUpdatedAt(connection, table, columns.id), now),
  });
}

export function setArchived(
  database: Database,
  { table, id, archived }: { table: CatalogTable; id: string; archived: boolean },
  now: Date
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const updatedAt = await getUpdatedAt(connection, table, id);
    if (updatedAt === undefined) {
      throw new RecordNotFoundError(table, id);
    }

    await connection.run(`UPDATE ${table} SET archived = ?, updated_at = ? WHERE id = ?`, [
      Number(archived),
      getNextUpdatedAt(updatedAt, now),
      id,
    ]);
  });
}

/** Returns false for a built-in reason and for a record that any batch uses. */
export async function canDeleteCatalogRecord(
  reader: SqlReader,
  table: CatalogTable,
  id: string
): Promise<boolean> {
  const isBuiltIn = table === 'waste_reason' && SEED_REASONS.some((reason) => reason.id === id);
  const usages = await reader.query(USAGE_QUERIES[table], [id]);
  return !isBuiltIn && usages.length === 0;
}

export function deleteCatalogRecord(
  database: Database,
  { table, id }: { table: CatalogTable; id: string }
): Promise<void> {
  return database.runTransaction(async (connection) => {
    if (!(await canDeleteCatalogRecord(connection, table, id))) {
      throw new Error(`Row ${id} of table ${table} is built in or used by a batch`);
    }
    await connection.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
    await deleteDraftRow(connection, id);
  });
}
