import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { buildBatchIngredient, insertTestBatch, insertTestSweet, SUGAR } from '@test/builders';
import { buildDayBatch, listButtonLabels } from '@test/insights';
import { advanceTime, fillField, pressButton, pressControl } from '@test/interactions';
import { renderApp, WINDOW_SIZES } from '@test/renderApp';

/** Mysore Pak at ₹600 a kg: one batch in the previous period, then two in kg and one in pcs. */
async function seedShop(database: Database) {
  const sweet = await insertTestSweet(database, {
    name: 'Mysore Pak',
    defaultUnit: 'kg',
    unitValue: 60_000,
  });
  await insertTestBatch(database, sweet, {
    ...buildDayBatch('2027-01-01', 10, 1),
    ingredients: [buildBatchIngredient({ amount: 3000 })],
  });
  const batch = await insertTestBatch(database, sweet, {
    ...buildDayBatch('2027-01-07', 20, 3),
    ingredients: [
      buildBatchIngredient({ amount: 6600 }),
      buildBatchIngredient({ ingredientId: SUGAR.id, amount: 5000 }),
    ],
  });
  await insertTestBatch(database, sweet, buildDayBatch('2027-01-08', 30, 0));
  await insertTestBatch(database, sweet, {
    ...buildDayBatch('2027-01-06', 200, 16),
    unit: 'pcs',
    ingredients: [buildBatchIngredient({ amount: 2500 })],
  });

  const otherSweet = await insertTestSweet(database, { name: 'Jalebi', defaultUnit: 'kg' });
  await insertTestBatch(database, otherSweet, {
    ...buildDayBatch('2027-01-07', 40, 9),
    ingredients: [buildBatchIngredient()],
  });
  return { sweet, batch };
}

const openAnalysis = () =>
  renderApp({ seed: seedShop, route: ({ sweet }) => `/sweet/${sweet.id}/analysis` });
const openInsights = () =>
  renderApp({ seed: seedShop, route: '/insights', windowSize: WINDOW_SIZES.landscapeTablet });

it("gives the totals of the sweet's most-used unit", async () => {
  await openAnalysis();

  expect(screen.getByLabelText('Waste · 7 days: 6.0%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net yield: 47 kg')).toBeOnTheScreen();
  expect(screen.getByText('Down 4.0 points')).toBeOnTheScreen();
});

it("plots only the sweet's waste", async () => {
  await openAnalysis();

  expect(listButtonLabels('Daily waste %').slice(-3)).toEqual([
    'Wednesday 6 January: No kg batches',
    'Thursday 7 January: 15.0% waste',
    'Friday 8 January: 0.0% waste',
  ]);
});

it("gives only the sweet's waste by reason", async () => {
  await openAnalysis();

  expect(screen.getByLabelText('Waste by reason')).toHaveTextContent(/Breakage100.0%3kg$/);
});

it("gives the value of the sweet's waste", async () => {
  await openAnalysis();

  expect(screen.getByText('₹1,800')).toBeOnTheScreen();
});

it('gives each ingredient per kg beside the previous period', async () => {
  await openAnalysis();

  expect(screen.getByLabelText('Ingredients per kg')).toHaveTextContent(
    /GheeBefore: 300 gUp 10.0%330gSugarNot recorded before250g$/
  );
});

it('gives each ingredient per 100 for pcs', async () => {
  await openAnalysis();

  await pressButton('Unit: kg');
  await pressControl('radio', 'pcs');

  expect(screen.getByLabelText('Ingredients per 100 pcs')).toHaveTextContent(/1.25kg$/);
});

it('lists the batches of the period in the selected unit, newest first', async () => {
  await openAnalysis();

  const rows = screen.getAllByRole('button', { name: /10:00 am/ });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Fri 8 Jan, 10:00 am, 30 kg, No waste',
    'Thu 7 Jan, 10:00 am, 20 kg, 15.0% waste',
  ]);
});

it('opens a batch from the list', async () => {
  const { seeded, getPathname } = await openAnalysis();

  await pressButton(/^Thu 7 Jan/);

  expect(getPathname()).toBe(`/batch/${seeded.batch.id}`);
});

it('opens from a top sweet with the range and unit of Insights', async () => {
  const { seeded, getPathname } = await openInsights();
  await pressControl('radio', '14 days');
  await pressControl('radio', 'pcs');

  await pressButton('Mysore Pak, 8.0% waste, 16 of 200 pcs');

  expect(getPathname()).toBe(`/sweet/${seeded.sweet.id}/analysis`);
  expect(screen.getByLabelText('Waste · 14 days: 8.0%')).toBeOnTheScreen();
});

it('leaves the range of Insights unchanged', async () => {
  await openInsights();
  await pressButton(/^Jalebi/);

  await pressControl('radio', '30 days');
  await pressButton('Close');

  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
});

it('closes and opens the Calendar from "View day"', async () => {
  const { getPathname } = await openInsights();
  await pressButton(/^Jalebi/);
  await pressButton(/^Thursday 7 January/);

  await pressButton('View day');

  expect(getPathname()).toBe('/calendar');
  expect(screen.getByLabelText(/^kg: produced 60, waste 12/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Yield/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('keeps an unsaved Sweet edit as a draft when "View day" closes it', async () => {
  await renderApp({ seed: seedShop, route: ({ sweet }) => `/sweet/${sweet.id}` });
  await fillField('Name', 'Ghee Mysore Pak');
  await pressButton(/^Yield analysis/);
  await advanceTime(1000);

  await pressButton(/^Thursday 7 January/);
  await pressButton('View day');
  await pressControl('tab', 'Today');

  expect(screen.getByText('Unfinished sweet')).toBeOnTheScreen();
});

it('shows the empty state for a sweet without batches', async () => {
  await renderApp({ seed: insertTestSweet, route: (sweet) => `/sweet/${sweet.id}/analysis` });

  expect(screen.getByText('No batches in this period')).toBeOnTheScreen();
});

it('says that an unknown sweet is no longer here', async () => {
  await renderApp({ route: '/sweet/unknown/analysis' });

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});
