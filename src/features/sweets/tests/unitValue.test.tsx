import { screen } from '@testing-library/react-native';

import { savePreferences } from '@/db/preferences';
import { listSweets } from '@/db/sweets';
import type { MinorUnits } from '@/lib/types';
import { buildWasteEntry, insertTestBatch, insertTestSweet } from '@test/builders';
import { countRows } from '@test/database';
import { createTestServices } from '@test/fakes/testServices';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

/** Opens Kaju Katli, which has one batch with 16 pcs of waste. */
async function openSweetWithBatch(unitValue: MinorUnits | null) {
  return renderApp({
    async seed(database) {
      const sweet = await insertTestSweet(database, { unitValue });
      await insertTestBatch(database, sweet, { waste: [buildWasteEntry({ quantity: 16_000 })] });
      return sweet;
    },
    route: ({ id }) => `/sweet/${id}`,
  });
}

async function saveValuePerPiece(text: string) {
  await fillField('Value per piece', text);
  await pressButton('Save');
}

function openBatchDetail() {
  return pressButton(/^Kaju Katli, \d/);
}

describe('the value field', () => {
  it.each([
    { text: '12.345', expected: 'Up to 2 decimal places' },
    { text: '0', expected: 'Must be more than 0' },
    { text: 'Rs 12', expected: 'Use digits only, like 12 or 1.5' },
  ])('blocks Save for $text', async ({ text, expected }) => {
    const { connection } = await renderApp({ route: '/sweet/new?name=Peda' });

    await fillField('Value per kg', text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(await countRows(connection, 'sweet')).toBe(0);
  });

  it('removes the value when it is blank', async () => {
    const { connection } = await openSweetWithBatch(1200);

    await saveValuePerPiece(' ');

    expect(await listSweets(connection)).toMatchObject([{ unitValue: null }]);
  });

  it("uses the shop's currency and the device's decimal separator", async () => {
    await renderApp({
      services: createTestServices({ decimalSeparator: ',' }),
      async seed(database) {
        await savePreferences(database, { currency: '€' });
        return insertTestSweet(database, { unitValue: 1250 });
      },
      route: ({ id }) => `/sweet/${id}`,
    });

    expect(screen.getByText('€')).toBeOnTheScreen();
    expect(screen.getByLabelText('Value per piece')).toHaveDisplayValue('12,50');
  });
});

describe('the value of waste', () => {
  it('is ₹192 for 16 pcs of a sweet that was added at ₹12', async () => {
    await renderApp({ route: '/sweet/new?name=Kaju Katli' });
    await pressControl('radio', 'pcs');
    await saveValuePerPiece('12');

    await pressButton('Log batch');
    await pressButton('Kaju Katli');
    await fillField('Quantity produced', '200');
    await pressButton('Add Breakage');
    await fillField('Breakage waste', '16');
    await pressButton('Save');
    await openBatchDetail();

    expect(screen.getByText('Worth ₹192')).toBeOnTheScreen();
  });

  it('stays ₹192 after the price becomes ₹15', async () => {
    const { connection } = await openSweetWithBatch(1200);

    await saveValuePerPiece('15');
    await openBatchDetail();

    expect(await listSweets(connection)).toMatchObject([{ unitValue: 1500 }]);
    expect(screen.getByText('Worth ₹192')).toBeOnTheScreen();
  });
});

describe('a first value', () => {
  it('applies to an earlier batch when the offer is accepted', async () => {
    await openSweetWithBatch(null);

    await saveValuePerPiece('12');
    await pressButton('Apply to 1 batch');
    await openBatchDetail();

    expect(screen.getByText('Worth ₹192')).toBeOnTheScreen();
  });

  it('is saved on the sweet alone when the offer is declined', async () => {
    const { connection } = await openSweetWithBatch(null);

    await saveValuePerPiece('12');
    await pressButton('New batches only');
    await openBatchDetail();

    expect(await listSweets(connection)).toMatchObject([{ unitValue: 1200 }]);
    expect(screen.queryByText(/Worth/)).not.toBeOnTheScreen();
  });

  it('stays unsaved in the form when the offer is closed', async () => {
    const { connection } = await openSweetWithBatch(null);

    await saveValuePerPiece('12');
    await pressButton('Close');

    expect(await listSweets(connection)).toMatchObject([{ unitValue: null }]);
    expect(screen.getByLabelText('Value per piece')).toHaveDisplayValue('12');
  });
});

describe('changing the default unit', () => {
  it('asks for the value again', async () => {
    await openSweetWithBatch(1200);

    await pressControl('radio', 'kg');

    expect(screen.getByLabelText('Value per kg')).toHaveDisplayValue('');
    expect(screen.getByText('What is it worth per kg?')).toBeOnTheScreen();
    expect(screen.getByText(/^It was ₹12 per piece/)).toBeOnTheScreen();
  });

  it('never saves the value of the previous unit', async () => {
    const { connection } = await openSweetWithBatch(1200);

    await pressControl('radio', 'kg');
    await pressButton('Save');

    expect(await listSweets(connection)).toMatchObject([{ defaultUnit: 'kg', unitValue: null }]);
  });

  it('is no change after the previous unit is chosen again', async () => {
    const { getPathname } = await openSweetWithBatch(1200);

    await pressControl('radio', 'kg');
    await pressControl('radio', 'pcs');
    await pressButton('Close');

    expect(getPathname()).toBe('/');
  });
});
