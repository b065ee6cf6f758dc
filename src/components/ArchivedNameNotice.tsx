import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CatalogTable, setArchived } from '@/db/catalog';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useFormatters } from '@/hooks/useFormatters';
import type { NamedRecord } from '@/lib/names';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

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
  const restore = useDatabaseMutation(setArchived, { onSuccess: onRestored });

  return (
    <Notice
      tone="primary"
      icon={ArchiveRestore}
      title={t('common.archivedName.title', { name })}
      message={t('common.archivedName.message')}
    >
      <Button
        grow
        variant="secondary"
        size="small"
        label={t('common.archivedName.restore', { name })}
        isBusy={restore.isPending}
        onPress={() => restore.mutate({ table, id: record.id, archived: false })}
      />
    </Notice>
  );
}
