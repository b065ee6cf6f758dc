import { insertBatchRows } from '@/db/batchRows';
import { setArchived } from '@/db/catalog';
import type { Database } from '@/db/database';
import { saveIngredient } from '@/db/ingredients';
import { saveSweet } from '@/db/sweets';
import type { BatchUnit, IngredientUnit } from '@/lib/units';

import { NOW } from './builders';
import backup from './fixtures/backup-month.json';

export { default as EXPECTED_MONTH } from './fixtures/backup-month.expected.json';

const toThousandths = (value: number) => Math.round(value * 1000);

/** Inserts the records of `backup-month.json`, without its photo and without the import code. */
export async function insertMonthFixture(database: Database) {
  // The casts are needed because TypeScript widens the units of a JSON module to `string`.
  for (const sweet of backup.sweets) {
    const defaultUnit = sweet.defaultUnit as BatchUnit;
    await saveSweet(database, { ...sweet, defaultUnit, photoUri: null, unitValue: null }, NOW);
    await setArchived(database, { table: 'sweet', id: sweet.id, archived: sweet.archived }, NOW);
  }

  for (const { id, name, defaultUnit } of backup.ingredients) {
    await saveIngredient(database, { id, name, defaultUnit: defaultUnit as IngredientUnit }, NOW);
  }

  const batches = backup.batches.map((batch) => ({
    ...batch,
    unit: batch.unit as BatchUnit,
    unitValue: null,
    quantityProduced: toThousandths(batch.quantityProduced),
    waste: batch.waste.map((row) => ({ ...row, quantity: toThousandths(row.quantity) })),
    ingredients: batch.ingredients.map((row) => ({
      ...row,
      unit: row.unit as IngredientUnit,
      amount: toThousandths(row.amount),
    })),
  }));
  await database.runTransaction((connection) => insertBatchRows(connection, batches));
}
