import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <MessageScreen
      title={t('shell.notFound.title')}
      message={t('shell.notFound.message')}
      actionLabel={t('shell.notFound.action')}
      onAction={() => router.dismissTo('/')}
    />
  );
}
