import { type Database, openDatabase } from '@/db/database';
import { getPreferences } from '@/db/preferences';
import type { Services } from '@/services/types';
import { usePreferences } from '@/state/preferences';

/** Opens the database and loads the preferences into their store. */
export async function initializeStorage(services: Services): Promise<Database> {
  const database = await openDatabase(services.sqlite);
  try {
    usePreferences.setState(await getPreferences(database));
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
