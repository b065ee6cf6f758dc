import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '@/db/database';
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
  const [retryCount, setRetryCount] = useState(0);
  const [openResult, setOpenResult] = useState<PromiseSettledResult<Database>>();
  const isReady = areFontsReady && openResult !== undefined;

  useEffect(() => {
    const pendingResults = Promise.allSettled([initializeStorage(services)]);
    void pendingResults.then(([result]) => setOpenResult(result));

    return () => {
      void pendingResults.then(async ([result]) => {
        if (result.status === 'fulfilled') {
          await result.value.close();
        }
      });
    };
  }, [services, retryCount]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (openResult.status === 'rejected') {
    const cause = openResult.reason instanceof NewerSchemaError ? 'newerDatabase' : 'openFailed';
    return (
      <MessageScreen
        title={t(`shell.${cause}.title`)}
        message={t(`shell.${cause}.message`)}
        actionLabel={t('common.retry')}
        onAction={() => setRetryCount(retryCount + 1)}
      />
    );
  }
  return <DatabaseContext value={openResult.value}>{children}</DatabaseContext>;
}
