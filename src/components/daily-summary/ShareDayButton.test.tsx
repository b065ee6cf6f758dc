import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { insertTestSweet } from '@test/builders';
import { advanceTime, pressButton, pressButtonTwice, pressControl } from '@test/interactions';
import { insertMonthFixture } from '@test/monthFixture';
import { renderApp } from '@test/renderApp';
import { insertSweetWithBatch } from '@test/reports';

it('shares today from the Dashboard', async () => {
  const { services } = await renderApp({ seed: insertSweetWithBatch });

  await pressButton('Share day');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Friday 8 January 2027 · 1 batch\n/)
  );
});

it('shares the selected day from the Calendar', async () => {
  const { services } = await renderApp({ seed: insertMonthFixture, route: '/calendar' });
  await pressControl('radio', /^Thursday 7 January/);

  await pressButton('Share day');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Thursday 7 January 2027 · 3 batches\n/)
  );
});

it('is not offered for a day without batches', async () => {
  await renderApp({ seed: insertTestSweet });

  expect(screen.getByText('No batches today')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share day' })).not.toBeOnTheScreen();
});

it('opens one share sheet for a double press', async () => {
  const { services } = await renderApp({ seed: insertSweetWithBatch });

  await pressButtonTwice('Share day');

  expect(services.sharing.shareText).toHaveBeenCalledTimes(1);
});

it('shares again after a share that never settles', async () => {
  const { services } = await renderApp({ seed: insertSweetWithBatch });
  services.sharing.shareText.mockReturnValueOnce(new Promise(noop));
  await pressButton('Share day');
  await advanceTime(2000);

  await pressButton('Share day');

  expect(services.sharing.shareText).toHaveBeenCalledTimes(2);
});

it('reports a share sheet that fails to open', async () => {
  const { services } = await renderApp({ seed: insertSweetWithBatch });
  services.sharing.shareText.mockRejectedValue(new Error('No activity'));

  await pressButton('Share day');

  expect(screen.getByRole('alert')).toHaveTextContent('Could not share this day. Try again.');
});
