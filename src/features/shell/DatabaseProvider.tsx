import { useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { NewerSchemaError } from '@/db/errors';
import { DatabaseContext } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import { useAppFonts } from '@/ui/useAppFonts';

import { initializeStorage } from './initializeStorage';
import { MessageScreen } from './MessageScreen';

/** Keeps the splash screen until the database is open, or explains why it cannot be opened. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const areFontsReady = useAppFonts();
  const {
    data: database,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['database'],
    queryFn: () => initializeStorage(services),
    staleTime: 'static',
  });
  const isReady = areFontsReady && !isPending;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  useEffect(() => {
    return () => void database?.close();
  }, [database]);

  if (!isReady) {
    return null;
  }
  if (!database) {
    const cause = error instanceof NewerSchemaError ? 'newerDatabase' : 'openFailed';
    return (
      <MessageScreen
        title={t(`shell.${cause}.title`)}
        message={t(`shell.${cause}.message`)}
        actionLabel={t('common.retry')}
        onAction={() => refetch()}
      />
    );
  }
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}
