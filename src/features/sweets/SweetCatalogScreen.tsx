import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddSweetButton } from '@/components/AddSweetButton';
import { QueryResult } from '@/components/QueryResult';
import { useSweets } from '@/hooks/catalogQueries';
import { Screen } from '@/ui/Screen';
import { useLayout } from '@/ui/useLayout';

import { SweetCatalog } from './SweetCatalog';

export function SweetCatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const query = useSweets();
  const activeCount = query.data?.filter((sweet) => !sweet.archived).length ?? 0;

  return (
    <Screen
      title={t('common.tabs.sweets')}
      status={
        activeCount > 0 ? t('common.sweetCount', { count: activeCount }) : t('sweets.catalog')
      }
      actions={!isCompact && activeCount > 0 && <AddSweetButton size="small" />}
    >
      <QueryResult query={query}>{(sweets) => <SweetCatalog sweets={sweets} />}</QueryResult>
    </Screen>
  );
}
