import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { savePreferences } from '@/db/preferences';
import { listStoredBatches } from '@test/batchForm';
import { insertFullBatch } from '@test/builders';
import { pressButton, pressButtonTwice } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const openDetail = () => renderApp({ seed: insertFullBatch, route: ({ id }) => `/batch/${id}` });

it('shows the computed figures', async () => {
  await openDetail();

  for (const label of [
    'Net yield: 190 pcs',
    'Produced: 200 pcs',
    'Waste: 10 pcs',
    'Waste %: 5.0%',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('shows the time, waste, ingredients and notes', async () => {
  await openDetail();

  for (const text of [
    '8 Jan 2027 · 2:40 pm',
    'Breakage',
    'Tray slipped',
    'Ghee',
    '1.005',
    'Wedding order',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows no value and no target in a shop that has set neither', async () => {
  await openDetail();

  expect(screen.getByLabelText('Net yield: 190 pcs')).toBeOnTheScreen();
  expect(screen.queryByText(/₹|worth|target/i)).not.toBeOnTheScreen();
});

it('says in words that a batch is above the target', async () => {
  await renderApp({
    route: ({ id }) => `/batch/${id}`,
    async seed(database: Database) {
      await savePreferences(database, { wasteTarget: 49 });
      return insertFullBatch(database);
    },
  });

  expect(screen.getByText('Above target')).toBeOnTheScreen();
});

it('keeps the batch when the deletion is cancelled', async () => {
  const { connection } = await openDetail();

  await pressButton('Delete batch');
  await pressButton('Cancel');

  expect(await listStoredBatches(connection)).toHaveLength(1);
});

it('deletes once and returns to the Dashboard when Delete is pressed twice', async () => {
  await openDetail();

  await pressButton('Delete batch');
  await pressButtonTwice('Delete');

  expect(screen.getByText('Batch deleted')).toBeOnTheScreen();
  expect(screen.getByText('No batches today')).toBeOnTheScreen();
});

it('shows the batch again after Undo', async () => {
  await openDetail();
  await pressButton('Delete batch');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(
    screen.getByRole('button', { name: 'Kaju Katli, 2:40 pm, 200 pcs, 5.0% waste' })
  ).toBeOnTheScreen();
});

it('explains that a batch no longer exists', async () => {
  await renderApp({ route: '/batch/unknown' });

  expect(screen.getByText('This record has been deleted.')).toBeOnTheScreen();
});
