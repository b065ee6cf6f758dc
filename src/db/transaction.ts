import type { SqlConnection } from '@/services/types';

/** Runs `task` in a transaction. The caller must have exclusive use of `connection`. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: (connection: SqlConnection) => Promise<Result>
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // A full disk can end the transaction itself. ROLLBACK then fails and must not hide `error`.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
