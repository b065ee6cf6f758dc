import type { UseQueryResult } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ArchivedNameNotice } from '@/components/ArchivedNameNotice';
import { useFormOverlay } from '@/components/FormSheet';
import { QueryResult } from '@/components/QueryResult';
import type { CatalogTable } from '@/db/catalog';
import { useFormatters } from '@/hooks/useFormatters';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { findByName, searchByName } from '@/lib/names';
import { cleanName, countCharacters } from '@/lib/text';
import type { CatalogRecord } from '@/lib/types';
import { spacing } from '@/theme';
import { FieldError } from '@/ui/FieldError';
import { Icon } from '@/ui/Icon';
import { ListCardItem } from '@/ui/ListCardItem';
import { ListRow } from '@/ui/ListRow';

import { SearchSheet } from './SearchSheet';

interface CatalogPickerProps<Item> {
  table: CatalogTable;
  query: UseQueryResult<Item[]>;
  title: string;
  searchLabel: string;
  /** Renders the controls that create a record with a valid, unused `name`. */
  renderCreateControls: (name: string) => ReactElement;
  onSelect: (record: Item) => void;
}

/** Picks an ingredient or a reason. A search text that names none offers to create it. */
export function CatalogPicker<Item extends CatalogRecord>({
  table,
  query,
  title,
  searchLabel,
  renderCreateControls,
  onSelect,
}: CatalogPickerProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const { closeOverlay } = useFormOverlay();
  const [searchText, setSearchText] = useState('');

  const records = query.data ?? [];
  const matches = searchByName(records, searchText).filter((record) => !record.archived);

  function renderFooter(): ReactElement | null {
    const name = cleanName(searchText);
    const namedRecord = findByName(records, name);

    if (namedRecord?.archived) {
      return (
        <ArchivedNameNotice
          table={table}
          record={namedRecord}
          onRestored={() => onSelect(namedRecord)}
        />
      );
    }
    if (countCharacters(name) > MAX_NAME_LENGTH) {
      return (
        <FieldError message={t('common.textErrors.tooLong', { maxLength: MAX_NAME_LENGTH })} />
      );
    }
    return name === '' || namedRecord ? null : renderCreateControls(name);
  }

  return (
    <SearchSheet
      title={title}
      search={{ label: searchLabel, value: searchText, onChangeText: setSearchText }}
      onClose={closeOverlay}
    >
      <QueryResult query={query}>
        {() => (
          <FlatList
            data={matches}
            keyExtractor={(record) => record.id}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            ListFooterComponent={renderFooter()}
            ListFooterComponentStyle={styles.footer}
            renderItem={({ item: record, index }) => (
              <ListCardItem index={index} itemCount={matches.length}>
                <ListRow
                  title={formatName(record)}
                  trailing={<Icon icon={ChevronRight} size={18} />}
                  onPress={() => onSelect(record)}
                />
              </ListCardItem>
            )}
          />
        )}
      </QueryResult>
    </SearchSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  footer: { paddingTop: spacing.md },
});
