import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, useWindowDimensions, type ViewStyle } from 'react-native';

import type { BatchSummary } from '@/lib/types';
import { spacing } from '@/theme';
import { Column } from '@/ui/Flex';
import { ListCardItem } from '@/ui/ListCardItem';
import { useTheme } from '@/ui/ThemeProvider';
import { useLayout } from '@/ui/useLayout';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import { BatchRow } from './BatchRow';

/** The widths that a row needs to have its badge beside its text, in dp at text scale 1. */
const MIN_INLINE_WIDTHS = { withWasteButton: 500, withoutWasteButton: 380 };

const RENDERED_VIEWPORT_COUNT = 5;

interface BatchListProps {
  ref?: Ref<FlatList<BatchSummary>>;
  batches: BatchSummary[];
  /** Content above the rows, which scrolls with them. */
  header?: ReactElement;
  emptyState?: ReactElement;
  contentContainerStyle: ViewStyle;
  formatRowTitle?: (batch: BatchSummary) => string;
}

/** A virtualized list of batches in one card. It fills its parent and scrolls. */
export function BatchList({
  ref,
  batches,
  header,
  emptyState,
  contentContainerStyle,
  formatRowTitle,
}: BatchListProps): ReactNode {
  const { isTablet: hasWasteButton } = useLayout();
  const { textScale } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth(windowWidth);
  const minInlineWidth =
    MIN_INLINE_WIDTHS[hasWasteButton ? 'withWasteButton' : 'withoutWasteButton'];
  const isBadgeBelow = width < minInlineWidth * textScale;

  return (
    <Column flex={1} onLayout={onLayout}>
      <FlatList
        ref={ref}
        data={batches}
        keyExtractor={(batch) => batch.id}
        windowSize={RENDERED_VIEWPORT_COUNT}
        contentContainerStyle={contentContainerStyle}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ paddingBottom: spacing.md, zIndex: 1 }}
        ListEmptyComponent={emptyState}
        renderItem={({ item: batch, index }) => (
          <ListCardItem index={index} itemCount={batches.length}>
            <BatchRow
              batch={batch}
              title={formatRowTitle?.(batch)}
              isBadgeBelow={isBadgeBelow}
              hasWasteButton={hasWasteButton}
            />
          </ListCardItem>
        )}
      />
    </Column>
  );
}
