import { screen } from '@testing-library/react-native';

import { openNewBatchForm } from '@test/batchForm';
import { countRows } from '@test/database';
import { fillField, pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

it('a first launch shows the empty Dashboard with a prompt to add a sweet', async () => {
  await renderApp();

  expect(screen.getByText('No batches today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add sweet' })).toBeOnTheScreen();
});

it('200 pcs with waste of 10 and 6 show as 200, 16, 184 and 8.0%', async () => {
  await openNewBatchForm();

  await fillField('Quantity produced', '200');
  await pressButton('Add Breakage');
  await fillField('Breakage waste', '10');
  await pressButton('Add Trimmings');
  await fillField('Trimmings waste', '6');
  await pressButton('Add Ghee');
  await fillField('Ghee amount', '1.5');
  await pressButton('Save');

  expect(screen.getByText('Batch saved')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('pcs: produced 200, waste 16, net yield 184, 8.0% waste')
  ).toHaveTextContent('pcs200161848.0%');
});

it('waste of 60 from 50 produced blocks Save with an error on waste', async () => {
  const { connection } = await openNewBatchForm();

  await fillField('Quantity produced', '50');
  await pressButton('Add Breakage');
  await fillField('Breakage waste', '60');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Waste is more than the 50 pcs produced.');
  expect(await countRows(connection, 'batch')).toBe(0);
});

it('12.5 pcs is an error', async () => {
  await openNewBatchForm();

  await fillField('Quantity produced', '12.5');

  expect(screen.getByRole('alert')).toHaveTextContent('Whole numbers only');
  expect(screen.getByLabelText('Quantity produced')).toHaveDisplayValue('12.5');
});
