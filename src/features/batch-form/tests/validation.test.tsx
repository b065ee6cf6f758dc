import { screen } from '@testing-library/react-native';

import {
  addWasteRow,
  getFocusedInputLabel,
  listStoredBatches,
  openNewBatchForm,
} from '@test/batchForm';
import { fillField, pressButton, pressControl } from '@test/interactions';

it.each([
  ['1,200', 'This can be read two ways. Type 1200 or 1.2'],
  ['1/2', 'Write a fraction as a decimal, like 0.5'],
  ['12kg', 'Use digits only, like 12 or 1.5'],
  ['1.2345', 'Up to 3 decimal places'],
  ['0', 'Must be more than 0'],
])('names the cause for a quantity of "%s" kg', async (text, expected) => {
  await openNewBatchForm();
  await pressControl('radio', 'kg');

  await fillField('Quantity produced', text);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

it('shows no error for "0." while it is being typed', async () => {
  await openNewBatchForm();

  await fillField('Quantity produced', '0.');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('saves 0.3 kg with waste of 0.1 and 0.2', async () => {
  await openNewBatchForm();
  await pressControl('radio', 'kg');
  await fillField('Quantity produced', '0.3');
  await addWasteRow('Breakage', '0.1');
  await addWasteRow('Trimmings', '0.2');

  await pressButton('Save');

  expect(
    screen.getByLabelText('kg: produced 0.3, waste 0.3, net yield 0, 100.0% waste')
  ).toBeOnTheScreen();
});

it('validates the waste rows again when the unit changes', async () => {
  await openNewBatchForm();
  await pressControl('radio', 'kg');
  await fillField('Quantity produced', '10');
  await addWasteRow('Breakage', '0.5');

  await pressControl('radio', 'tray');

  expect(screen.getByLabelText('Breakage waste')).toHaveDisplayValue('0.5');
  expect(screen.getByRole('alert')).toHaveTextContent('Whole numbers only');
});

it('saves after the quantity is raised above the waste', async () => {
  const { connection } = await openNewBatchForm();
  await fillField('Quantity produced', '50');
  await addWasteRow('Breakage', '60');
  await pressButton('Save');

  await fillField('Quantity produced', '500');
  await pressButton('Save');

  expect(await listStoredBatches(connection)).toMatchObject([{ quantityProduced: 500_000 }]);
});

it.each(['Add Breakage', 'Add Ghee'])(
  'blocks Save while the row of "%s" has no amount',
  async (chipLabel) => {
    const { connection } = await openNewBatchForm();
    await fillField('Quantity produced', '200');
    await pressButton(chipLabel);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount');
    expect(await listStoredBatches(connection)).toEqual([]);
  }
);

it('focuses the first invalid field on Save', async () => {
  await openNewBatchForm();
  await fillField('Quantity produced', '200');
  await addWasteRow('Breakage', '10');
  await pressButton('Add Trimmings');
  await pressButton('Add Ghee');

  await pressButton('Save');

  expect(getFocusedInputLabel()).toBe('Trimmings waste');
});

it('rejects notes of more than 500 characters', async () => {
  await openNewBatchForm();

  await fillField('Notes', 'x'.repeat(501));

  expect(screen.getByRole('alert')).toHaveTextContent('Up to 500 characters');
});
