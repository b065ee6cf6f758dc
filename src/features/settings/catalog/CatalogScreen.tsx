import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryResult } from '@/components/QueryResult';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { createId } from '@/lib/ids';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/sheet/Sheet';

import type { CatalogItem, CatalogKind } from './catalogKinds';
import { CatalogList } from './CatalogList';
import { CatalogRecordForm } from './CatalogRecordForm';

/** A shorter list fits on a phone and needs no search. */
const MIN_SEARCHABLE_COUNT = 10;

interface CatalogScreenProps {
  kind: CatalogKind;
  query: UseQueryResult<CatalogItem[]>;
}

/** The list of ingredients or of waste reasons, with the form that adds or edits one. */
export function CatalogScreen({ kind, query }: CatalogScreenProps): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const [formRecordId, setFormRecordId] = useState<string | null>(null);

  const records = query.data ?? [];
  const isSearchable = records.length >= MIN_SEARCHABLE_COUNT;

  const form = formRecordId !== null && (
    <CatalogRecordForm
      kind={kind}
      records={records}
      recordId={formRecordId}
      onClose={() => setFormRecordId(null)}
    />
  );
  const addButton = query.isSuccess && (
    <Button
      icon={Plus}
      label={t(`settings.${kind}.add`)}
      onPress={() => setFormRecordId(createId())}
    />
  );

  return (
    <Sheet
      title={t(`common.${kind}`)}
      isFullHeight={isSearchable}
      footer={addButton}
      overlay={form}
      onClose={closeRoute}
    >
      <QueryResult query={query}>
        {() => (
          <CatalogList
            kind={kind}
            records={records}
            isSearchable={isSearchable}
            onEdit={setFormRecordId}
          />
        )}
      </QueryResult>
    </Sheet>
  );
}
