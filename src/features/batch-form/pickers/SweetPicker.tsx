import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddSweetButton } from '@/components/AddSweetButton';
import { QueryResult } from '@/components/QueryResult';
import { SweetGrid } from '@/components/SweetGrid';
import { useSweets } from '@/hooks/catalogQueries';
import { searchByName } from '@/lib/names';
import { cleanName } from '@/lib/text';
import { type CreatedSweet, useCreatedSweet } from '@/state/createdSweet';
import { EmptyState } from '@/ui/EmptyState';
import { useLayout } from '@/ui/useLayout';

import { SearchSheet } from './SearchSheet';

const MIN_TILE_WIDTHS = { phone: 96, tablet: 140 };

interface SweetPickerProps {
  onSelect: (sweet: CreatedSweet) => void;
  onClose: () => void;
}

export function SweetPicker({ onSelect, onClose }: SweetPickerProps): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const sweetsQuery = useSweets();
  const [searchText, setSearchText] = useState('');
  const name = cleanName(searchText);

  const handleSweetCreated = useEffectEvent(onSelect);
  useEffect(() => useCreatedSweet.subscribe(({ sweet }) => sweet && handleSweetCreated(sweet)), []);

  return (
    <SearchSheet
      width="large"
      title={t('batchForm.chooseSweet')}
      search={{ label: t('common.searchSweets'), value: searchText, onChangeText: setSearchText }}
      footer={<AddSweetButton variant="secondary" size="small" name={name} />}
      onClose={onClose}
    >
      <QueryResult query={sweetsQuery}>
        {(sweets) => (
          <SweetGrid
            sweets={searchByName(sweets, searchText).filter((sweet) => !sweet.archived)}
            minTileWidth={MIN_TILE_WIDTHS[isTablet ? 'tablet' : 'phone']}
            emptyState={
              <EmptyState
                size="small"
                title={t('batchForm.noSweets.title')}
                message={t('batchForm.noSweets.message')}
              />
            }
            onSelect={onSelect}
          />
        )}
      </QueryResult>
    </SearchSheet>
  );
}
