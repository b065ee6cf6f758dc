import { screen } from '@testing-library/react-native';

import { getQuantityField, listStoredBatches } from '@test/batchForm';
import { insertFullBatch } from '@test/builders';
import { advanceTime, fillField, pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openDuplicateForm() {
  const app = await renderApp({ seed: insertFullBatch });
  await pressButton('Make again: Kaju Katli, 200 pcs');
  return app;
}

it('copies the quantity and ingredients, but not the waste, notes or time', async () => {
  const { connection } = await openDuplicateForm();

  await pressButton('Save');

  expect((await listStoredBatches(connection))[1]).toMatchObject({
    producedAt: '2027-01-08T15:00:00+05:30',
    quantityProduced: 200_000,
    ingredients: [
      { amount: 1005 },
      { amount: 4000 },
      { amount: 2500 },
      { amount: 30_000, unit: 'g' },
    ],
    waste: [],
    notes: '',
  });
});

it('marks the ingredients that Batch detail copies', async () => {
  await renderApp({ seed: insertFullBatch, route: ({ id }) => `/batch/${id}` });

  await pressButton('Make again');

  expect(screen.getByText('From last batch')).toBeOnTheScreen();
});

it('marks the copied quantity of a batch without ingredients', async () => {
  await renderApp({ seed: (database) => insertFullBatch(database, { ingredients: [] }) });

  await pressButton('Make again: Kaju Katli, 200 pcs');

  expect(screen.getByText('From last batch')).toBeOnTheScreen();
});

it('does not copy an archived ingredient', async () => {
  const { connection } = await renderApp({ seed: insertFullBatch });
  await connection.run(`UPDATE ingredient SET archived = 1 WHERE name = 'Ghee'`);

  await pressButton('Make again: Kaju Katli, 200 pcs');

  expect(screen.getByLabelText('Sugar amount')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ghee amount')).not.toBeOnTheScreen();
});

it('keeps the copied amounts when the quantity changes', async () => {
  await openDuplicateForm();

  await fillField('Quantity produced', '300');

  expect(screen.getByLabelText('Sugar amount')).toHaveDisplayValue('4');
});

it('scales the copied amounts on request', async () => {
  await openDuplicateForm();
  await fillField('Quantity produced', '300');

  await pressButton('Scale ingredients');

  expect(screen.getByLabelText('Sugar amount')).toHaveDisplayValue('6');
  expect(screen.queryByRole('button', { name: 'Scale ingredients' })).not.toBeOnTheScreen();
});

it('offers the last ingredients in a plain form without prefilling the quantity', async () => {
  await renderApp({ seed: insertFullBatch, route: '/batch/new' });
  await pressButton('Kaju Katli');

  await pressButton('Same as last batch');

  expect(screen.getByLabelText('Ghee amount')).toHaveDisplayValue('1.005');
  expect(getQuantityField()).toHaveDisplayValue('');
});

it('shows the median beside a quantity ten times above it', async () => {
  await openDuplicateForm();

  await fillField('Quantity produced', '2000');
  await advanceTime(1000);

  expect(screen.getByText('Usually about 200 pcs')).toBeOnTheScreen();
});

it('saves a quantity ten times above the median', async () => {
  const { connection } = await openDuplicateForm();

  await fillField('Quantity produced', '2000');
  await pressButton('Save');

  expect((await listStoredBatches(connection))[1]?.quantityProduced).toBe(2_000_000);
});
