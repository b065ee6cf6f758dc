import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { Sweet } from '@/lib/types';
import { maxTextScales, spacing } from '@/theme';
import { useTheme } from '@/ui/ThemeProvider';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import { SweetTile } from './SweetTile';

const CELL_PADDING = spacing.md / 2;
const GRID_PADDING = spacing.xl - CELL_PADDING;
const INITIAL_ROW_COUNT = 4;
const RENDERED_VIEWPORT_COUNT = 5;

interface SweetGridProps {
  sweets: Sweet[];
  minTileWidth: number;
  emptyState: ReactElement;
  /** Space under the last row, for a floating button. */
  paddingBottom?: number;
  /** By default, the subtitle of a tile is its unit. */
  formatSubtitle?: (sweet: Sweet) => string;
  onSelect: (sweet: Sweet) => void;
}

/** A virtualized photo grid with as many columns as its width holds. */
export function SweetGrid({
  sweets,
  minTileWidth,
  emptyState,
  paddingBottom = GRID_PADDING,
  formatSubtitle,
  onSelect,
}: SweetGridProps): ReactNode {
  const { formatUnit } = useFormatters();
  const { textScale } = useTheme();
  const { width, onLayout } = useMeasuredWidth(useWindowDimensions().width);
  const minCellWidth = minTileWidth * Math.min(textScale, maxTextScales.heading) + 2 * CELL_PADDING;
  const columnCount = Math.max(2, Math.floor((width - 2 * GRID_PADDING) / minCellWidth));

  return (
    <View onLayout={onLayout} style={styles.grid}>
      <FlatList
        // `numColumns` cannot change on a mounted list.
        key={columnCount}
        data={sweets}
        numColumns={columnCount}
        keyExtractor={(sweet) => sweet.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDERED_VIEWPORT_COUNT}
        contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom }}
        ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
        renderItem={({ item: sweet }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <SweetTile
              name={sweet.name}
              photoUri={sweet.photoUri}
              subtitle={formatSubtitle?.(sweet) ?? formatUnit(sweet.defaultUnit)}
              onPress={() => onSelect(sweet)}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  cell: { padding: CELL_PADDING },
});
