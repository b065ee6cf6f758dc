import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddSweetButton } from '@/components/AddSweetButton';
import { SweetGrid } from '@/components/SweetGrid';
import { useFormatters } from '@/hooks/useFormatters';
import { searchByName } from '@/lib/names';
import { cleanName } from '@/lib/text';
import type { Sweet } from '@/lib/types';
import { useCreatedSweet } from '@/state/createdSweet';
import { radii, spacing } from '@/theme';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Flex';
import { SearchField } from '@/ui/SearchField';
import { useTheme } from '@/ui/ThemeProvider';
import { useLayout } from '@/ui/useLayout';

import { SweetCatalogEmptyState } from './SweetCatalogEmptyState';

const MIN_TILE_WIDTHS = { phone: 130, tablet: 170 };
const MIN_SEARCH_WIDTH = 170;

/** The search, the archived toggle and the photo grid of `sweets`. */
export function SweetCatalog({ sweets }: { sweets: Sweet[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatUnit } = useFormatters();
  const { isCompact, isTablet } = useLayout();
  const { targetSize, textScale } = useTheme();
  const [searchText, setSearchText] = useState('');
  const [showsArchived, setShowsArchived] = useState(false);

  // The filters could hide a sweet that was just added.
  useEffect(
    () =>
      useCreatedSweet.subscribe(() => {
        setSearchText('');
        setShowsArchived(false);
      }),
    []
  );

  const matches = searchByName(sweets, searchText);
  const visibleSweets = matches.filter((sweet) => sweet.archived === showsArchived);
  const hasFilters = sweets.length > 0 || searchText !== '' || showsArchived;
  const hasFloatingButton = isCompact && visibleSweets.length > 0;

  function toggleArchived(): void {
    setShowsArchived(!showsArchived);
  }

  function formatSubtitle({ defaultUnit, unitValue, archived }: Sweet): string {
    const detail = archived ? t('common.archived') : unitValue !== null && formatMoney(unitValue);
    return detail ? `${formatUnit(defaultUnit)} · ${detail}` : formatUnit(defaultUnit);
  }

  return (
    <Column flex={1}>
      {hasFilters && (
        <Row gap="sm" wrap style={styles.filters}>
          <Column flex={1} style={{ minWidth: MIN_SEARCH_WIDTH * textScale }}>
            <SearchField
              label={t('common.searchSweets')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </Column>
          <Chip
            role="switch"
            aria-checked={showsArchived}
            icon={Archive}
            label={t('common.archived')}
            tone={showsArchived ? 'selected' : 'neutral'}
            onPress={toggleArchived}
          />
        </Row>
      )}
      <SweetGrid
        sweets={visibleSweets}
        minTileWidth={MIN_TILE_WIDTHS[isTablet ? 'tablet' : 'phone']}
        paddingBottom={hasFloatingButton ? targetSize + spacing.xxxl : undefined}
        formatSubtitle={formatSubtitle}
        emptyState={
          <SweetCatalogEmptyState
            searchName={cleanName(searchText)}
            showsArchived={showsArchived}
            hiddenCount={matches.length}
            onToggleArchived={toggleArchived}
          />
        }
        onSelect={(sweet) => router.navigate(`/sweet/${sweet.id}`)}
      />
      {hasFloatingButton && <AddSweetButton style={styles.floatingButton} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  floatingButton: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.lg,
    borderRadius: radii.pill,
  },
});
