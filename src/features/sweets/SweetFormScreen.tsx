import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/RecordLoader';
import { useSweets } from '@/hooks/catalogQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { useInitialForm } from '@/hooks/useInitialForm';
import { LoadingState } from '@/ui/LoadingState';

import { loadSweetForm, type SweetFormSource } from './model/loadSweetForm';
import { loadSweetUsage, type SweetUsage } from './model/sweetUsage';
import { SweetForm } from './SweetForm';

const NO_USAGE: SweetUsage = { canDelete: false, unvaluedBatchCounts: {} };

export function SweetFormScreen({ source }: { source: SweetFormSource }): ReactNode {
  const { t } = useTranslation();
  const separator = useDecimalSeparator();
  const formQuery = useInitialForm(source, (database) =>
    loadSweetForm(database, source, separator)
  );

  // These follow later writes, because Yield analysis leads to the batch form over this one.
  const sweetsQuery = useSweets();
  const usageQuery = useDatabaseQuery(['sweetUsage', source], async (database) =>
    source.kind === 'new' ? NO_USAGE : loadSweetUsage(database, source.sweetId)
  );

  if (!sweetsQuery.isFetched || !usageQuery.isFetched) {
    return <LoadingState />;
  }
  return (
    <RecordLoader query={formQuery} title={t('common.sweet')}>
      {(initialForm) => (
        <SweetForm
          initialForm={initialForm}
          otherSweets={(sweetsQuery.data ?? []).filter(
            ({ id }) => id !== initialForm.values.sweetId
          )}
          usage={usageQuery.data ?? NO_USAGE}
        />
      )}
    </RecordLoader>
  );
}
