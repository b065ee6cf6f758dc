import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { insertTestBatch, insertTestSweet } from '@test/builders';
import { buildDayBatch, listButtonLabels } from '@test/insights';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  waitUntilIdle,
} from '@test/interactions';
import { insertMonthFixture } from '@test/monthFixture';
import { renderApp, WINDOW_SIZES } from '@test/renderApp';

const route = '/insights';

function openInsights(...batches: ReturnType<typeof buildDayBatch>[]) {
  async function seed(database: Database) {
    const sweet = await insertTestSweet(database);
    for (const batch of batches) {
      await insertTestBatch(database, sweet, batch);
    }
  }
  return renderApp({ route, seed, windowSize: WINDOW_SIZES.landscapeTablet });
}

describe('the summary', () => {
  it('gives the totals of the last 7 days in the most-used unit', async () => {
    await renderApp({ route, seed: insertMonthFixture });

    expect(screen.getByLabelText('Waste · 7 days: 3.3%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Produced: 3,683 pcs')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waste: 121 pcs')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net yield: 3,562 pcs')).toBeOnTheScreen();
  });

  it('names the top sweet and reason on a phone', async () => {
    await renderApp({ route, seed: insertMonthFixture });

    expect(screen.getByLabelText('Highest waste: Kaju Katli')).toBeOnTheScreen();
    expect(screen.getByLabelText('Main reason: Breakage')).toBeOnTheScreen();
  });

  it.each([
    [19, 'Down 1.5 points'],
    [16, 'No change'],
    [0, 'Up 8.0 points'],
  ])('compares 16 of 200 with a previous %d of 200 as "%s"', async (previousWaste, expected) => {
    await openInsights(
      buildDayBatch('2027-01-01', 200, previousWaste),
      buildDayBatch('2027-01-02', 200, 16)
    );

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByText('from the 7 days before')).toBeOnTheScreen();
  });

  it('omits the change when the previous period has no batch in the unit', async () => {
    await openInsights(
      buildDayBatch('2026-12-25', 200, 10),
      { ...buildDayBatch('2027-01-01', 10, 1), unit: 'kg' },
      buildDayBatch('2027-01-08', 200, 16)
    );

    expect(screen.getByLabelText('Waste · 7 days: 8.0%')).toBeOnTheScreen();
    expect(screen.queryByText('from the 7 days before')).not.toBeOnTheScreen();
  });
});

describe('the filters', () => {
  it('change the unit through the unit chip of a phone', async () => {
    await renderApp({ route, seed: insertMonthFixture });

    await pressButton('Unit: pcs');
    await pressControl('radio', 'kg');

    expect(screen.getByLabelText('Produced: 44.925 kg')).toBeOnTheScreen();
  });

  it('keep the chosen unit when the range changes', async () => {
    await renderApp({ route, seed: insertMonthFixture, windowSize: WINDOW_SIZES.portraitTablet });
    await pressControl('radio', 'box');

    await pressControl('radio', '30 days');

    expect(screen.getByLabelText('Produced: 478 box')).toBeOnTheScreen();
  });

  it('default to kg when kg and pcs have equally many batches', async () => {
    await openInsights(buildDayBatch('2027-01-08', 200, 16), {
      ...buildDayBatch('2027-01-07', 10, 1),
      unit: 'kg',
    });

    expect(screen.getByRole('radio', { name: 'kg' })).toBeChecked();
  });

  it('use the most-used unit in a range without the chosen unit', async () => {
    await openInsights(buildDayBatch('2027-01-08', 200, 16), {
      ...buildDayBatch('2026-12-28', 10, 1),
      unit: 'tray',
    });
    await pressControl('radio', '14 days');
    await pressControl('radio', 'tray');

    await pressControl('radio', '7 days');

    expect(screen.getByLabelText('Each day, pcs')).toBeOnTheScreen();
  });
});

describe('a period without batches', () => {
  it('shows the empty state', async () => {
    await openInsights(buildDayBatch('2027-01-01', 200, 16));

    expect(screen.getByText('No batches in this period')).toBeOnTheScreen();
  });

  it('still offers a longer range', async () => {
    await openInsights(buildDayBatch('2027-01-01', 200, 16));

    await pressControl('radio', '14 days');

    expect(screen.getByLabelText('Waste · 14 days: 8.0%')).toBeOnTheScreen();
  });

  it('leads to Add sweet when the catalog is empty', async () => {
    const { getPathname } = await renderApp({ route });

    await pressButton('Add sweet');

    expect(getPathname()).toBe('/sweet/new');
  });

  it('shows a batch as soon as it is logged', async () => {
    await openInsights();

    await pressButton('Log batch');
    await pressButton('Kaju Katli');
    await fillField('Quantity produced', '200');
    await pressButton('Save');

    expect(screen.getByLabelText('Waste · 7 days: 0.0%')).toBeOnTheScreen();
  });
});

it('moves to the new day at midnight', async () => {
  await openInsights(buildDayBatch('2027-01-02', 100, 50), buildDayBatch('2027-01-08', 200, 16));

  jest.setSystemTime(new Date('2027-01-08T23:59:30+05:30'));
  await advanceTime(60_000);
  await waitUntilIdle();

  expect(screen.getByText('3 Jan to 9 Jan')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waste · 7 days: 8.0%')).toBeOnTheScreen();
  expect(listButtonLabels('Daily waste %').at(-1)).toBe('Saturday 9 January: No pcs batches');
});

it('opens the production register from the header', async () => {
  const { getPathname } = await openInsights();

  await pressButton('Production register');

  expect(getPathname()).toBe('/report');
});
