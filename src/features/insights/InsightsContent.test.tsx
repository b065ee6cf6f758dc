import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { savePreferences } from '@/db/preferences';
import {
  buildBatchIngredient,
  buildWasteEntry,
  insertTestBatch,
  insertTestSweet,
  TRIMMINGS,
} from '@test/builders';
import { buildDayBatch, listButtonLabels } from '@test/insights';
import { pressButton } from '@test/interactions';
import { insertMonthFixture } from '@test/monthFixture';
import { renderApp } from '@test/renderApp';

const route = '/insights';
const TODAY = '2027-01-08';

/** Kaju Katli at ₹12 and Peda without a value, in pcs; Jalebi at ₹400, in kg; a target of 8%. */
async function seedShop(database: Database) {
  const kajuKatli = await insertTestSweet(database, { unitValue: 1200 });
  const peda = await insertTestSweet(database, { name: 'Peda' });
  const jalebi = await insertTestSweet(database, {
    name: 'Jalebi',
    defaultUnit: 'kg',
    unitValue: 40_000,
  });

  await insertTestBatch(database, kajuKatli, {
    waste: [buildWasteEntry(), buildWasteEntry({ reasonId: TRIMMINGS.id, quantity: 6000 })],
    ingredients: [buildBatchIngredient({ amount: 500_000, unit: 'g' })],
  });
  await insertTestBatch(database, kajuKatli, { ...buildDayBatch(TODAY, 5, 1), unit: 'tray' });
  await insertTestBatch(database, peda, buildDayBatch(TODAY, 40, 4));
  await insertTestBatch(database, jalebi, {
    ...buildDayBatch(TODAY, 10, 2),
    ingredients: [buildBatchIngredient({ amount: 1500, unit: 'kg' })],
  });
  await savePreferences(database, { wasteTarget: 80 });
}

it('gives the quantity and share of each reason in the selected unit', async () => {
  await renderApp({ route, seed: seedShop });

  expect(screen.getByLabelText('Waste by reason')).toHaveTextContent(
    /Breakage70.0%14pcsTrimmings30.0%6pcs$/
  );
});

it('says so when nothing was wasted', async () => {
  await renderApp({
    route,
    seed: async (database) => insertTestBatch(database, await insertTestSweet(database)),
  });

  expect(screen.getByLabelText('Waste by reason')).toHaveTextContent(
    /No waste recorded in this period/
  );
});

it('ranks the sweets of the selected unit by waste %, marking those above the target', async () => {
  await renderApp({ route, seed: seedShop });

  expect(listButtonLabels('Top sweets by waste %')).toEqual([
    'Peda, 10.0% waste, Above target, 4 of 40 pcs',
    'Kaju Katli, 8.0% waste, 16 of 200 pcs',
  ]);
});

it('totals an ingredient over batches of every unit, and says so', async () => {
  await renderApp({ route, seed: seedShop });

  expect(screen.getByLabelText('Ingredients used')).toHaveTextContent(
    /All batches, any unitGhee2kg$/
  );
});

describe('a long list', () => {
  it('starts with its first five rows', async () => {
    await renderApp({ route, seed: insertMonthFixture });

    expect(screen.getByLabelText('Ingredients used')).toHaveTextContent(
      /Sugar64.925kgMawa33.5kgGhee25.9kgMaida20.825kgBesan15.7kgShow all 10$/
    );
  });

  it('can be expanded', async () => {
    await renderApp({ route, seed: insertMonthFixture });

    await pressButton('Show all 10: Ingredients used');

    expect(screen.getByLabelText('Ingredients used')).toHaveTextContent(
      /Cashew6.875kgSpices126.25gSaffron9gMilk25lSilver leaf100pcsShow fewer$/
    );
  });
});

describe('the value of the waste', () => {
  it('sums every unit and counts the batches without a value', async () => {
    await renderApp({ route, seed: seedShop });

    expect(screen.getByLabelText('Waste in money')).toHaveTextContent(
      /Waste was worth2 batches have no value₹992/
    );
  });

  it('ranks the sweets that have a value', async () => {
    await renderApp({ route, seed: seedShop });

    expect(listButtonLabels('Waste in money')).toEqual([
      'Jalebi, ₹800',
      'Kaju Katli, ₹192, 1 batch has no value',
    ]);
  });

  it('is absent when no batch has a value', async () => {
    await renderApp({ route, seed: insertMonthFixture });

    expect(screen.getByLabelText('Waste: 121 pcs')).toBeOnTheScreen();
    expect(screen.queryByText(/₹|money|worth|value/i)).not.toBeOnTheScreen();
  });
});

describe('the target', () => {
  const queryTargetLines = () =>
    screen.queryAllByTestId('target-line', { includeHiddenElements: true });

  it('is a labeled line on the waste chart', async () => {
    await renderApp({ route, seed: seedShop });

    // The y axis runs from 0% at 147 dp to 10% at 9 dp. The first line is the legend's.
    expect(Number(queryTargetLines()[1]?.props.y1)).toBeCloseTo(36.6);
    expect(screen.getByText('Target 8.0%')).toBeOnTheScreen();
  });

  it('is absent when the shop has set none', async () => {
    await renderApp({ route, seed: insertMonthFixture });

    expect(screen.getByLabelText('Daily waste %')).toBeOnTheScreen();
    expect(queryTargetLines()).toEqual([]);
    expect(screen.queryByText(/target/i)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText(/target/i)).not.toBeOnTheScreen();
  });

  it('is named in the label of a day above it', async () => {
    await renderApp({ route, seed: seedShop });

    expect(listButtonLabels('Daily waste %').at(-1)).toBe(
      'Friday 8 January: 8.3% waste, Above target'
    );
  });
});
