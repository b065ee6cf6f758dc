import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/RecordLoader';
import { getBatchDetail } from '@/db/batchDetail';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { BatchDetailSheet } from './BatchDetailSheet';

export function BatchDetailScreen({ batchId }: { batchId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['batchDetail', batchId], (database) =>
    getBatchDetail(database, batchId)
  );

  return (
    <RecordLoader query={query} title={t('common.batch')}>
      {(detail) => <BatchDetailSheet {...detail} />}
    </RecordLoader>
  );
}
