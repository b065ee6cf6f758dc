import { screen } from '@testing-library/react-native';

import { setArchived } from '@/db/catalog';
import {
  addWasteRow,
  getFocusedInputLabel,
  getQuantityField,
  listStoredBatches,
  openNewBatchForm,
} from '@test/batchForm';
import { GHEE, insertTestSweet, NOW, OVERCOOKING } from '@test/builders';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

describe('sweet picker', () => {
  const openPicker = () =>
    renderApp({
      route: '/batch/new',
      async seed(database) {
        await insertTestSweet(database, { unitValue: 1200 });
        await insertTestSweet(database, { name: 'Jalebi', defaultUnit: 'kg' });
      },
    });

  it('filters the sweets by the search text', async () => {
    await openPicker();

    await fillField('Search sweets', 'leb');

    expect(screen.getByRole('button', { name: 'Jalebi' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Kaju Katli' })).not.toBeOnTheScreen();
  });

  it("selects the sweet's default unit", async () => {
    await openPicker();

    await pressButton('Kaju Katli');

    expect(screen.getByRole('radio', { name: 'pcs' })).toBeChecked();
  });

  it('focuses the quantity after a sweet is picked', async () => {
    await openPicker();

    await pressButton('Kaju Katli');

    expect(getFocusedInputLabel()).toBe('Quantity produced');
  });

  it('selects a sweet that is added from the picker', async () => {
    await openPicker();

    await fillField('Search sweets', 'Imarti');
    await pressButton('Add sweet');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Sweet: Imarti' })).toBeOnTheScreen();
  });

  it('validates the typed quantity again when the sweet changes', async () => {
    await openPicker();
    await pressButton('Jalebi');
    await fillField('Quantity produced', '2.5');

    await pressButton('Sweet: Jalebi');
    await pressButton('Kaju Katli');

    expect(getQuantityField()).toHaveDisplayValue('2.5');
    expect(screen.getByRole('alert')).toHaveTextContent('Whole numbers only');
  });

  it("values the waste in the footer with the picked sweet's value", async () => {
    await openPicker();
    await pressButton('Kaju Katli');

    await fillField('Quantity produced', '200');
    await addWasteRow('Breakage', '16');

    expect(screen.getByText('Worth ₹192')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it.each([
    ['Add Breakage', 'Breakage waste'],
    ['Add Ghee', 'Ghee amount'],
  ])('focuses the new amount after "%s"', async (chipLabel, expected) => {
    await openNewBatchForm();

    await pressButton(chipLabel);

    expect(getFocusedInputLabel()).toBe(expected);
  });

  it('shows net yield and waste percentage while typing', async () => {
    await openNewBatchForm();

    await fillField('Quantity produced', '80');
    await addWasteRow('Breakage', '23');

    expect(screen.getByLabelText('Net yield: 57 pcs')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waste: 28.8%')).toBeOnTheScreen();
  });

  it('keeps the amount when the reason of a row changes', async () => {
    const { connection } = await openNewBatchForm();
    await fillField('Quantity produced', '200');
    await addWasteRow('Breakage', '10');

    await pressButton('Change Breakage');
    await pressButton('Overcooking');
    await pressButton('Save');

    expect(await listStoredBatches(connection)).toMatchObject([
      { waste: [{ reasonId: OVERCOOKING.id, quantity: 10_000 }] },
    ]);
  });

  it('allows one reason on two rows', async () => {
    await openNewBatchForm();
    await addWasteRow('Breakage', '10');

    await pressButton('Add reason');
    await pressButton('Breakage');

    expect(screen.getAllByLabelText('Breakage waste')).toHaveLength(2);
  });

  it('keeps the later rows when a row is removed', async () => {
    const { connection } = await openNewBatchForm();
    await fillField('Quantity produced', '200');
    await addWasteRow('Breakage', '10');
    await addWasteRow('Overcooking', '6');

    await pressButton('Remove Breakage');
    await pressButton('Save');

    expect(await listStoredBatches(connection)).toMatchObject([
      { waste: [{ reasonId: OVERCOOKING.id, quantity: 6000 }] },
    ]);
  });

  it('saves the note of a waste row', async () => {
    const { connection } = await openNewBatchForm();
    await fillField('Quantity produced', '200');
    await addWasteRow('Breakage', '10');

    await pressButton('Add a note to Breakage');
    await fillField('Breakage note', 'Tray slipped');
    await pressButton('Save');

    expect(await listStoredBatches(connection)).toMatchObject([
      { waste: [{ note: 'Tray slipped' }] },
    ]);
  });

  it('changes the unit of an ingredient without converting its amount', async () => {
    const { connection } = await openNewBatchForm();
    await fillField('Quantity produced', '200');
    await pressButton('Add Ghee');
    await fillField('Ghee amount', '500');

    await pressButton('Unit of Ghee amount: kg');
    await pressControl('radio', 'g');
    await pressButton('Save');

    expect(await listStoredBatches(connection)).toMatchObject([
      { ingredients: [{ amount: 500_000, unit: 'g' }] },
    ]);
  });
});

describe('inline creation', () => {
  it('adds a row for a new reason', async () => {
    await openNewBatchForm();

    await pressButton('Add reason');
    await fillField('Search or type a new name', ' Unsold ');
    await pressButton('Create “Unsold”');

    expect(screen.getByLabelText('Unsold waste')).toBeOnTheScreen();
  });

  it('adds a row for a new ingredient in its chosen unit', async () => {
    await openNewBatchForm();

    await pressButton('Add ingredient');
    await fillField('Search or type a new name', 'Saffron');
    await pressControl('radio', 'g');
    await pressButton('Create “Saffron”');

    expect(screen.getByRole('button', { name: 'Unit of Saffron amount: g' })).toBeOnTheScreen();
  });

  it('does not offer to create the translated name of a seed record', async () => {
    await openNewBatchForm();

    await pressButton('Add ingredient');
    await fillField('Search or type a new name', 'घी');

    expect(screen.getByRole('button', { name: 'Ghee' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Create/ })).not.toBeOnTheScreen();
  });

  it('restores an archived ingredient with the typed name', async () => {
    await renderApp({
      route: '/batch/new',
      async seed(database) {
        await insertTestSweet(database);
        await setArchived(database, { table: 'ingredient', id: GHEE.id, archived: true }, NOW);
      },
    });
    await pressButton('Kaju Katli');

    await pressButton('Add ingredient');
    await fillField('Search or type a new name', 'ghee');
    await pressButton('Restore Ghee');

    expect(screen.getByLabelText('Ghee amount')).toBeOnTheScreen();
  });
});
