import { screen } from '@testing-library/react-native';

import { setArchived } from '@/db/catalog';
import type { Database } from '@/db/database';
import { listSweets } from '@/db/sweets';
import { buildWasteEntry, insertTestBatch, insertTestSweet, NOW } from '@test/builders';
import { countRows } from '@test/database';
import {
  advanceTime,
  fillField,
  pressButton,
  pressButtonTwice,
  pressControl,
} from '@test/interactions';
import { renderApp, setWindowSize, WINDOW_SIZES } from '@test/renderApp';

const STORAGE_ERROR = 'Could not save — storage may be full';

async function insertArchivedGhevar(database: Database) {
  const { id } = await insertTestSweet(database, { name: 'Ghevar', defaultUnit: 'box' });
  await setArchived(database, { table: 'sweet', id, archived: true }, NOW);
}

function openKajuKatli(seed = insertTestSweet) {
  return renderApp({ seed, route: ({ id }) => `/sweet/${id}` });
}

describe('a new sweet', () => {
  it('is stored once when Save is pressed twice', async () => {
    const { connection } = await renderApp({ route: '/sweet/new' });
    await fillField('Name', 'Kesar Peda');

    await pressButtonTwice('Save');

    expect(await listSweets(connection)).toHaveLength(1);
  });

  it('is stored with clean text', async () => {
    const { connection } = await renderApp({ route: '/sweet/new' });

    await fillField('Name', '  Kesar   Peda ');
    await pressControl('radio', 'tray');
    await fillField('Description', ' One saffron strand each. ');
    await pressButton('Save');

    expect(await listSweets(connection)).toMatchObject([
      { name: 'Kesar Peda', defaultUnit: 'tray', description: 'One saffron strand each.' },
    ]);
  });

  it.each([
    { label: 'Name', text: '   ', expected: 'Enter a name' },
    { label: 'Name', text: 'a'.repeat(61), expected: 'Up to 60 characters' },
    { label: 'Name', text: 'kaju  KATLI ', expected: 'This name is already in use' },
    { label: 'Description', text: 'a'.repeat(501), expected: 'Up to 500 characters' },
  ])('is blocked by the error $expected on $label', async ({ label, text, expected }) => {
    const { connection } = await renderApp({
      seed: insertTestSweet,
      route: '/sweet/new?name=Peda',
    });

    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(await countRows(connection, 'sweet')).toBe(1);
  });

  it('shows the error on the name when only the write detects the duplicate', async () => {
    const { connection } = await renderApp({
      seed: insertTestSweet,
      route: '/sweet/new?name=Peda',
    });
    await connection.run(`UPDATE sweet SET name = 'Peda', name_key = 'peda'`);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('This name is already in use');
  });

  it('is selected by the picker that opened the form', async () => {
    await renderApp({ route: '/batch/new' });

    await fillField('Search sweets', 'Imarti');
    await pressButton('Add sweet');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Sweet.*Imarti/ })).toBeOnTheScreen();
  });

  it('keeps its values when the window size changes', async () => {
    await renderApp({ route: '/sweet/new' });
    await fillField('Name', 'Imarti');

    setWindowSize(WINDOW_SIZES.landscapeTablet);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Imarti');
  });

  it('asks before it closes with changes', async () => {
    await renderApp({ route: '/sweet/new' });

    await fillField('Name', 'Imarti');
    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the name of an archived sweet', () => {
  it('restores that sweet instead of a new one, and leaves no draft', async () => {
    const { connection } = await renderApp({ seed: insertArchivedGhevar, route: '/sweet/new' });

    await fillField('Name', 'ghevar');
    await advanceTime(1000);
    await pressButton('Restore Ghevar');

    expect(await listSweets(connection)).toMatchObject([{ name: 'Ghevar', archived: false }]);
    expect(await countRows(connection, 'draft')).toBe(0);
  });

  it('passes the restored sweet to the picker that opened the form', async () => {
    await renderApp({ seed: insertArchivedGhevar, route: '/batch/new' });

    await fillField('Search sweets', 'Ghevar');
    await pressButton('Add sweet');
    await pressButton('Restore Ghevar');

    expect(screen.getByRole('button', { name: /^Sweet.*Ghevar/ })).toBeOnTheScreen();
  });

  it('keeps the edit of another sweet open after the restore', async () => {
    await openKajuKatli(async (database) => {
      await insertArchivedGhevar(database);
      return insertTestSweet(database);
    });

    await fillField('Name', 'Ghevar');
    await pressButton('Restore Ghevar');

    expect(screen.getByText('This name is already in use')).toBeOnTheScreen();
  });
});

describe('a rename', () => {
  async function renameKajuKatli(route: string) {
    await renderApp({
      route,
      seed: async (database) =>
        insertTestBatch(database, await insertTestSweet(database), { waste: [buildWasteEntry()] }),
    });
    await pressControl('tab', 'Sweets');
    await pressButton('Kaju Katli');
    await fillField('Name', 'Kaju Barfi');
    await pressButton('Save');
  }

  it.each([
    { tab: 'Today', route: '/' },
    { tab: 'Calendar', route: '/calendar' },
    { tab: 'Insights', route: '/insights' },
    { tab: 'Sweets', route: '/sweets' },
  ])('shows at once on the open $tab tab', async ({ tab, route }) => {
    await renameKajuKatli(route);

    await pressControl('tab', tab);

    expect(screen.queryAllByText('Kaju Barfi')).not.toEqual([]);
    expect(screen.queryByText('Kaju Katli')).not.toBeOnTheScreen();
  });

  it.each([
    { sheet: 'Batch detail', button: /2:40 pm/ },
    { sheet: 'the sweet picker', button: 'Log batch' },
  ])('shows in $sheet', async ({ button }) => {
    await renameKajuKatli('/');

    await pressControl('tab', 'Today');
    await pressButton(button);

    expect(screen.getByText('Kaju Barfi')).toBeOnTheScreen();
  });

  it('may change only the case of the name', async () => {
    const { connection } = await openKajuKatli();

    await fillField('Name', 'KAJU KATLI');
    await pressButton('Save');

    expect(await listSweets(connection)).toMatchObject([{ name: 'KAJU KATLI' }]);
  });
});

describe('a stored sweet', () => {
  it('links to its yield analysis', async () => {
    const { seeded, getPathname } = await openKajuKatli();

    await pressButton('Yield analysis');

    expect(getPathname()).toBe(`/sweet/${seeded.id}/analysis`);
  });

  it('is archived together with its unsaved changes', async () => {
    const { connection } = await openKajuKatli();

    await fillField('Description', 'Diwali only');
    await pressButton('Save and archive');

    expect(await listSweets(connection)).toMatchObject([
      { description: 'Diwali only', archived: true },
    ]);
  });

  it.each([
    { answer: 'Delete', expectedCount: 0 },
    { answer: 'Cancel', expectedCount: 1 },
  ])(
    'leaves $expectedCount rows when Delete is answered with $answer',
    async ({ answer, expectedCount }) => {
      const { connection } = await openKajuKatli();

      await pressButton('Delete');
      await pressButton(answer);

      expect(await countRows(connection, 'sweet')).toBe(expectedCount);
    }
  );

  it('is reported as deleted when its route opens later', async () => {
    await renderApp({ route: '/sweet/00000000-0000-4000-8000-000000000000' });

    expect(screen.getByText('This record has been deleted.')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function editOnReadOnlyDatabase() {
    const app = await openKajuKatli();
    await fillField('Name', 'Kaju Barfi');
    await fillField('Value per piece', '12');
    await advanceTime(1000);
    await app.connection.execute('PRAGMA query_only = ON');
    return app;
  }

  it.each([
    { buttons: ['Save'] },
    { buttons: ['Save and archive'] },
    { buttons: ['Delete', 'Delete', 'Cancel'] },
  ])('shows the storage error and keeps what was typed after $buttons', async ({ buttons }) => {
    await editOnReadOnlyDatabase();

    for (const button of buttons) {
      await pressButton(button);
    }

    expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kaju Barfi');
    expect(screen.getByLabelText('Value per piece')).toHaveDisplayValue('12');
  });

  it('succeeds when it is repeated after the storage recovers', async () => {
    const { connection } = await editOnReadOnlyDatabase();
    await pressButton('Save');

    await connection.execute('PRAGMA query_only = OFF');
    await pressButton('Save');

    expect(await listSweets(connection)).toMatchObject([{ name: 'Kaju Barfi', unitValue: 1200 }]);
  });
});
