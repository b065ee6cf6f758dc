import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/RecordLoader';
import { useIngredients, useSweets, useWasteReasons } from '@/hooks/catalogQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { DRAFTS_QUERY_KEY } from '@/hooks/useFormDraft';
import { useDecimalSeparator } from '@/hooks/useServices';
import { LoadingState } from '@/ui/LoadingState';

import { BatchForm } from './BatchForm';
import { type BatchFormSource, loadBatchForm } from './model/loadBatchForm';

export function BatchFormScreen({ source }: { source: BatchFormSource }): ReactNode {
  const { t } = useTranslation();
  const separator = useDecimalSeparator();
  const queryClient = useQueryClient();
  const catalogQueries = [useSweets(), useIngredients(), useWasteReasons()];

  // The result holds a new batch id, so `useId` keeps two open forms from sharing it.
  const query = useDatabaseQuery(
    ['batchForm', useId(), source],
    (database) => loadBatchForm(database, source, separator, new Date()),
    { isReadOnce: true }
  );

  // Loading deletes the draft of a batch that no longer exists.
  const isMissing = query.data === null;
  useEffect(() => {
    if (isMissing) {
      void queryClient.invalidateQueries({ queryKey: DRAFTS_QUERY_KEY });
    }
  }, [isMissing, queryClient]);

  if (catalogQueries.some(({ isFetched }) => !isFetched)) {
    return <LoadingState />;
  }
  return (
    <RecordLoader query={query} title={t('common.batch')}>
      {(initialForm) => <BatchForm initialForm={initialForm} />}
    </RecordLoader>
  );
}
