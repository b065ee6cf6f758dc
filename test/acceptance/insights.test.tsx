import { screen, within } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { insertTestBatch, insertTestSweet } from '@test/builders';
import { buildDayBatch, listButtonLabels } from '@test/insights';
import { pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

/** Date, pcs produced and pcs wasted: ten days with batches, and none on 4 January. */
const BATCHES = [
  ['2026-12-29', 100, 10],
  ['2026-12-30', 80, 23],
  ['2026-12-31', 16, 1],
  ['2027-01-01', 300, 10],
  ['2027-01-02', 200, 16],
  ['2027-01-03', 150, 0],
  ['2027-01-05', 100, 20],
  ['2027-01-05', 300, 6],
  ['2027-01-06', 120, 5],
  ['2027-01-07', 50, 50],
  ['2027-01-08', 250, 5],
] as const;

const EXPECTED_LAST_SEVEN_DAYS = [
  'Saturday 2 January: 8.0% waste',
  'Sunday 3 January: 0.0% waste',
  'Monday 4 January: No pcs batches',
  'Tuesday 5 January: 6.5% waste',
  'Wednesday 6 January: 4.2% waste',
  'Thursday 7 January: 100.0% waste',
  'Friday 8 January: 2.0% waste',
];

async function seedTenDays(database: Database) {
  const sweet = await insertTestSweet(database);
  for (const [date, produced, waste] of BATCHES) {
    await insertTestBatch(database, sweet, buildDayBatch(date, produced, waste));
  }
}

async function openSevenDays() {
  await renderApp({ seed: seedTenDays });
  await pressControl('tab', 'Insights');
  await pressControl('radio', '7 days');
}

function listPaths(chartTitle: string, testID: string): string[] {
  return within(screen.getByLabelText(chartTitle))
    .getAllByTestId(testID, { includeHiddenElements: true })
    .map((path) => path.props.d);
}

it('the bar chart shows 7 days', async () => {
  await openSevenDays();

  expect(listButtonLabels('Each day, pcs')).toEqual([
    'Saturday 2 January: produced 200 pcs, waste 16 pcs',
    'Sunday 3 January: produced 150 pcs, waste 0 pcs',
    'Monday 4 January: No pcs batches',
    'Tuesday 5 January: produced 400 pcs, waste 26 pcs',
    'Wednesday 6 January: produced 120 pcs, waste 5 pcs',
    'Thursday 7 January: produced 50 pcs, waste 50 pcs',
    'Friday 8 January: produced 250 pcs, waste 5 pcs',
  ]);
  expect(listPaths('Each day, pcs', 'produced-bar')).toHaveLength(6);
  expect(listPaths('Each day, pcs', 'waste-bar')).toHaveLength(5);
});

it('the bar chart then shows 14 days', async () => {
  await openSevenDays();

  await pressControl('radio', '14 days');

  expect(listButtonLabels('Each day, pcs')).toHaveLength(14);
  expect(listPaths('Each day, pcs', 'produced-bar')).toHaveLength(10);
});

it('the waste % line of 7 days has the expected values', async () => {
  await openSevenDays();

  expect(listButtonLabels('Daily waste %')).toEqual(EXPECTED_LAST_SEVEN_DAYS);
});

it('the waste % line of 14 days has the expected values', async () => {
  await openSevenDays();

  await pressControl('radio', '14 days');

  expect(listButtonLabels('Daily waste %')).toEqual([
    'Saturday 26 December: No pcs batches',
    'Sunday 27 December: No pcs batches',
    'Monday 28 December: No pcs batches',
    'Tuesday 29 December: 10.0% waste',
    'Wednesday 30 December: 28.8% waste',
    'Thursday 31 December: 6.3% waste',
    'Friday 1 January: 3.3% waste',
    ...EXPECTED_LAST_SEVEN_DAYS,
  ]);
});

it('the waste % line is drawn at those values, with a gap on 4 January', async () => {
  await openSevenDays();

  const [path] = listPaths('Daily waste %', 'waste-line');
  const roundedPath = path?.replace(/[\d.]+/g, (coordinate) => Number(coordinate).toFixed());

  // The columns are 40 dp wide, and the y axis runs from 0% at 147 dp to 100% at 9 dp.
  expect(roundedPath).toBe('M20,136L60,147M140,138L180,141L220,9L260,144');
});
