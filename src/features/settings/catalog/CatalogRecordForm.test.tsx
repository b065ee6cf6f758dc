import { screen } from '@testing-library/react-native';

import { setArchived } from '@/db/catalog';
import { listIngredients, saveIngredient } from '@/db/ingredients';
import { listWasteReasons } from '@/db/wasteReasons';
import { createId } from '@/lib/ids';
import { GHEE, insertFullBatch, MAWA, NOW, OVERCOOKING } from '@test/builders';
import { countRows } from '@test/database';
import { createTestServices } from '@test/fakes/testServices';
import { fillField, pressButton, pressButtonTwice, pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const INGREDIENTS_ROUTE = '/settings/ingredients';
const REASONS_ROUTE = '/settings/waste-reasons';

async function saveName(name: string) {
  await fillField('Name', name);
  await pressButton('Save');
}

describe('a new record', () => {
  it('is listed with its default unit', async () => {
    await renderApp({ route: INGREDIENTS_ROUTE });
    await pressButton('Add ingredient');

    await pressControl('radio', 'ml');
    await saveName(' Rose  water ');

    expect(screen.getByRole('button', { name: 'Edit Rose water' })).toHaveTextContent(
      'Rose waterml'
    );
  });

  it('is stored once if Save is pressed twice', async () => {
    const { connection } = await renderApp({ route: REASONS_ROUTE });
    await pressButton('Add reason');
    await fillField('Name', 'Unsold');

    await pressButtonTwice('Save');

    expect(await countRows(connection, 'waste_reason')).toBe(5);
  });

  it('keeps its name and unit in the form if the write fails', async () => {
    const { connection } = await renderApp({ route: INGREDIENTS_ROUTE });
    await connection.execute('PRAGMA query_only = ON');
    await pressButton('Add ingredient');
    await pressControl('radio', 'g');

    await saveName('Saffron');

    expect(screen.getByText('Could not save — storage may be full')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Saffron');
    expect(screen.getByRole('radio', { name: 'g' })).toBeChecked();
  });

  it('asks before it is discarded', async () => {
    await renderApp({ route: REASONS_ROUTE });
    await pressButton('Add reason');
    await fillField('Name', 'Unsold');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the name field', () => {
  it.each([
    [' ', 'Enter a name'],
    ['a'.repeat(61), 'Up to 60 characters'],
    ['GHEE ', 'This name is already in use'],
    ['घी', 'This name is already in use'],
    ['cre\u0300me', 'This name is already in use'],
  ])('rejects "%s" with "%s"', async (name, expectedError) => {
    await renderApp({
      route: INGREDIENTS_ROUTE,
      seed: (database) =>
        saveIngredient(database, { id: createId(), name: 'Crème', defaultUnit: 'l' }, NOW),
    });
    await pressButton('Add ingredient');

    await saveName(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('offers to restore an archived record with the same name', async () => {
    const { connection } = await renderApp({
      route: INGREDIENTS_ROUTE,
      seed: (database) =>
        setArchived(database, { table: 'ingredient', id: MAWA.id, archived: true }, NOW),
    });
    await pressButton('Add ingredient');
    await fillField('Name', 'mawa');

    await pressButton('Restore Mawa');

    expect(await listIngredients(connection)).toContainEqual(
      expect.objectContaining({ id: MAWA.id, archived: false })
    );
  });
});

describe('a rename', () => {
  it.each([
    ['Ghee', 'Desi ghee', INGREDIENTS_ROUTE],
    ['Breakage', 'Broken pieces', REASONS_ROUTE],
  ])('of %s shows in Batch detail', async (name, newName, route) => {
    await renderApp({ route, seed: insertFullBatch });
    await pressButton(`Edit ${name}`);
    await saveName(newName);
    await pressButton('Close');

    await pressButton(/^Kaju Katli, /);

    expect(screen.getByText(newName)).toBeOnTheScreen();
  });

  it('may change only the case', async () => {
    await renderApp({ route: REASONS_ROUTE });
    await pressButton('Edit Other');

    await saveName('OTHER');

    expect(screen.getByRole('button', { name: 'Edit OTHER' })).toBeOnTheScreen();
  });

  it('to the name of another record is an error', async () => {
    await renderApp({ route: REASONS_ROUTE });
    await pressButton('Edit Other');

    await saveName('breakage');

    expect(screen.getByRole('alert')).toHaveTextContent('This name is already in use');
  });
});

describe('a seed record in Hindi', () => {
  function renderInHindi(route: string) {
    return renderApp({ route, services: createTestServices({ languageTag: 'hi-IN' }) });
  }

  it('is not written if nothing changed', async () => {
    const { connection } = await renderInHindi(REASONS_ROUTE);
    await pressButton('ज़्यादा पकना बदलें');

    await pressButton('सेव करें');

    expect(await listWasteReasons(connection)).toContainEqual(
      expect.objectContaining({ ...OVERCOOKING, updatedAt: '1970-01-01T00:00:00.000Z' })
    );
  });

  it.each([
    ['घी', 'Ghee'],
    [' घी ', 'Ghee'],
    ['देसी घी', 'देसी घी'],
  ])('saved as "%s" with another unit stores the name "%s"', async (typedName, expectedName) => {
    const { connection } = await renderInHindi(INGREDIENTS_ROUTE);
    await pressButton('घी बदलें');
    await fillField('नाम', typedName);
    await pressControl('radio', 'ग्राम');

    await pressButton('सेव करें');

    expect(await listIngredients(connection)).toContainEqual(
      expect.objectContaining({ id: GHEE.id, name: expectedName, defaultUnit: 'g' })
    );
  });
});
