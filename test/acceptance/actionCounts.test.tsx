import { screen } from '@testing-library/react-native';

import { getFocusedInputLabel, listStoredBatches } from '@test/batchForm';
import { insertFullBatch, insertTestSweet } from '@test/builders';
import { fillField, pressButton } from '@test/interactions';
import { renderApp, WINDOW_SIZES } from '@test/renderApp';

type Step = string | RegExp | { field: string; text: string };

/** Performs `steps` and counts each tap and filled field. An unfocused field costs a tap too. */
async function countActions(steps: Step[]) {
  let actionCount = 0;
  for (const step of steps) {
    if (typeof step === 'string' || step instanceof RegExp) {
      actionCount += 1;
      await pressButton(step);
    } else {
      actionCount += getFocusedInputLabel() === step.field ? 1 : 2;
      await fillField(step.field, step.text);
    }
  }
  return actionCount;
}

const TILE = /^Make again: Kaju Katli/;
const NEW_QUANTITY = { field: 'Quantity produced', text: '400' };
const TWO_REASONS = [
  'Add Breakage',
  { field: 'Breakage waste', text: '10' },
  'Add Trimmings',
  { field: 'Trimmings waste', text: '6' },
];

it.each([
  {
    task: 'with its ingredients',
    steps: [],
    expected: { actionCount: 2, quantity: 200_000, wasteRowCount: 0, sugar: 4000 },
  },
  {
    task: 'with two waste reasons',
    steps: TWO_REASONS,
    expected: { actionCount: 6, quantity: 200_000, wasteRowCount: 2, sugar: 4000 },
  },
  {
    task: 'with another quantity',
    steps: [NEW_QUANTITY, ...TWO_REASONS],
    expected: { actionCount: 7, quantity: 400_000, wasteRowCount: 2, sugar: 4000 },
  },
  {
    task: 'with scaled ingredients',
    steps: [NEW_QUANTITY, 'Scale ingredients', ...TWO_REASONS],
    expected: { actionCount: 8, quantity: 400_000, wasteRowCount: 2, sugar: 8000 },
  },
])('repeats a batch $task in $expected.actionCount actions', async ({ steps, expected }) => {
  const { connection } = await renderApp({ seed: insertFullBatch });

  const actionCount = await countActions([TILE, ...steps, 'Save']);

  const [, batch] = await listStoredBatches(connection);
  expect({
    actionCount,
    quantity: batch?.quantityProduced,
    wasteRowCount: batch?.waste.length,
    sugar: batch?.ingredients[1]?.amount,
  }).toEqual(expected);
});

it('logs a first batch with two waste rows and one ingredient in 10 actions', async () => {
  await renderApp({ seed: insertTestSweet });

  const actionCount = await countActions([
    'Log batch',
    'Kaju Katli',
    { field: 'Quantity produced', text: '200' },
    ...TWO_REASONS,
    'Add Ghee',
    { field: 'Ghee amount', text: '1.5' },
    'Save',
  ]);

  expect(actionCount).toBe(10);
  expect(screen.getByText('8.0% waste')).toBeOnTheScreen();
});

it.each([
  ['landscapeTablet', 4, [/^Add waste to Kaju Katli/]],
  ['phone', 5, [/^Kaju Katli, 2:40 pm/, 'Add waste']],
] as const)(
  "adds waste to one of today's batches on a %s in %i actions",
  async (sizeName, expected, openingSteps) => {
    await renderApp({ seed: insertFullBatch, windowSize: WINDOW_SIZES[sizeName] });

    const actionCount = await countActions([
      ...openingSteps,
      'Add Trimmings',
      { field: 'Trimmings waste', text: '6' },
      'Save',
    ]);

    expect(actionCount).toBe(expected);
    expect(screen.getByLabelText(/net yield:? 184/i)).toBeOnTheScreen();
  }
);
