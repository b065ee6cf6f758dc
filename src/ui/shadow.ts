import type { ViewStyle } from 'react-native';

import { opacities, shadowOffsets } from '@/theme';

import type { Theme } from './ThemeProvider';

/** Returns a solid shadow at `offset` dp. The dark theme has no shadows. */
export function getShadowStyle({ colorScheme, colors }: Theme, offset: number): ViewStyle {
  return colorScheme === 'dark' ? {} : { boxShadow: `${offset}px ${offset}px 0 ${colors.outline}` };
}

/** Returns the style of a pressed control, which moves into its shadow. */
export function getPressedShadowStyle(theme: Theme): ViewStyle {
  const offset = shadowOffsets.control;

  return {
    ...getShadowStyle(theme, 0),
    opacity: theme.colorScheme === 'dark' ? opacities.pressed : 1,
    transform: [{ translateX: offset }, { translateY: offset }],
  };
}
