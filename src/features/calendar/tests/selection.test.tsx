import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressButton, pressControl, waitUntilIdle } from '@test/interactions';
import { renderApp, setWindowSize, WINDOW_SIZES } from '@test/renderApp';

function getSelectedOption() {
  return screen.getByRole('radio', { checked: true });
}

async function passMidnight(date: string) {
  jest.setSystemTime(new Date(`${date}T23:59:30+05:30`));
  await advanceTime(60_000);
  await waitUntilIdle();
}

async function followLink(date: string) {
  act(() => router.navigate(`/calendar?date=${date}`));
  await waitUntilIdle();
}

it('selects the day of the date parameter', async () => {
  await renderApp({ route: '/calendar?date=2026-12-25' });

  expect(getSelectedOption()).toHaveAccessibleName('Friday 25 December');
});

it.each(['', '?date=2027-01-09', '?date=2026-02-30', '?date=yesterday'])(
  'selects today at "/calendar%s"',
  async (query) => {
    await renderApp({ route: `/calendar${query}` });

    expect(getSelectedOption()).toHaveAccessibleName('Friday 8 January, Today');
  }
);

it('follows the same link again after another day was selected', async () => {
  await renderApp({ route: '/calendar?date=2026-12-25' });
  await pressControl('radio', 'Tuesday 1 December');
  await pressControl('tab', 'Today');

  await followLink('2026-12-25');

  expect(getSelectedOption()).toHaveAccessibleName('Friday 25 December');
});

it('closes the month picker for a link to another day', async () => {
  await renderApp({ route: '/calendar' });
  await pressButton('January 2027, choose another month');
  await pressControl('tab', 'Today');

  await followLink('2027-01-05');

  expect(getSelectedOption()).toHaveAccessibleName('Tuesday 5 January');
});

it('keeps the selected day while another tab is open', async () => {
  await renderApp({ route: '/calendar' });
  await pressControl('radio', 'Tuesday 5 January');

  await pressControl('tab', 'Today');
  await pressControl('tab', 'Calendar');

  expect(getSelectedOption()).toHaveAccessibleName('Tuesday 5 January');
});

it('disables future days and the next month', async () => {
  await renderApp({ route: '/calendar' });

  expect(screen.getByRole('radio', { name: 'Saturday 9 January' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

it.each([
  ['Previous month', 'Monday 30 November'],
  ['Next month', 'Friday 8 January, Today'],
  ['Go to today', 'Friday 8 January, Today'],
])('moves from 31 December with "%s" to %s', async (buttonName, expectedDay) => {
  await renderApp({ route: '/calendar?date=2026-12-31' });

  await pressButton(buttonName);

  expect(getSelectedOption()).toHaveAccessibleName(expectedDay);
});

it('jumps to a month of an earlier year', async () => {
  await renderApp({ route: '/calendar' });
  await pressButton('January 2027, choose another month');

  await pressButton('Previous year');
  await pressButton('Previous year');
  await pressControl('radio', 'October 2025');

  expect(getSelectedOption()).toHaveAccessibleName('Wednesday 1 October');
});

it('disables future months and years in the month picker', async () => {
  await renderApp({ route: '/calendar' });

  await pressButton('January 2027, choose another month');

  expect(screen.getByRole('radio', { name: 'February 2027' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
});

it('keeps the month picker open through a rotation', async () => {
  await renderApp({ route: '/calendar', windowSize: WINDOW_SIZES.portraitTablet });
  await pressButton('January 2027, choose another month');

  setWindowSize(WINDOW_SIZES.landscapeTablet);
  await waitUntilIdle();

  expect(getSelectedOption()).toHaveAccessibleName('January 2027');
});

it('moves to the new month at midnight', async () => {
  await renderApp({ route: '/calendar?date=2027-01-08' });

  await passMidnight('2027-01-31');

  expect(getSelectedOption()).toHaveAccessibleName('Monday 1 February, Today');
});

it('moves to the new day while another tab is open', async () => {
  await renderApp({ route: '/calendar?date=2027-01-05' });
  await pressControl('tab', 'Today');

  await passMidnight('2027-01-08');
  await pressControl('tab', 'Calendar');

  expect(getSelectedOption()).toHaveAccessibleName('Saturday 9 January, Today');
});
