import type { SqlConnection, SqlValue } from '@/services/types';

/** `Model` as SQLite returns it, with 0 or 1 for each boolean. */
export type StoredRow<Model> = {
  [Key in keyof Model]: Model[Key] extends boolean ? number : Model[Key];
};

export type ColumnValues = { id: string } & Record<string, SqlValue>;

/** Builds an `INSERT` whose one parameter is a JSON array of rows, each an array of values. */
function buildBulkInsert(table: string, columnNames: string[]): string {
  return `
    INSERT INTO ${table} (${columnNames.join(', ')})
    SELECT ${columnNames.map((_name, index) => `value ->> '$[${index}]'`).join(', ')}
    FROM json_each(?)`;
}

/** `INSERT OR REPLACE` would cascade a delete to child rows. */
function buildConflictClause(columnNames: string[]): string {
  const assignments = columnNames
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  return `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}

/**
 * Inserts a row, or updates the row with the same `id`. `table` and the keys of `columns` become
 * SQL, so they must be literals.
 */
export async function upsertRow(
  connection: SqlConnection,
  table: string,
  columns: ColumnValues
): Promise<void> {
  const columnNames = Object.keys(columns);

  await connection.run(
    `INSERT INTO ${table} (${columnNames.join(', ')})
     VALUES (${columnNames.map(() => '?').join(', ')})
     ${buildConflictClause(columnNames)}`,
    Object.values(columns)
  );
}

/** Does `upsertRow` for each of `rows` with one statement. All must have the same keys in order. */
export async function upsertRows(
  connection: SqlConnection,
  table: string,
  rows: ColumnValues[]
): Promise<void> {
  if (!rows[0]) {
    return;
  }
  const columnNames = Object.keys(rows[0]);

  // Without a `WHERE`, SQLite parses `ON CONFLICT` as a join constraint.
  await connection.run(
    `${buildBulkInsert(table, columnNames)}
     WHERE true
     ${buildConflictClause(columnNames)}`,
    [JSON.stringify(rows.map(Object.values))]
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
  await connection.run(buildBulkInsert(table, columnNames), [JSON.stringify(rows)]);
}
