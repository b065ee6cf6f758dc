import type { Ingredient } from '@/lib/types';
import type { SqlReader } from '@/services/types';

import { upsertCatalogRow } from './catalog';
import type { Database } from './database';
import type { StoredRow } from './rows';

/** Lists every ingredient by name, including archived ones. */
export async function listIngredients(reader: SqlReader): Promise<Ingredient[]> {
  const rows = await reader.query<StoredRow<Ingredient>>(
    `SELECT id, name, default_unit AS defaultUnit, archived, updated_at AS updatedAt
     FROM ingredient
     ORDER BY name_key`
  );
  return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
}

/** Creates or updates an ingredient. Throws `DuplicateNameError`. */
export function saveIngredient(
  database: Database,
  { id, name, defaultUnit }: Pick<Ingredient, 'id' | 'name' | 'defaultUnit'>,
  now: Date
): Promise<void> {
  return database.runTransaction((connection) =>
    upsertCatalogRow(connection, 'ingredient', { id, name, default_unit: defaultUnit }, now)
  );
}
