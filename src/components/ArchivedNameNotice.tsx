import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CatalogTable, setArchived } from '@/db/catalog';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { type NamedRecord } from '@/lib/names';

import { ArchivedNotice } from './ArchivedNotice';

interface ArchivedNameNoticeProps {
  table: CatalogTable;
  record: NamedRecord;
  onRestored: () => void;
}

/** Offers to restore the archived `record` that has the name the user typed. */
export function ArchivedNameNotice({
  table,
  record,
  onRestored,
}: ArchivedNameNoticeProps): ReactNode {
  const { t } = useTranslation();
  const name = useFormatters().formatName(record);
  const restoreMutation = useDatabaseMutation(setArchived, { onSuccess: onRestored });

  return (
    <ArchivedNotice
      name={name}
      restoreLabel={t('common.archivedName.restore', { name })}
      onRestore={() => restoreMutation.mutate({ table, id: record.id, archived: false })}
    />
  );
}
