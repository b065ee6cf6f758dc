import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormOverlay } from '@/components/FormSheet';
import { canDeleteCatalogRecord, deleteCatalogRecord } from '@/db/catalog';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { ConfirmDialog } from '@/ui/sheet/ConfirmDialog';

import { CATALOG_KINDS, type CatalogItem, type CatalogKind } from './catalogKinds';
import { useArchiveToggle } from './useArchiveToggle';

interface CatalogRecordActionsProps {
  kind: CatalogKind;
  record: CatalogItem;
  onArchiveChanged?: () => void;
  onDeleted: () => void;
}

function getRecordStatus(
  record: CatalogItem,
  canDelete: boolean
): 'archived' | 'builtIn' | 'unused' | 'used' {
  if (record.archived) {
    return 'archived';
  }
  if (record.builtIn) {
    return 'builtIn';
  }
  return canDelete ? 'unused' : 'used';
}

/** Archive or Restore, and Delete where the rules allow it. It must be inside a `FormSheet`. */
export function CatalogRecordActions({
  kind,
  record,
  onArchiveChanged,
  onDeleted,
}: CatalogRecordActionsProps): ReactNode {
  const { t } = useTranslation();
  const name = useFormatters().formatName(record);
  const { showOverlay, closeOverlay } = useFormOverlay();
  const { table } = CATALOG_KINDS[kind];
  const { id, archived } = record;

  const { data: canDelete } = useDatabaseQuery(['canDelete', table, id], (database) =>
    canDeleteCatalogRecord(database, table, id)
  );
  const toggleArchived = useArchiveToggle(kind, record, onArchiveChanged);
  const deleteMutation = useDatabaseMutation(deleteCatalogRecord, { onSuccess: onDeleted });

  function confirmDelete(): void {
    showOverlay(
      <ConfirmDialog
        title={t('settings.catalog.deleteTitle', { name })}
        message={t('settings.catalog.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteMutation.mutate({ table, id })}
        onCancel={closeOverlay}
      />
    );
  }

  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        <Button
          grow
          size="small"
          variant="secondary"
          icon={archived ? ArchiveRestore : Archive}
          label={archived ? t('common.restore') : t('common.archive')}
          onPress={toggleArchived}
        />
        {canDelete && (
          <Button
            grow
            size="small"
            variant="destructive"
            icon={Trash}
            label={t('common.delete')}
            onPress={confirmDelete}
          />
        )}
      </Row>
      {canDelete !== undefined && (
        <AppText variant="bodySmall" color="textSecondary">
          {t(`settings.catalog.hints.${getRecordStatus(record, canDelete)}`)}
        </AppText>
      )}
    </Column>
  );
}
