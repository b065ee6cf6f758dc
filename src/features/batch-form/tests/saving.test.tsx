import { fireEvent, screen } from '@testing-library/react-native';

import { setArchived } from '@/db/catalog';
import type { Database } from '@/db/database';
import {
  addWasteRow,
  getQuantityField,
  listStoredBatches,
  openNewBatchForm,
} from '@test/batchForm';
import { BREAKAGE, GHEE, insertFullBatch, insertTestSweet, NOW } from '@test/builders';
import { simulateFullDisk } from '@test/database';
import { fillField, pressButton, pressButtonTwice, pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

it.each(['Save', 'Save & new'])(
  'stores one batch when "%s" is pressed twice',
  async (buttonLabel) => {
    const { connection } = await openNewBatchForm();
    await fillField('Quantity produced', '200');

    await pressButtonTwice(buttonLabel);

    expect(await listStoredBatches(connection)).toHaveLength(1);
  }
);

describe('time', () => {
  it('is the time of Save while the form shows "Now"', async () => {
    const { connection } = await openNewBatchForm();
    await fillField('Quantity produced', '200');

    jest.setSystemTime(new Date('2027-01-08T16:00:00+05:30'));
    await pressButton('Save');

    expect(await listStoredBatches(connection)).toMatchObject([
      { producedAt: '2027-01-08T16:00:00+05:30' },
    ]);
  });

  it('combines the picked date and time', async () => {
    const { connection } = await openNewBatchForm();
    await fillField('Quantity produced', '200');
    await pressButton('Date and time: Now');

    await pressButton(/^Date:/);
    fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2026, 11, 25));
    await pressButton(/^Time:/);
    fireEvent(screen.getByTestId('time-picker'), 'change', new Date(2026, 11, 25, 6, 30));
    await pressButton('Done');
    await pressButton('Save');

    expect(await listStoredBatches(connection)).toMatchObject([
      { producedAt: '2026-12-25T06:30:00+05:30' },
    ]);
  });

  it('must not be in the future', async () => {
    await openNewBatchForm();
    await fillField('Quantity produced', '200');
    await pressButton('Date and time: Now');

    await pressButton(/^Time:/);
    fireEvent(screen.getByTestId('time-picker'), 'change', new Date(2027, 0, 8, 18, 0));
    await pressButton('Done');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That time has not come yet. Choose now or earlier.'
    );
  });
});

describe('Save & new', () => {
  it('keeps the sweet, the unit and a chosen date', async () => {
    const { connection, seeded: sweet } = await renderApp({
      seed: insertTestSweet,
      route: '/batch/new?date=2026-12-25',
    });
    await pressButton('Kaju Katli');
    await pressControl('radio', 'box');
    await fillField('Quantity produced', '20');

    await pressButton('Save & new');
    await fillField('Quantity produced', '30');
    await pressButton('Save');

    expect((await listStoredBatches(connection))[1]).toMatchObject({
      sweetId: sweet.id,
      unit: 'box',
      producedAt: '2026-12-25T15:00:00+05:30',
      quantityProduced: 30_000,
    });
  });

  it('clears the quantity, rows and notes', async () => {
    await openNewBatchForm();
    await fillField('Quantity produced', '200');
    await addWasteRow('Breakage', '10');
    await pressButton('Add Ghee');
    await fillField('Ghee amount', '1.5');
    await fillField('Notes', 'Wedding order');

    await pressButton('Save & new');

    expect(getQuantityField()).toHaveDisplayValue('');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
    expect(screen.queryByLabelText(/^(Breakage waste|Ghee amount)$/)).not.toBeOnTheScreen();
  });
});

describe('full disk', () => {
  async function failToSave() {
    const { connection } = await openNewBatchForm();
    const freeDisk = await simulateFullDisk(connection);
    await fillField('Quantity produced', '200');
    // Five notes of 800 bytes need a second page, so the write fails after the batch row.
    for (let rowIndex = 0; rowIndex < 5; rowIndex++) {
      await pressButton('Add reason');
      await pressButton('Other');
      await pressButton('Add a note to Other');
      fireEvent.changeText(screen.getAllByLabelText('Other waste')[rowIndex]!, '1');
      fireEvent.changeText(screen.getAllByLabelText('Other note')[rowIndex]!, '🔥'.repeat(200));
    }
    await pressButton('Save');
    return { connection, freeDisk };
  }

  it('shows the storage error and stores no partial batch', async () => {
    const { connection } = await failToSave();

    expect(screen.getByText('Could not save — storage may be full')).toBeOnTheScreen();
    expect(await listStoredBatches(connection)).toEqual([]);
  });

  it('saves the same form after disk space is freed', async () => {
    const { freeDisk } = await failToSave();

    await freeDisk();
    await pressButton('Save');

    expect(
      screen.getByLabelText('pcs: produced 200, waste 5, net yield 195, 2.5% waste')
    ).toBeOnTheScreen();
  });
});

describe('edit', () => {
  it('keeps the archived records, row ids, amounts and time of the batch', async () => {
    const { connection, seeded: batch } = await renderApp({
      route: ({ id }) => `/batch/${id}/edit`,
      async seed(database: Database) {
        const storedBatch = await insertFullBatch(database);
        await setArchived(
          database,
          { table: 'sweet', id: storedBatch.sweetId, archived: true },
          NOW
        );
        await setArchived(database, { table: 'ingredient', id: GHEE.id, archived: true }, NOW);
        await setArchived(
          database,
          { table: 'waste_reason', id: BREAKAGE.id, archived: true },
          NOW
        );
        return storedBatch;
      },
    });

    await fillField('Quantity produced', '250');
    await pressButton('Save');

    expect(await listStoredBatches(connection)).toMatchObject([
      { ...batch, quantityProduced: 250_000 },
    ]);
  });

  it('keeps updatedAt when nothing was changed', async () => {
    const { connection } = await renderApp({
      seed: insertFullBatch,
      route: ({ id }) => `/batch/${id}/edit`,
    });

    await pressButton('Save');

    expect(await listStoredBatches(connection)).toMatchObject([
      { updatedAt: '2027-01-08T09:10:00.000Z' },
    ]);
  });

  it('does not check an untouched time again', async () => {
    const producedAt = '2027-03-01T09:00:00-05:00';
    const { connection } = await renderApp({
      seed: (database) => insertFullBatch(database, { producedAt }),
      route: ({ id }) => `/batch/${id}/edit`,
    });

    await fillField('Quantity produced', '250');
    await pressButton('Save');

    expect(await listStoredBatches(connection)).toMatchObject([
      { producedAt, quantityProduced: 250_000 },
    ]);
  });

  it('returns to Batch detail when Save is pressed twice', async () => {
    await renderApp({ seed: insertFullBatch, route: ({ id }) => `/batch/${id}` });
    await pressButton('Edit');
    await fillField('Quantity produced', '250');

    await pressButtonTwice('Save');

    expect(screen.getByLabelText('Produced: 250 pcs')).toBeOnTheScreen();
  });
});
