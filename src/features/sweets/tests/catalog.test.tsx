import { screen } from '@testing-library/react-native';

import { setArchived } from '@/db/catalog';
import type { Database } from '@/db/database';
import { insertTestSweet, NOW } from '@test/builders';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderApp, setWindowSize, WINDOW_SIZES } from '@test/renderApp';

async function seedCatalog(database: Database) {
  await insertTestSweet(database, { name: 'Kaju Katli', unitValue: 1250 });
  await insertTestSweet(database, { name: 'Choco Éclair' });
  await insertTestSweet(database, { name: '100% Mawa Peda' });
  const { id } = await insertTestSweet(database, { name: 'Ghevar' });
  await setArchived(database, { table: 'sweet', id, archived: true }, NOW);
}

function openCatalog() {
  return renderApp({ seed: seedCatalog, route: '/sweets' });
}

function listTileNames() {
  return screen
    .queryAllByRole('button', { name: /^(pcs|kg)/ })
    .map((tile) => tile.props.accessibilityLabel);
}

it('shows Add sweet in an empty catalog', async () => {
  await renderApp({ route: '/sweets' });

  expect(screen.getByText('No sweets here yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add sweet' })).toBeOnTheScreen();
});

it('lists and counts the sweets that are not archived, by name', async () => {
  await openCatalog();

  expect(listTileNames()).toEqual(['100% Mawa Peda', 'Choco Éclair', 'Kaju Katli']);
  expect(screen.getByText('3 sweets')).toBeOnTheScreen();
});

it('shows the unit and the value on a tile', async () => {
  await openCatalog();

  expect(screen.getByText('pcs · ₹12.50')).toBeOnTheScreen();
});

it.each([
  { searchText: 'KATL', expected: ['Kaju Katli'] },
  { searchText: 'eclair', expected: ['Choco Éclair'] },
  { searchText: '%', expected: ['100% Mawa Peda'] },
  { searchText: '_', expected: [] },
])('finds $expected for $searchText', async ({ searchText, expected }) => {
  await openCatalog();

  await fillField('Search sweets', searchText);

  expect(listTileNames()).toEqual(expected);
});

it('lists the archived sweets while the toggle is on', async () => {
  await openCatalog();

  await pressControl('switch', 'Archived');

  expect(listTileNames()).toEqual(['Ghevar']);
});

it('leads from a search without results to the archived match', async () => {
  await openCatalog();

  await fillField('Search sweets', 'ghe');
  await pressButton('Show 1 archived sweet');

  expect(listTileNames()).toEqual(['Ghevar']);
});

it('adds the name that a search did not find, and clears the search', async () => {
  await openCatalog();

  await fillField('Search sweets', 'Imarti');
  await pressButton('Add sweet');
  await pressButton('Save');

  expect(listTileNames().sort()).toEqual([
    '100% Mawa Peda',
    'Choco Éclair',
    'Imarti',
    'Kaju Katli',
  ]);
});

it('restores an archived sweet', async () => {
  await openCatalog();

  await pressControl('switch', 'Archived');
  await pressButton('Ghevar');
  await pressButton('Restore');
  await pressControl('switch', 'Archived');

  expect(listTileNames()).toContain('Ghevar');
});

it('keeps the search when the window size changes', async () => {
  await openCatalog();
  await fillField('Search sweets', 'kaju');

  setWindowSize(WINDOW_SIZES.landscapeTablet);

  expect(listTileNames()).toEqual(['Kaju Katli']);
});
