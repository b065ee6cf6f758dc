import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/RecordLoader';
import { useIngredients, useSweets, useWasteReasons } from '@/hooks/catalogQueries';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { useInitialForm } from '@/hooks/useInitialForm';
import { LoadingState } from '@/ui/LoadingState';

import { BatchForm } from './BatchForm';
import { type BatchFormSource, loadBatchForm } from './model/loadBatchForm';

export function BatchFormScreen({ source }: { source: BatchFormSource }): ReactNode {
  const { t } = useTranslation();
  const separator = useDecimalSeparator();
  const catalogQueries = [useSweets(), useIngredients(), useWasteReasons()];
  const query = useInitialForm(source, (database) =>
    loadBatchForm(database, source, separator, new Date())
  );

  if (catalogQueries.some(({ isFetched }) => !isFetched)) {
    return <LoadingState />;
  }
  return (
    <RecordLoader query={query} title={t('common.batch')}>
      {(initialForm) => <BatchForm initialForm={initialForm} />}
    </RecordLoader>
  );
}
