import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import { TRANSLATIONS } from '@/i18n/translations';

import { DeviceThemeProvider } from './DeviceThemeProvider';
import { MessageScreen } from './MessageScreen';

/** Replaces the root layout, and so its providers, after an uncaught render error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { common, shell } = TRANSLATIONS[useLanguage()];

  return (
    <DeviceThemeProvider>
      <MessageScreen
        title={shell.crash.title}
        message={shell.crash.message}
        actionLabel={common.retry}
        onAction={retry}
      />
    </DeviceThemeProvider>
  );
}
