import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { savePreferences } from '@/db/preferences';
import { insertTestBatch, insertTestSweet } from '@test/builders';
import { createTestServices } from '@test/fakes/testServices';
import { fillField, pressButton } from '@test/interactions';
import { insertMonthFixture } from '@test/monthFixture';
import { renderApp } from '@test/renderApp';
import { insertSweetWithBatch } from '@test/reports';

const route = '/calendar';

/** Today has 8.0% waste in pcs and none in kg. A sum across units would give 4.0%. */
async function insertTwoUnits(database: Database, wasteTarget: number | null) {
  await savePreferences(database, { wasteTarget });
  await insertSweetWithBatch(database);
  await insertTestBatch(
    database,
    await insertTestSweet(database, { name: 'Jalebi', defaultUnit: 'kg' })
  );
}

it('shows the batch count under the day number', async () => {
  await renderApp({ seed: insertMonthFixture, route });

  expect(screen.getByRole('radio', { name: 'Tuesday 5 January, 3 batches' })).toHaveTextContent(
    '53'
  );
  expect(screen.getByRole('radio', { name: 'Monday 4 January' })).toHaveTextContent('4');
});

it.each([
  ['2027-01-08', '21 batches this month'],
  ['2026-12-08', '63 batches that month'],
])('counts the batches in the month of %s', async (date, expectedStatus) => {
  await renderApp({ seed: insertMonthFixture, route: `/calendar?date=${date}` });

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

it.each([
  [0, 'Sun'],
  [1, 'Mon'],
] as const)("starts the week on the device's weekday %i", async (weekStartsOn, expected) => {
  await renderApp({ route, services: createTestServices({ weekStartsOn }) });

  const headings = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });

  expect(headings[0]).toHaveTextContent(expected);
});

it.each([
  [50, 'Friday 8 January, Today, 2 batches, Above target'],
  [80, 'Friday 8 January, Today, 2 batches'],
])('compares each unit of a day with a target of %i permille', async (wasteTarget, expected) => {
  await renderApp({ seed: (database) => insertTwoUnits(database, wasteTarget), route });

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(expected);
});

it('has no value or target if the shop sets neither', async () => {
  await renderApp({ seed: (database) => insertTwoUnits(database, null), route });

  expect(screen.getByLabelText(/^pcs: produced/)).toBeOnTheScreen();
  expect(screen.queryByText(/target|worth|₹/i)).not.toBeOnTheScreen();
  expect(screen.queryByLabelText(/target/i)).not.toBeOnTheScreen();
});

it('opens Batch detail from a row', async () => {
  const { seeded, getPathname } = await renderApp({ seed: insertSweetWithBatch, route });

  await pressButton(/^Kaju Katli, 2:40 pm/);

  expect(getPathname()).toBe(`/batch/${seeded.id}`);
});

it.each(['Log batch', 'Log batch on Friday 25 December'])(
  'logs a batch on the selected day with "%s"',
  async (buttonName) => {
    await renderApp({ seed: insertTestSweet, route: '/calendar?date=2026-12-25' });

    await pressButton(buttonName);
    await pressButton('Kaju Katli');
    await fillField('Quantity produced', '120');
    await pressButton('Save');

    expect(screen.getByRole('radio', { name: 'Friday 25 December, 1 batch' })).toBeChecked();
  }
);

it('loads the month again after a read failure', async () => {
  const { connection } = await renderApp({ seed: insertMonthFixture, route });
  jest.spyOn(connection, 'query').mockRejectedValueOnce(new Error('Disk I/O error'));
  await pressButton('Previous month');

  await pressButton('Try again');

  expect(screen.getByText('63 batches that month')).toBeOnTheScreen();
});
