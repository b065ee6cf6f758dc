import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { usePreferences } from '@/state/preferences';
import { ThemeProvider } from '@/ui/ThemeProvider';

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Passes the system font scale to the theme, and the chosen theme to the system's dialogs. */
export function DeviceThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { display } = useServices();
  const theme = usePreferences((preferences) => preferences.theme);
  const fontScale = useSyncExternalStore(subscribeToDimensions, display.getFontScale);

  useEffect(() => {
    display.setSystemTheme(theme);
  }, [display, theme]);

  return <ThemeProvider fontScale={fontScale}>{children}</ThemeProvider>;
}
