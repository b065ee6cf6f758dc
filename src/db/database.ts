import { Mutex } from 'async-mutex';

import type { SqlConnection, SqliteService, SqlReader } from '@/services/types';

import { migrateDatabase } from './migrations';
import { runInTransaction } from './transaction';

export const MAIN_DATABASE_NAME = 'main';

type ConnectionTask<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * One connection behind one mutex, so no query can join another caller's transaction.
 * The mutex is not reentrant: a task must use its `connection`, never the `Database`.
 */
export interface Database extends SqlReader {
  /** Runs `task` in a transaction, which rolls back if `task` throws. */
  runTransaction<Result>(task: ConnectionTask<Result>): Promise<Result>;
  /** Runs `task` without a transaction while every other caller waits. */
  runExclusive<Result>(task: ConnectionTask<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Opens or creates a database and migrates it. A database that fails to open is left unchanged. */
export async function openDatabase(
  sqlite: SqliteService,
  databaseName: string = MAIN_DATABASE_NAME
): Promise<Database> {
  const connection = await sqlite.openConnection(databaseName);
  try {
    await connection.execute('PRAGMA foreign_keys = ON');
    await migrateDatabase(connection);
    await connection.execute('PRAGMA journal_mode = WAL');
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  return {
    query: (sql, parameters) => mutex.runExclusive(() => connection.query(sql, parameters)),
    runTransaction: (task) => mutex.runExclusive(() => runInTransaction(connection, task)),
    runExclusive: (task) => mutex.runExclusive(() => task(connection)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
