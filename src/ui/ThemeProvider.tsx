import clamp from 'lodash/clamp';
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme } from 'react-native';

import { usePreferences } from '@/state/preferences';
import { type Colors, type ColorScheme, controlSizes, maxTextScales, palettes } from '@/theme';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** The multiplier for text and icons: large controls and the system font scale together. */
  textScale: number;
  /** The minimum size of a touch target, in dp. */
  targetSize: number;
  isMotionReduced: boolean;
}

const ThemeContext = createContext<Theme>({
  colorScheme: 'light',
  colors: palettes.light,
  ...controlSizes.normal,
  isMotionReduced: false,
});

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

export function ThemeProvider({
  fontScale,
  children,
}: {
  fontScale: number;
  children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = usePreferences(({ theme }) => (theme === 'auto' ? systemScheme : theme));
  const controlSize = usePreferences(({ largeControls }) => (largeControls ? 'large' : 'normal'));
  const { targetSize, textScale: controlScale } = controlSizes[controlSize];
  const textScale = clamp(controlScale * fontScale, 1, maxTextScales.body);
  const isMotionReduced = useIsMotionReduced();

  const theme = useMemo<Theme>(
    () => ({
      colorScheme,
      colors: palettes[colorScheme],
      textScale,
      targetSize,
      isMotionReduced,
    }),
    [colorScheme, textScale, targetSize, isMotionReduced]
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Creates a hook that returns the styles of `buildStyles`, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
