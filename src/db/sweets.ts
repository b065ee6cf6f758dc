import { cleanText } from '@/lib/text';
import type { Sweet } from '@/lib/types';
import type { SqlReader } from '@/services/types';

import { upsertCatalogRow } from './catalog';
import type { Database } from './database';
import { deleteDraftRow } from './drafts';
import type { Row } from './rows';

export type SweetInput = Omit<Sweet, 'archived' | 'createdAt' | 'updatedAt'>;

const SELECT_SWEETS = `
  SELECT id, name, default_unit AS defaultUnit, description, photo_uri AS photoUri,
    unit_value AS unitValue, archived, created_at AS createdAt, updated_at AS updatedAt
  FROM sweet`;

function toSweet(row: Row<Sweet>): Sweet {
  return { ...row, archived: row.archived === 1 };
}

/** Lists every sweet by name, including archived ones. */
export async function listSweets(reader: SqlReader): Promise<Sweet[]> {
  const rows = await reader.query<Row<Sweet>>(`${SELECT_SWEETS} ORDER BY name_key`);
  return rows.map(toSweet);
}

export async function countSweets(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ sweetCount: number }>(
    'SELECT count(*) AS sweetCount FROM sweet'
  );
  return row?.sweetCount ?? 0;
}

export async function getSweet(reader: SqlReader, id: string): Promise<Sweet | null> {
  const [row] = await reader.query<Row<Sweet>>(`${SELECT_SWEETS} WHERE id = ?`, [id]);
  return row ? toSweet(row) : null;
}

/** Creates or updates a sweet and deletes its draft. Throws `DuplicateNameError`. */
export function saveSweet(database: Database, input: SweetInput, now: Date): Promise<void> {
  return database.runTransaction(async (connection) => {
    const storedSweet = await getSweet(connection, input.id);
    const columns = {
      id: input.id,
      name: input.name,
      default_unit: input.defaultUnit,
      description: cleanText(input.description),
      photo_uri: input.photoUri,
      unit_value: input.unitValue,
      created_at: storedSweet?.createdAt ?? now.toISOString(),
    };

    await upsertCatalogRow(connection, 'sweet', columns, now);
    await deleteDraftRow(connection, input.id);
  });
}
