import { screen } from '@testing-library/react-native';

import { getPreferences, savePreferences } from '@/db/preferences';
import type { Preferences } from '@/lib/preferences';
import { buildWasteEntry, insertTestBatch, insertTestSweet } from '@test/builders';
import { createTestServices } from '@test/fakes/testServices';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderApp, restartApp } from '@test/renderApp';

const TARGET_LABEL = 'Keep waste within';

async function openSetting(rowLabel: string, preferences: Partial<Preferences> = {}) {
  const app = await renderApp({
    route: '/settings',
    seed: (database) => savePreferences(database, preferences),
  });
  await pressButton(rowLabel);
  return app;
}

async function saveText(fieldLabel: string, text: string) {
  await fillField(fieldLabel, text);
  await pressButton('Save');
}

it.each([
  ['Waste target: Not set', TARGET_LABEL, '4.5', 'Waste target: 4.5%'],
  ['Currency: ₹', 'Symbol', ' AED ', 'Currency: AED'],
  ['Shop name: Not set', 'Name', ' गुप्ता  Sweets ', 'Shop name: गुप्ता Sweets'],
])('keeps a change of "%s" after a restart', async (rowLabel, fieldLabel, text, expectedLabel) => {
  const { services } = await openSetting(rowLabel);
  await saveText(fieldLabel, text);

  await restartApp(services);
  await pressButton('Settings');

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('keeps the typed text if the write fails', async () => {
  const { connection } = await openSetting('Shop name: Not set');
  await connection.execute('PRAGMA query_only = ON');

  await saveText('Name', 'Gupta Sweets');

  expect(screen.getByText('Could not save — storage may be full')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gupta Sweets');
});

it('asks before it closes with changed text', async () => {
  await openSetting('Shop name: Not set');
  await fillField('Name', 'Gupta Sweets');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

describe('waste target', () => {
  it('shows an error on the field above 100', async () => {
    await openSetting('Waste target: Not set');

    await saveText(TARGET_LABEL, '100.1');

    expect(screen.getByRole('alert')).toHaveTextContent('Up to 100%');
  });

  it("opens with the device's decimal separator", async () => {
    await renderApp({
      route: '/settings/waste-target',
      services: createTestServices({ decimalSeparator: ',' }),
      seed: (database) => savePreferences(database, { wasteTarget: 45 }),
    });

    expect(screen.getByLabelText(TARGET_LABEL)).toHaveDisplayValue('4,5');
  });

  it('is removed by Remove', async () => {
    const { connection } = await openSetting('Waste target: 5.0%', { wasteTarget: 50 });

    await pressButton('Remove');

    expect(await getPreferences(connection)).toMatchObject({ wasteTarget: null });
  });

  it('is removed by saving a blank field', async () => {
    await openSetting('Waste target: 5.0%', { wasteTarget: 50 });

    await saveText(TARGET_LABEL, ' ');

    expect(screen.getByRole('button', { name: 'Waste target: Not set' })).toBeOnTheScreen();
  });
});

describe('currency', () => {
  it('says that amounts are not converted', async () => {
    await openSetting('Currency: ₹');

    expect(screen.getByText(/amounts are not converted/)).toBeOnTheScreen();
  });

  it('changes the symbol of ₹192 of waste and keeps the amount', async () => {
    await renderApp({
      route: '/settings/currency',
      async seed(database) {
        const sweet = await insertTestSweet(database, { unitValue: 1200 });
        await insertTestBatch(database, sweet, { waste: [buildWasteEntry({ quantity: 16_000 })] });
      },
    });

    await pressControl('radio', '£');
    await pressButton('Save');

    expect(screen.getByText('£192')).toBeOnTheScreen();
  });

  it.each([
    ['Rupee', 'Up to 4 characters'],
    ['₹1', 'Use a symbol or letters, like ₹ or AED'],
    ['५', 'Use a symbol or letters, like ₹ or AED'],
  ])('rejects "%s"', async (symbol, expectedError) => {
    await openSetting('Currency: ₹');

    await saveText('Symbol', symbol);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });
});

describe('shop name', () => {
  it('rejects 61 characters', async () => {
    await openSetting('Shop name: Not set');

    await saveText('Name', 'a'.repeat(61));

    expect(screen.getByRole('alert')).toHaveTextContent('Up to 60 characters');
  });

  it('is removed by Remove', async () => {
    await openSetting('Shop name: Gupta Sweets', { shopName: 'Gupta Sweets' });

    await pressButton('Remove');

    expect(screen.getByRole('button', { name: 'Shop name: Not set' })).toBeOnTheScreen();
  });
});
