import { createNameKey } from '@/lib/text';
import type { CatalogRecord, Ingredient, Sweet, WasteReason } from '@/lib/types';
import type { SqlConnection, SqlReader } from '@/services/types';

import type { CatalogTable } from '../catalog';
import { listIngredients } from '../ingredients';
import { type ColumnValues, upsertRows } from '../rows';
import { listSweets } from '../sweets';
import { listWasteReasons } from '../wasteReasons';

export interface Catalog {
  sweets: Sweet[];
  ingredients: Ingredient[];
  wasteReasons: WasteReason[];
}

export async function getCatalog(reader: SqlReader): Promise<Catalog> {
  return {
    sweets: await listSweets(reader),
    ingredients: await listIngredients(reader),
    wasteReasons: await listWasteReasons(reader),
  };
}

function toSharedColumns(record: CatalogRecord): ColumnValues {
  return {
    id: record.id,
    name: record.name,
    name_key: createNameKey(record.name),
    archived: Number(record.archived),
    updated_at: record.updatedAt,
  };
}

async function upsertNamedRows(
  connection: SqlConnection,
  table: CatalogTable,
  rows: ColumnValues[]
): Promise<void> {
  // Rows that exchange names would violate UNIQUE. No real key starts with a space.
  await connection.run(
    `UPDATE ${table}
     SET name_key = ' ' || id
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map((row) => row.id))]
  );
  await upsertRows(connection, table, rows);
}

/** Writes the records as they are, inside the caller's transaction. Their names must be free. */
export async function upsertCatalog(connection: SqlConnection, catalog: Catalog): Promise<void> {
  const sweetRows = catalog.sweets.map((sweet) => ({
    ...toSharedColumns(sweet),
    default_unit: sweet.defaultUnit,
    description: sweet.description,
    photo_uri: sweet.photoUri,
    unit_value: sweet.unitValue,
    created_at: sweet.createdAt,
  }));
  await upsertNamedRows(connection, 'sweet', sweetRows);

  const ingredientRows = catalog.ingredients.map((ingredient) => ({
    ...toSharedColumns(ingredient),
    default_unit: ingredient.defaultUnit,
  }));
  await upsertNamedRows(connection, 'ingredient', ingredientRows);

  const reasonRows = catalog.wasteReasons.map((reason) => ({
    ...toSharedColumns(reason),
    built_in: Number(reason.builtIn),
  }));
  await upsertNamedRows(connection, 'waste_reason', reasonRows);
}

/** Deletes every catalog record inside the caller's transaction. No batch may remain. */
export function deleteCatalog(connection: SqlConnection): Promise<void> {
  return connection.execute('DELETE FROM sweet; DELETE FROM ingredient; DELETE FROM waste_reason');
}
