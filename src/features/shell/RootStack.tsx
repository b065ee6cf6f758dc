import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';

import { durationsMs } from '@/theme';
import { useTheme } from '@/ui/ThemeProvider';

/** Every route except the tabs is a sheet over the route that opened it. */
const SHEET_OPTIONS = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: durationsMs.normal,
  gestureEnabled: false,
} as const;

export function RootStack(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isDark = colorScheme === 'dark';
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors]
  );

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="(tabs)" options={{ presentation: 'card' }} />
      </Stack>
    </NavigationThemeProvider>
  );
}
