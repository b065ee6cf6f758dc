import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { addWasteRow, getQuantityField, openNewBatchForm } from '@test/batchForm';
import { insertFullBatch } from '@test/builders';
import { fillField, pressButton } from '@test/interactions';
import { renderApp, setWindowSize, WINDOW_SIZES } from '@test/renderApp';

async function typeOnKeypad(fieldLabel: string, keyLabels: string[]) {
  fireEvent(screen.getByLabelText(fieldLabel), 'focus');
  for (const label of keyLabels) {
    await pressButton(label);
  }
}

describe.each(['landscapeTablet', 'portraitTablet'] as const)('%s', (sizeName) => {
  beforeEach(() =>
    renderApp({
      seed: insertFullBatch,
      route: ({ id }) => `/batch/${id}/duplicate`,
      windowSize: WINDOW_SIZES[sizeName],
    })
  );

  it('replaces the copied quantity with the typed digits', async () => {
    await typeOnKeypad('Quantity produced', ['3', '5', '0']);

    expect(getQuantityField()).toHaveDisplayValue('350');
  });

  it('edits the focused amount with the decimal and delete keys', async () => {
    await typeOnKeypad('Sugar amount', ['2', 'Decimal point', '7', 'Delete last digit', '5']);

    expect(screen.getByLabelText('Sugar amount')).toHaveDisplayValue('2.5');
  });

  it('keeps editing the same amount after an earlier row is removed', async () => {
    await typeOnKeypad('Sugar amount', ['2']);

    await pressButton('Remove Ghee');
    await pressButton('5');

    expect(screen.getByLabelText('Sugar amount')).toHaveDisplayValue('25');
  });

  it('appends after a tap has removed the selection', async () => {
    fireEvent(getQuantityField(), 'focus');
    fireEvent(getQuantityField(), 'pressIn');

    await pressButton('5');

    expect(getQuantityField()).toHaveDisplayValue('2005');
  });

  it('keeps the system keyboard closed', () => {
    expect(getQuantityField()).toHaveProp('showSoftInputOnFocus', false);
  });
});

it("uses the system's numeric keyboard on a phone", async () => {
  await openNewBatchForm();

  expect(getQuantityField().props).toMatchObject({
    showSoftInputOnFocus: true,
    keyboardType: 'decimal-pad',
  });
  expect(screen.queryByLabelText('Keypad')).not.toBeOnTheScreen();
});

describe('with a keyboard reported as visible', () => {
  const mockKeyboard = (isVisible: boolean, height: number) =>
    jest
      .mocked(useKeyboardState)
      .mockImplementation((selectState) =>
        selectState!({ ...KeyboardController.state(), isVisible, height })
      );

  afterEach(() => mockKeyboard(false, 0));

  it('keeps the keypad if the keyboard is only a shortcuts bar', async () => {
    mockKeyboard(true, 55);

    await openNewBatchForm(WINDOW_SIZES.landscapeTablet);

    expect(screen.getByLabelText('Keypad')).toBeOnTheScreen();
  });

  it('hides the keypad but not Save above a full keyboard', async () => {
    mockKeyboard(true, 400);

    await openNewBatchForm(WINDOW_SIZES.landscapeTablet);

    expect(screen.queryByLabelText('Keypad')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

it('keeps the values across a rotation', async () => {
  await openNewBatchForm(WINDOW_SIZES.landscapeTablet);
  await fillField('Quantity produced', '200');
  await addWasteRow('Breakage', '10');

  setWindowSize(WINDOW_SIZES.portraitTablet);

  expect(getQuantityField()).toHaveDisplayValue('200');
  expect(screen.getByLabelText('Breakage waste')).toHaveDisplayValue('10');
});
