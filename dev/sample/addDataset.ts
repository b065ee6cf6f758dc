import { Asset } from 'expo-asset';
import once from 'lodash/once';

import { openDatabase } from '@/db/database';
import { countSweets } from '@/db/sweets';
import type { Services } from '@/services/types';

import type { Dataset } from './datasets';
import type { Recipe } from './recipes';
import { seedShop } from './seedShop';

const photoAssets = require.context('./photos', false, /\.jpg$/);

/** Returns `services` whose main database is filled with a dataset if it has no sweets. */
export function addDataset(services: Services, dataset: Dataset): Services {
  const { sqlite, files } = services;

  async function writePhoto(recipe: Recipe, fileName: string): Promise<void> {
    const asset = await Asset.fromModule(photoAssets(`./${recipe.photoFileName}`)).downloadAsync();
    await files.writeFile('photos', fileName, files.readChunks(asset.localUri ?? asset.uri));
  }

  const seedIfEmpty = once(async () => {
    const database = await openDatabase(sqlite);
    if ((await countSweets(database)) === 0) {
      await seedShop(database, dataset, writePhoto, new Date());
    }
    await database.close();
  });

  return {
    ...services,
    sqlite: {
      ...sqlite,
      async openConnection(databaseName) {
        await seedIfEmpty();
        return sqlite.openConnection(databaseName);
      },
    },
  };
}
