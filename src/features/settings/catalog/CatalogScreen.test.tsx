import { screen } from '@testing-library/react-native';

import { setArchived } from '@/db/catalog';
import type { Database } from '@/db/database';
import { saveIngredient } from '@/db/ingredients';
import { saveWasteReason } from '@/db/wasteReasons';
import { createId } from '@/lib/ids';
import { SEED_REASONS } from '@/lib/seedRecords';
import { insertFullBatch, insertTestSweet, NOW } from '@test/builders';
import { countRows } from '@test/database';
import { fillField, pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}

async function archiveEveryReason(database: Database) {
  for (const { id } of SEED_REASONS) {
    await setArchived(database, { table: 'waste_reason', id, archived: true }, NOW);
  }
}

describe('Archive', () => {
  it('moves the record to the archived list', async () => {
    await renderApp({ route: '/settings/ingredients' });

    await pressButton('Edit Ghee');
    await pressButton('Archive');

    expect(queryButton('Restore Ghee')).toBeOnTheScreen();
  });

  it('hides the record from the batch form', async () => {
    await renderApp({ route: '/settings/waste-reasons', seed: insertTestSweet });
    await pressButton('Edit Breakage');
    await pressButton('Archive');
    await pressButton('Close');

    await pressButton('Log batch');
    await pressButton('Kaju Katli');

    expect(queryButton('Add Trimmings')).toBeOnTheScreen();
    expect(queryButton('Add Breakage')).toBeNull();
  });

  it('keeps a name that was typed but not saved', async () => {
    await renderApp({ route: '/settings/ingredients' });
    await pressButton('Edit Ghee');
    await fillField('Name', 'Desi ghee');

    await pressButton('Archive');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desi ghee');
  });

  it('leaves an empty state when no record is active', async () => {
    await renderApp({ route: '/settings/waste-reasons', seed: archiveEveryReason });

    expect(screen.getByText('No reasons in use')).toBeOnTheScreen();
  });

  it('is undone by Restore', async () => {
    await renderApp({ route: '/settings', seed: archiveEveryReason });
    await pressButton('Waste reasons: 0');

    await pressButton('Restore Breakage');
    await pressButton('Close');

    expect(queryButton('Waste reasons: 1')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it.each([
    ['an unused ingredient', '/settings/ingredients', 'Mawa'],
    ['an unused custom reason', '/settings/waste-reasons', 'Unsold'],
  ])('removes %s after a confirmation', async (_description, route, name) => {
    await renderApp({
      route,
      seed: (database) => saveWasteReason(database, { id: createId(), name: 'Unsold' }, NOW),
    });
    await pressButton(`Edit ${name}`);
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByText(`${name} deleted`)).toBeOnTheScreen();
    expect(queryButton(`Edit ${name}`)).toBeNull();
  });

  it('keeps the record if the confirmation is cancelled', async () => {
    const { connection } = await renderApp({ route: '/settings/ingredients' });
    await pressButton('Edit Mawa');
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(await countRows(connection, 'ingredient')).toBe(6);
  });

  it.each([
    ['an ingredient of a batch', '/settings/ingredients', 'Ghee', /^Batches use this/],
    ['an unused built-in reason', '/settings/waste-reasons', 'Other', /^A built-in reason/],
  ])('is replaced by an explanation for %s', async (_description, route, name, expectedHint) => {
    await renderApp({ route, seed: insertFullBatch });

    await pressButton(`Edit ${name}`);

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    expect(queryButton('Delete')).toBeNull();
  });
});

describe('search in a list of ten', () => {
  beforeEach(() =>
    renderApp({
      route: '/settings/ingredients',
      async seed(database) {
        for (const name of ['Cashew', 'Crème', 'Maida', 'Saffron']) {
          await saveIngredient(database, { id: createId(), name, defaultUnit: 'kg' }, NOW);
        }
      },
    })
  );

  it.each([
    ['REME', 'Edit Crème'],
    ['दूध', 'Edit Milk'],
  ])('for "%s" shows only "%s"', async (searchText, expectedLabel) => {
    await fillField('Search ingredients', searchText);

    expect(screen.getByRole('button', { name: /^Edit / })).toHaveAccessibleName(expectedLabel);
  });

  it('says when nothing matches', async () => {
    await fillField('Search ingredients', '%');

    expect(screen.getByText('Nothing by that name')).toBeOnTheScreen();
  });
});
