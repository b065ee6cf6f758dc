import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRestorableSnapshot } from '@/backup/snapshotExpiry';
import { RecordLoader } from '@/components/RecordLoader';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { toLocalDate } from '@/lib/dates';

import { ImportSheet } from './ImportSheet';

export function UndoImportScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(
    ['undoImport'],
    (database) => getRestorableSnapshot(database, toLocalDate(new Date())),
    { isReadOnce: true }
  );

  return (
    <RecordLoader query={query} title={t('backup.snapshot.title')}>
      {(snapshot) => <ImportSheet input={{ kind: 'snapshot', snapshot }} />}
    </RecordLoader>
  );
}
