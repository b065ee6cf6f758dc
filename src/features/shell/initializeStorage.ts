import { cleanUpAtLaunch } from '@/backup/storageCleanup';
import { type Database, openDatabase } from '@/db/database';
import { getPreferences } from '@/db/preferences';
import type { Services } from '@/services/types';
import { usePreferences } from '@/state/preferences';

/** Opens the database, loads the preferences into their store and starts the storage cleanup. */
export async function initializeStorage(services: Services): Promise<Database> {
  const database = await openDatabase(services.sqlite);
  try {
    usePreferences.setState(await getPreferences(database));
  } catch (error) {
    await database.close();
    throw error;
  }

  void cleanUpAtLaunch({ ...services, database }, new Date());
  return database;
}
