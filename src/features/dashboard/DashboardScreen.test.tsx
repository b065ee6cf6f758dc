import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { Database } from '@/db/database';
import { buildWasteEntry, insertTestBatch, insertTestSweet } from '@test/builders';
import { advanceTime, pressButton, waitUntilIdle } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function insertThreeBatches(database: Database) {
  const sweet = await insertTestSweet(database);
  const wasteOfOne = () => [buildWasteEntry({ quantity: 1000 })];
  await insertTestBatch(database, sweet, {
    producedAt: '2027-01-08T14:40:00+05:30',
    waste: [buildWasteEntry({ quantity: 16_000 })],
  });
  await insertTestBatch(database, sweet, {
    producedAt: '2027-01-08T00:30:00+05:30',
    unit: 'kg',
    quantityProduced: 10_000,
    waste: wasteOfOne(),
  });
  await insertTestBatch(database, sweet, {
    producedAt: '2027-01-07T23:59:00+05:30',
    unit: 'kg',
    quantityProduced: 20_000,
    waste: wasteOfOne(),
  });
}

async function passMidnight() {
  jest.setSystemTime(new Date('2027-01-08T23:59:30+05:30'));
  await advanceTime(60_000);
  await waitUntilIdle();
}

it("shows today's totals per unit", async () => {
  await renderApp({ seed: insertThreeBatches });

  expect(
    screen.getByLabelText('kg: produced 10, waste 1, net yield 9, 10.0% waste')
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('pcs: produced 200, waste 16, net yield 184, 8.0% waste')
  ).toBeOnTheScreen();
});

it("lists today's batches newest first", async () => {
  await renderApp({ seed: insertThreeBatches });

  expect(screen.getAllByText(/\d [ap]m$/).map((text) => text.props.children)).toEqual([
    '2:40 pm',
    '12:30 am',
  ]);
});

it('draws the sparkline in the most-used unit of the last seven days', async () => {
  await renderApp({ seed: insertThreeBatches });

  expect(screen.getByLabelText('Last 7 days · kg: 7 Jan 5.0%, 8 Jan 10.0%')).toBeOnTheScreen();
});

it('offers Log batch in the empty state once a sweet exists', async () => {
  await renderApp({ seed: insertTestSweet });

  expect(screen.getByText('No batches today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log batch' })).toBeOnTheScreen();
});

it('moves to the new day at midnight', async () => {
  await renderApp({ seed: insertThreeBatches });

  await passMidnight();

  expect(screen.getByText('Sat 9 Jan')).toBeOnTheScreen();
  expect(screen.getByText('No batches today')).toBeOnTheScreen();
});

it('moves to the new day when the app resumes', async () => {
  await renderApp({ seed: insertThreeBatches });

  jest.setSystemTime(new Date('2027-01-09T07:00:00+05:30'));
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'))
  );
  await waitUntilIdle();

  expect(screen.getByText('Sat 9 Jan')).toBeOnTheScreen();
});

it('recovers from a read failure with "Try again"', async () => {
  const { connection } = await renderApp({ seed: insertThreeBatches });
  const querySpy = jest
    .spyOn(connection, 'query')
    .mockRejectedValue(new Error('Simulated read failure'));
  await passMidnight();

  querySpy.mockRestore();
  await pressButton('Try again');

  expect(screen.getByText('No batches today')).toBeOnTheScreen();
});
