import { subDays } from 'date-fns/subDays';
import chunk from 'lodash/chunk';
import rangeRight from 'lodash/rangeRight';

import { setLastExportAt } from '@/db/backup/exportQueries';
import { insertBatchRows } from '@/db/batchRows';
import type { Database } from '@/db/database';
import { saveIngredient } from '@/db/ingredients';
import { savePreferences } from '@/db/preferences';
import { saveSweet } from '@/db/sweets';
import { MINOR_UNITS_PER_UNIT } from '@/lib/money';
import { SEED_INGREDIENTS, SEED_REASONS } from '@/lib/seedRecords';

import type { Dataset } from './datasets';
import { seedExtremeRecords } from './extremeRecords';
import { generateDayBatches, type ShopCatalog } from './generateBatches';
import { createRandom, SEED } from './random';
import { listRecipes, type Recipe } from './recipes';

const DAYS_PER_INSERT = 25;
const DAYS_SINCE_EXPORT = 3;

/** Writes the photo of `recipe` to the photo directory as `fileName`. */
type PhotoWriter = (recipe: Recipe, fileName: string) => Promise<void>;

async function seedCatalog(
  database: Database,
  dataset: Dataset,
  writePhoto: PhotoWriter,
  openedAt: Date
): Promise<ShopCatalog> {
  const random = createRandom(SEED);
  const recipes = listRecipes(dataset.sweetCount);
  const idsByName = new Map<string, string>(
    [...SEED_REASONS, ...SEED_INGREDIENTS].map(({ id, name }) => [name, id])
  );

  function getId(name: string): string {
    const id = idsByName.get(name) ?? random.nextId(openedAt);
    idsByName.set(name, id);
    return id;
  }

  for (const { name, unit } of recipes.flatMap((recipe) => recipe.ingredients)) {
    if (!idsByName.has(name)) {
      await saveIngredient(database, { id: getId(name), name, defaultUnit: unit }, openedAt);
    }
  }

  for (const recipe of recipes) {
    const id = getId(recipe.name);
    const photoUri = `${id}.jpg`;
    await writePhoto(recipe, photoUri);
    await saveSweet(
      database,
      { ...recipe, id, photoUri, unitValue: recipe.unitValue * MINOR_UNITS_PER_UNIT },
      openedAt
    );
  }

  return { recipes, getId };
}

/** Fills an empty database with the shop of `dataset`, whose last day ends at `now`. */
export async function seedShop(
  database: Database,
  dataset: Dataset,
  writePhoto: PhotoWriter,
  now: Date
): Promise<void> {
  const catalog = await seedCatalog(database, dataset, writePhoto, subDays(now, dataset.dayCount));
  await savePreferences(database, dataset.preferences);

  await database.runTransaction(async (connection) => {
    for (const dayOffsets of chunk(rangeRight(dataset.dayCount), DAYS_PER_INSERT)) {
      const batches = dayOffsets.flatMap((daysAgo) =>
        generateDayBatches(dataset, catalog, daysAgo, now)
      );
      await insertBatchRows(connection, batches);
    }

    if (dataset.dayCount > DAYS_SINCE_EXPORT) {
      await setLastExportAt(connection, subDays(now, DAYS_SINCE_EXPORT).toISOString());
    }
  });

  if (dataset.hasExtremeRecords) {
    await seedExtremeRecords(database, now);
  }
}
