import fastCheck from 'fast-check';

import { setArchived } from '@/db/catalog';
import { savePreferences } from '@/db/preferences';
import { MAX_QUANTITY } from '@/lib/quantity';
import { SEED_INGREDIENTS, SEED_REASONS } from '@/lib/seedRecords';
import { cleanName, createNameKey } from '@/lib/text';
import { BATCH_UNITS, DECIMAL_PLACES, INGREDIENT_UNITS, type Unit } from '@/lib/units';
import { calculateBatchYield } from '@/lib/yield';
import { createTestDevice, exportText, importFile, readShopData } from '@test/backupDevice';
import { buildFile, buildPhotoBase64 } from '@test/backupFiles';
import {
  buildBatchIngredient,
  buildWasteEntry,
  insertTestBatch,
  insertTestSweet,
  NOW,
} from '@test/builders';

import { BackupFileError } from './file/errors';

const { array, boolean, constant, constantFrom, integer, nat, oneof, option, record } = fastCheck;

const MAX_ROW_COUNT = 3;
const NO_RECORDS = { sweets: 0, ingredients: 0, wasteReasons: 0, batches: 0 };

const text = fastCheck.string({
  maxLength: 15,
  unit: oneof(
    constantFrom('"', '\\', '\n', "'", '%', ' ', 'फ़ी', '🍬', '\u200d', '\u2028', '\u0001'),
    fastCheck.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })
  ),
});
const name = oneof(constantFrom('Peda', 'peda', 'Peda (2)'), text.map(cleanName).filter(Boolean));
const unitValue = option(integer({ min: 1, max: 99_999_999 }));

function createQuantity(unit: Unit, max: number) {
  const step = DECIMAL_PLACES[unit] === 0 ? 1000 : 1;
  return integer({ min: 1, max: Math.floor(max / step) }).map((stepCount) => stepCount * step);
}

const ingredientRow = constantFrom(...INGREDIENT_UNITS).chain((unit) =>
  record({
    ingredientId: constantFrom(...SEED_INGREDIENTS.map(({ id }) => id)),
    amount: createQuantity(unit, MAX_QUANTITY),
    unit: constant(unit),
  })
);

const batch = constantFrom(...BATCH_UNITS)
  .chain((unit) => {
    const wasteEntry = record({
      reasonId: constantFrom(...SEED_REASONS.map(({ id }) => id)),
      quantity: createQuantity(unit, MAX_QUANTITY / MAX_ROW_COUNT),
      note: text,
    });
    return record({
      unit: constant(unit),
      producedAt: constantFrom(
        '2027-01-08T00:30:00+05:30',
        '2024-02-29T23:59:59-08:00',
        '2026-06-01T12:00:00+00:00'
      ),
      quantityProduced: createQuantity(unit, MAX_QUANTITY),
      notes: text,
      ingredients: array(ingredientRow, { maxLength: MAX_ROW_COUNT }),
      waste: array(wasteEntry, { maxLength: MAX_ROW_COUNT }),
    });
  })
  .filter((candidate) => calculateBatchYield(candidate).netYield >= 0);

const sweet = record({
  fields: record({ name, description: text, defaultUnit: constantFrom(...BATCH_UNITS), unitValue }),
  photoBase64: option(text.map(buildPhotoBase64)),
  archived: boolean(),
  batches: array(batch, { maxLength: 3 }),
});

const shop = record({
  sweets: fastCheck.uniqueArray(sweet, {
    maxLength: 4,
    selector: ({ fields }) => createNameKey(fields.name),
  }),
  settings: record({
    shopName: option(name),
    currency: constantFrom(null, '₹', '$'),
    wasteTarget: option(integer({ min: 1, max: 1000 })),
  }),
});

type GeneratedShop = typeof shop extends fastCheck.Arbitrary<infer Value> ? Value : never;

/** Stores a generated shop through the repositories that the forms use. */
async function createShopDevice({ sweets, settings }: GeneratedShop) {
  const device = await createTestDevice();
  const { database, files } = device;
  await savePreferences(database, settings);

  for (const [index, { fields, photoBase64, archived, batches }] of sweets.entries()) {
    const photoUri = photoBase64 && `${index}.jpg`;
    if (photoUri) {
      await files.writeFile('photos', photoUri, [Buffer.from(photoBase64, 'base64')]);
    }
    const storedSweet = await insertTestSweet(database, { ...fields, photoUri });
    await setArchived(database, { table: 'sweet', id: storedSweet.id, archived }, NOW);

    for (const { ingredients, waste, ...batchFields } of batches) {
      await insertTestBatch(database, storedSweet, {
        ...batchFields,
        ingredients: ingredients.map(buildBatchIngredient),
        waste: waste.map(buildWasteEntry),
      });
    }
  }
  return device;
}

it('gives equal data after an export and a Replace on any device', () =>
  fastCheck.assert(
    fastCheck.asyncProperty(shop, shop, async (exportedShop, replacedShop) => {
      const oldDevice = await createShopDevice(exportedShop);
      const newDevice = await createShopDevice(replacedShop);

      await importFile(newDevice, await exportText(oldDevice), 'replace');

      expect(await readShopData(newDevice)).toEqual(await readShopData(oldDevice));
    }),
    { numRuns: 50 }
  ));

it('changes nothing with a second Merge', () =>
  fastCheck.assert(
    fastCheck.asyncProperty(shop, shop, async (exportedShop, deviceShop) => {
      const content = await exportText(await createShopDevice(exportedShop));
      const device = await createShopDevice(deviceShop);
      await importFile(device, content, 'merge');
      const expectedData = await readShopData(device);

      const { summary } = await importFile(device, content, 'merge');

      expect(summary).toMatchObject({ added: NO_RECORDS, updated: NO_RECORDS });
      expect(await readShopData(device)).toEqual(expectedData);
    }),
    { numRuns: 50 }
  ));

describe('a damaged file', () => {
  const mutation = record({
    position: nat(),
    deleteCount: constantFrom(0, 1, 1, 1, 40, Infinity),
    bytes: array(oneof(nat(255), constantFrom(...Buffer.from('09af.-",}]'))), { maxLength: 1 }),
  });

  it('either imports as valid data or changes nothing', async () => {
    const device = await createTestDevice(buildFile());
    const otherDevice = await createTestDevice();
    const contents: string[] = [];
    for (const sample of fastCheck.sample(shop, 8)) {
      contents.push(await exportText(await createShopDevice(sample)));
    }
    const statuses = new Set<string>();

    await fastCheck.assert(
      fastCheck.asyncProperty(
        constantFrom(...contents),
        mutation,
        constantFrom('merge', 'replace'),
        async (content, { position, deleteCount, bytes }, mode) => {
          const damagedBytes = [...Buffer.from(content)];
          damagedBytes.splice(position % damagedBytes.length, deleteCount, ...bytes);
          const previousData = await readShopData(device);

          const [result] = await Promise.allSettled([
            importFile(device, Buffer.from(damagedBytes), mode),
          ]);

          statuses.add(result.status);
          if (result.status === 'rejected') {
            expect(result.reason).toBeInstanceOf(BackupFileError);
            expect(await readShopData(device)).toEqual(previousData);
          } else {
            await importFile(otherDevice, await exportText(device), 'replace');
            expect(await readShopData(otherDevice)).toEqual(await readShopData(device));
          }
        }
      ),
      { numRuns: 400 }
    );

    expect(statuses).toEqual(new Set(['fulfilled', 'rejected']));
  });
});
