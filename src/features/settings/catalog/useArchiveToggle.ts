import { useTranslation } from 'react-i18next';

import { setArchived } from '@/db/catalog';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { showToast } from '@/ui/toast';

import { CATALOG_KINDS, type CatalogItem, type CatalogKind } from './catalogKinds';

/** Returns a function that archives `record`, or restores it if it is archived. */
export function useArchiveToggle(
  kind: CatalogKind,
  record: CatalogItem,
  onSuccess?: () => void
): () => void {
  const { t } = useTranslation();
  const name = useFormatters().formatName(record);

  const mutation = useDatabaseMutation(setArchived, {
    onSuccess: (_result, { archived }) => {
      showToast(t(archived ? 'settings.catalog.archived' : 'settings.catalog.restored', { name }));
      onSuccess?.();
    },
  });

  return function toggleArchived() {
    mutation.mutate({
      table: CATALOG_KINDS[kind].table,
      id: record.id,
      archived: !record.archived,
    });
  };
}
