import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { readShopData } from '@test/backupDevice';
import { buildFile } from '@test/backupFiles';
import { confirmMode, getSharedText, pickFile, pressExport } from '@test/backupScreens';
import {
  buildBatchIngredient,
  buildWasteEntry,
  insertTestBatch,
  insertTestSweet,
} from '@test/builders';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function insertShop(database: Database) {
  await insertTestBatch(database, await insertTestSweet(database), {
    waste: [buildWasteEntry({ quantity: 16_000 })],
    ingredients: [buildBatchIngredient()],
  });
}

async function openSettings() {
  const { services, connection } = await renderApp({ seed: insertShop, route: '/settings' });
  return {
    services,
    readData: () => readShopData({ database: connection, files: services.files }),
  };
}

it('a deleted batch returns after Replace with the earlier export', async () => {
  const { services, readData } = await openSettings();
  const expectedData = await readData();
  await pressExport();
  await pressButton('Done');
  await pressButton('Close');
  await pressButton(/^Kaju Katli, 2:40 pm, 200 pcs/);
  await pressButton('Delete batch');
  await pressButton('Delete');
  expect(screen.getByText('No batches today')).toBeOnTheScreen();

  await pressButton('Settings');
  await pickFile(services, getSharedText(services));
  await confirmMode('Replace all data');
  await pressButton('Done');
  await pressButton('Close');

  expect(
    screen.getByLabelText('pcs: produced 200, waste 16, net yield 184, 8.0% waste')
  ).toBeOnTheScreen();
  expect(await readData()).toEqual(expectedData);
});

it.each([
  ['a file that is not JSON', 'Kaju Katli, 200', /^It is not a JSON/],
  ['a wrong format value', buildFile({ format: 'recipes' }), /^It is not a Chashni backup/],
])('%s is not recognised and changes no data', async (_name, content, cause) => {
  const { services, readData } = await openSettings();
  const expectedData = await readData();

  await pickFile(services, content);

  expect(screen.getByText('File not recognised')).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(await readData()).toEqual(expectedData);
});
