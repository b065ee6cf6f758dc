import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme } from 'react-native';

import { usePreferences } from '@/state/preferences';
import { type Colors, type ColorScheme, controlSizes, palettes } from '@/theme';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** The large-controls multiplier for text and icons. */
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

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = usePreferences(({ theme }) => (theme === 'auto' ? systemScheme : theme));
  const controlSize = usePreferences(({ largeControls }) => (largeControls ? 'large' : 'normal'));
  const isMotionReduced = useIsMotionReduced();

  const theme = useMemo<Theme>(
    () => ({
      colorScheme,
      colors: palettes[colorScheme],
      ...controlSizes[controlSize],
      isMotionReduced,
    }),
    [colorScheme, controlSize, isMotionReduced]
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
