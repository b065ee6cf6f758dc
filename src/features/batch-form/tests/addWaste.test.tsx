import { screen } from '@testing-library/react-native';

import type { BatchInput } from '@/db/batchMutations';
import { addWasteRow, listStoredBatches } from '@test/batchForm';
import { buildWasteEntry, insertFullBatch } from '@test/builders';
import { fillField, pressButton, pressButtonTwice } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const openAddWaste = (overrides?: Partial<BatchInput>) =>
  renderApp({
    seed: (database) => insertFullBatch(database, overrides),
    route: ({ id }) => `/batch/${id}/waste`,
  });

it('shows what is left of the batch', async () => {
  await openAddWaste();

  expect(screen.getByText('190 pcs left of 200 pcs')).toBeOnTheScreen();
});

it('includes the stored waste in the live figures', async () => {
  await openAddWaste();

  await addWasteRow('Trimmings', '6');

  expect(screen.getByLabelText('Waste: 8.0%')).toBeOnTheScreen();
});

it("keeps the batch's day", async () => {
  const producedAt = '2027-01-05T09:00:00+05:30';
  const { connection } = await openAddWaste({ producedAt });
  await addWasteRow('Trimmings', '6');

  await pressButton('Save');

  expect(await listStoredBatches(connection)).toMatchObject([{ producedAt, waste: { length: 2 } }]);
});

it('appends the waste once when Save is pressed twice', async () => {
  const { connection } = await openAddWaste();
  await addWasteRow('Trimmings', '6');

  await pressButtonTwice('Save');

  expect(await listStoredBatches(connection)).toMatchObject([
    { waste: [{ quantity: 10_000 }, { quantity: 6000 }] },
  ]);
});

it('blocks waste above what is left', async () => {
  await openAddWaste();
  await addWasteRow('Trimmings', '191');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Waste is more than the 190 pcs left.');
});

it('saves waste under a reason created inline', async () => {
  await openAddWaste();
  await pressButton('Add reason');
  await fillField('Search or type a new name', 'Unsold');
  await pressButton('Create “Unsold”');

  await fillField('Unsold waste', '30');
  await pressButton('Save');

  expect(
    screen.getByLabelText('pcs: produced 200, waste 40, net yield 160, 20.0% waste')
  ).toBeOnTheScreen();
});

it('explains that a fully wasted batch has nothing left', async () => {
  await openAddWaste({ waste: [buildWasteEntry({ quantity: 200_000 })] });

  expect(screen.getByText('Nothing left in this batch')).toBeOnTheScreen();
});
