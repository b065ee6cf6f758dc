import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { BatchSummary } from '@/lib/types';
import { spacing } from '@/theme';
import { Column, Row } from '@/ui/Flex';
import { SectionHeading } from '@/ui/SectionHeading';
import { useTheme } from '@/ui/ThemeProvider';
import { useLayout } from '@/ui/useLayout';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import { FrequentSweetTile } from './FrequentSweetTile';

const MIN_TILE_WIDTH = 116;
/** A narrower tile would break a word of its name. */
const MIN_NAME_WIDTH = 96;
const ESTIMATED_GRID_WIDTH = 480;

/** The "Make again" tiles: a grid beside the batch list, or one scrolling row above it. */
export function FrequentSweets({ latestBatches }: { latestBatches: BatchSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { hasTwoPanes: isGrid } = useLayout();
  const { width, onLayout } = useMeasuredWidth(ESTIMATED_GRID_WIDTH);
  const { textScale } = useTheme();
  const minCellWidth = MIN_TILE_WIDTH * textScale + spacing.md;

  // In the scrolling row, part of the next tile stays visible to show that there are more.
  const partialColumn = isGrid ? 0 : 0.2;
  const columnCount = Math.max(2, Math.floor((width + spacing.md) / minCellWidth - partialColumn));
  const cellWidth = Math.floor((width + spacing.md) / (columnCount + partialColumn));
  const tileWidth = Math.max(cellWidth - spacing.md, MIN_NAME_WIDTH * textScale);

  const tiles = latestBatches.map((batch) => (
    <View key={batch.sweetId} style={{ width: tileWidth }}>
      <FrequentSweetTile latestBatch={batch} />
    </View>
  ));

  return (
    <Column gap="md" onLayout={onLayout}>
      <SectionHeading>{t('common.makeAgain')}</SectionHeading>
      {isGrid ? (
        <Row gap="md" align="stretch" wrap style={styles.grid}>
          {tiles}
        </Row>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.row}
          contentContainerStyle={styles.rowContent}
        >
          {tiles}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A measured width can be rounded up, which would wrap the last column.
  grid: { marginRight: -1 },
  row: { marginHorizontal: -spacing.xl },
  rowContent: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
