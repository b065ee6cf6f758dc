import type { SqlConnection, SqlValue } from '@/services/types';

/** `Model` as SQLite returns it, with 0 or 1 for each boolean. */
export type Row<Model> = { [Key in keyof Model]: Model[Key] extends boolean ? number : Model[Key] };

/**
 * Inserts a row, or updates the row with the same `id`. `table` and the keys of `columns` become
 * SQL, so they must be literals. `INSERT OR REPLACE` would cascade a delete to child rows.
 */
export async function upsertRow(
  connection: SqlConnection,
  table: string,
  columns: { id: string } & Record<string, SqlValue>
): Promise<void> {
  const columnNames = Object.keys(columns);
  const assignments = columnNames
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);

  await connection.run(
    `INSERT INTO ${table} (${columnNames.join(', ')})
     VALUES (${columnNames.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(columns)
  );
}

/**
 * Inserts `rows` with one statement, because each statement costs three native calls.
 * `table` and `columnNames` become SQL, so they must be literals.
 */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  columnNames: string[],
  rows: SqlValue[][]
): Promise<void> {
  await connection.run(
    `INSERT INTO ${table} (${columnNames.join(', ')})
     SELECT ${columnNames.map((_name, index) => `value ->> ${index}`).join(', ')}
     FROM json_each(?)`,
    [JSON.stringify(rows)]
  );
}
