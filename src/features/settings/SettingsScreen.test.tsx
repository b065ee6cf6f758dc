import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useColorScheme } from 'react-native';

import { setArchived } from '@/db/catalog';
import { savePreferences } from '@/db/preferences';
import { GHEE, NOW } from '@test/builders';
import { createTestServices } from '@test/fakes/testServices';
import { pressButton, pressControl } from '@test/interactions';
import { renderApp, restartApp } from '@test/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
}));

const LIGHT_THEME_TEXT = { color: '#2B1220' };
const DARK_THEME_TEXT = { color: '#FAEEE3' };

function getHeading(name = 'Settings') {
  return screen.getByRole('heading', { name });
}

it('leaves archived records out of the count of a list', async () => {
  await renderApp({
    route: '/settings',
    seed: (database) =>
      setArchived(database, { table: 'ingredient', id: GHEE.id, archived: true }, NOW),
  });

  expect(screen.getByRole('button', { name: 'Ingredients: 5' })).toBeOnTheScreen();
});

it('keeps a switch unchanged and reports the error if the write fails', async () => {
  const { connection } = await renderApp({ route: '/settings' });
  await connection.execute('PRAGMA query_only = ON');

  await pressControl('switch', 'Large controls');

  expect(screen.getByText('Could not save — storage may be full')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Large controls' })).not.toBeChecked();
});

it.each([
  ['radio', 'Dark', true],
  ['switch', 'Large controls', true],
  ['switch', 'Vibration', false],
] as const)('keeps the changed %s "%s" after a restart', async (role, name, checked) => {
  const { services } = await renderApp({ route: '/settings' });
  await pressControl(role, name);

  await restartApp(services);
  await pressButton('Settings');

  expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
});

describe('theme', () => {
  afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

  it.each([
    ['Dark', 'light', DARK_THEME_TEXT],
    ['Light', 'dark', LIGHT_THEME_TEXT],
    ['Auto', 'light', LIGHT_THEME_TEXT],
    ['Auto', 'dark', DARK_THEME_TEXT],
  ] as const)('%s on a %s device draws text in %j', async (theme, deviceScheme, expectedStyle) => {
    jest.mocked(useColorScheme).mockReturnValue(deviceScheme);
    await renderApp({ route: '/settings' });

    await pressControl('radio', theme);

    expect(getHeading()).toHaveStyle(expectedStyle);
  });
});

describe('large controls', () => {
  beforeEach(async () => {
    await renderApp({ route: '/settings' });
    await pressControl('switch', 'Large controls');
  });

  it('scale a title from 26 to 32.5', () => {
    expect(getHeading()).toHaveStyle({ fontSize: 32.5 });
  });

  it('make touch targets 60 dp', () => {
    expect(screen.getByRole('button', { name: 'Close' })).toHaveStyle({
      minWidth: 60,
      minHeight: 60,
    });
  });
});

describe('haptics', () => {
  it('play on a press by default', async () => {
    await renderApp({ route: '/settings' });
    jest.clearAllMocks();

    await pressButton('Close');

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('play on no press, selection or toast when turned off', async () => {
    await renderApp({ route: '/settings' });
    await pressControl('switch', 'Vibration');
    jest.clearAllMocks();

    await pressButton('Currency: ₹');
    await pressControl('radio', '$');
    await pressButton('Save');

    expect(Haptics.impactAsync).not.toHaveBeenCalled();
    expect(Haptics.selectionAsync).not.toHaveBeenCalled();
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });
});

describe('language', () => {
  it.each([
    ['hi-IN', 'सेटिंग'],
    ['gu-IN', 'Settings'],
  ])('follows a %s device until one is chosen', async (languageTag, expectedTitle) => {
    await renderApp({ route: '/settings', services: createTestServices({ languageTag }) });

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('changes at once', async () => {
    await renderApp({ route: '/settings' });

    await pressButton('Language: English');
    await pressControl('radio', 'हिन्दी');

    expect(screen.getByRole('button', { name: 'भाषा: हिन्दी' })).toBeOnTheScreen();
  });

  it('stays as chosen after a restart', async () => {
    const { services } = await renderApp({ route: '/settings/language' });
    await pressControl('radio', 'हिन्दी');

    await restartApp(services);

    expect(getHeading('आज')).toBeOnTheScreen();
  });

  it('follows the device again after "Same as device"', async () => {
    const { services } = await renderApp({
      route: '/settings/language',
      seed: (database) => savePreferences(database, { language: 'en' }),
    });
    await pressControl('radio', 'Same as device');

    await restartApp({ ...services, locale: { ...services.locale, languageTag: 'hi-IN' } });

    expect(getHeading('आज')).toBeOnTheScreen();
  });
});
