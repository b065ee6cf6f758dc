import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getQuantityField } from '@test/batchForm';
import { insertFullBatch } from '@test/builders';
import { fillField, pressAndroidBack, pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const openEditForm = () =>
  renderApp({ seed: insertFullBatch, route: ({ id }) => `/batch/${id}/edit` });

const CLOSE_ACTIONS = {
  button: () => pressButton('Close'),
  gesture: () =>
    act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 200 }])),
  ...(Platform.OS === 'android' && { 'Android Back': pressAndroidBack }),
};

it.each(Object.entries(CLOSE_ACTIONS))(
  'asks before a changed form closes by %s',
  async (_name, requestClose) => {
    await openEditForm();
    await fillField('Quantity produced', '250');

    await requestClose();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  }
);

it('closes an unchanged form without asking', async () => {
  const { getPathname } = await openEditForm();

  await pressButton('Close');

  expect(getPathname()).toBe('/');
});

it('keeps the values after "Keep editing"', async () => {
  await openEditForm();
  await fillField('Quantity produced', '250');
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(getQuantityField()).toHaveDisplayValue('250');
});

it('closes a new form when its first sweet picker is closed', async () => {
  const { getPathname } = await renderApp({ route: '/batch/new' });

  await pressButton('Close');

  expect(getPathname()).toBe('/');
});
