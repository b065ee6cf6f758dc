import { Appearance } from 'react-native';

import { displayService } from './displayService';

it.each([
  ['dark', 'dark'],
  ['auto', 'unspecified'],
] as const)('applies the %s theme as the color scheme "%s"', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  displayService.setSystemTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
