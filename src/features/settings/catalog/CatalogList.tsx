import partition from 'lodash/partition';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchByName } from '@/lib/names';
import { EmptyState } from '@/ui/EmptyState';
import { ListCard } from '@/ui/ListCard';
import { SearchField } from '@/ui/SearchField';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';

import type { CatalogItem, CatalogKind } from './catalogKinds';
import { CatalogRow } from './CatalogRow';
import { SettingsSection } from '../SettingsSection';

interface CatalogListProps {
  kind: CatalogKind;
  records: CatalogItem[];
  isSearchable: boolean;
  onEdit: (recordId: string) => void;
}

export function CatalogList({ kind, records, isSearchable, onEdit }: CatalogListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  const matches = isSearchable ? searchByName(records, searchText) : records;
  const [archivedMatches, activeMatches] = partition(matches, (record) => record.archived);
  const hasNoMatch = isSearchable && matches.length === 0;

  function renderRow(record: CatalogItem): ReactNode {
    return <CatalogRow key={record.id} kind={kind} record={record} onEdit={onEdit} />;
  }

  return (
    <SheetScrollView>
      {isSearchable && (
        <SearchField
          label={t(`settings.${kind}.search`)}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {!hasNoMatch && records.every((record) => record.archived) && (
        <EmptyState
          size="small"
          title={t(`settings.${kind}.emptyTitle`)}
          message={t(`settings.${kind}.emptyMessage`)}
        />
      )}
      {hasNoMatch && (
        <EmptyState
          size="small"
          title={t('settings.catalog.noMatchTitle')}
          message={t('settings.catalog.noMatchMessage')}
        />
      )}
      {activeMatches.length > 0 && <ListCard>{activeMatches.map(renderRow)}</ListCard>}
      {archivedMatches.length > 0 && (
        <SettingsSection title={t('common.archived')}>
          <ListCard>{archivedMatches.map(renderRow)}</ListCard>
        </SettingsSection>
      )}
    </SheetScrollView>
  );
}
