import { Appearance, PixelRatio } from 'react-native';

import type { DisplayService } from './types';

export const displayService: DisplayService = {
  getFontScale: () => PixelRatio.getFontScale(),
  setSystemTheme: (theme) => Appearance.setColorScheme(theme === 'auto' ? 'unspecified' : theme),
};
