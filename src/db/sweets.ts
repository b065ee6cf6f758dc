import { cleanText } from '@/lib/text';
import type { Sweet } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import type { SqlConnection, SqlReader } from '@/services/types';

import { upsertCatalogRow } from './catalog';
import type { Database } from './database';
import { deleteDraftRow } from './drafts';
import type { StoredRow } from './rows';

export type SweetInput = Omit<Sweet, 'archived' | 'createdAt' | 'updatedAt'>;

export interface SaveSweetOptions {
  /** Archives or restores the sweet. By default its state is unchanged. */
  archived?: boolean;
  /** Copies `unitValue` to the sweet's batches in `defaultUnit` that have none. */
  backfillsUnitValue?: boolean;
}

const SELECT_SWEETS = `
  SELECT id, name, default_unit AS defaultUnit, description, photo_uri AS photoUri,
    unit_value AS unitValue, archived, created_at AS createdAt, updated_at AS updatedAt
  FROM sweet`;

function toSweet(row: StoredRow<Sweet>): Sweet {
  return { ...row, archived: row.archived === 1 };
}

/** Lists every sweet by name, including archived ones. */
export async function listSweets(reader: SqlReader): Promise<Sweet[]> {
  const rows = await reader.query<StoredRow<Sweet>>(`${SELECT_SWEETS} ORDER BY name_key`);
  return rows.map(toSweet);
}

export async function countSweets(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ sweetCount: number }>(
    'SELECT count(*) AS sweetCount FROM sweet'
  );
  return row?.sweetCount ?? 0;
}

export async function getSweet(reader: SqlReader, id: string): Promise<Sweet | null> {
  const [row] = await reader.query<StoredRow<Sweet>>(`${SELECT_SWEETS} WHERE id = ?`, [id]);
  return row ? toSweet(row) : null;
}

/** Counts the batches of a sweet that have no `unitValue`, per unit. */
export async function countUnvaluedBatches(
  reader: SqlReader,
  sweetId: string
): Promise<Partial<Record<BatchUnit, number>>> {
  const rows = await reader.query<{ unit: BatchUnit; batchCount: number }>(
    `SELECT unit, count(*) AS batchCount
     FROM batch
     WHERE sweet_id = ? AND unit_value IS NULL
     GROUP BY unit`,
    [sweetId]
  );
  return Object.fromEntries(rows.map(({ unit, batchCount }) => [unit, batchCount]));
}

/** Leaves `updated_at` unchanged, so a merge does not prefer these batches to edited copies. */
async function backfillUnitValue(connection: SqlConnection, sweet: SweetInput): Promise<void> {
  await connection.run(
    `UPDATE batch
     SET unit_value = ?
     WHERE sweet_id = ? AND unit = ? AND unit_value IS NULL`,
    [sweet.unitValue, sweet.id, sweet.defaultUnit]
  );
}

/** Creates or updates a sweet and deletes its draft. Throws `DuplicateNameError`. */
export function saveSweet(
  database: Database,
  input: SweetInput,
  now: Date,
  { archived, backfillsUnitValue = false }: SaveSweetOptions = {}
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const storedSweet = await getSweet(connection, input.id);
    const columns = {
      id: input.id,
      name: input.name,
      default_unit: input.defaultUnit,
      description: cleanText(input.description),
      photo_uri: input.photoUri,
      unit_value: input.unitValue,
      archived: Number(archived ?? storedSweet?.archived ?? false),
      created_at: storedSweet?.createdAt ?? now.toISOString(),
    };

    await upsertCatalogRow(connection, 'sweet', columns, now);
    if (backfillsUnitValue) {
      await backfillUnitValue(connection, input);
    }
    await deleteDraftRow(connection, input.id);
  });
}
