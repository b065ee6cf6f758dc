import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { BatchSummary } from '@/lib/types';
import { spacing } from '@/theme';
import { ListCardItem } from '@/ui/ListCardItem';

import { BatchRow } from './BatchRow';

interface BatchListProps {
  batches: BatchSummary[];
  /** Content above the rows, which scrolls with them. */
  header?: ReactElement;
  emptyState?: ReactElement;
  contentContainerStyle: ViewStyle;
  formatRowTitle?: (batch: BatchSummary) => string;
}

/** A virtualized list of batches in one card. It fills its parent and scrolls. */
export function BatchList({
  batches,
  header,
  emptyState,
  contentContainerStyle,
  formatRowTitle,
}: BatchListProps): ReactNode {
  return (
    <FlashList
      data={batches}
      keyExtractor={(batch) => batch.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentContainerStyle}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingBottom: spacing.md }}
      ListEmptyComponent={emptyState}
      renderItem={({ item: batch, index }) => (
        <ListCardItem index={index} itemCount={batches.length}>
          <BatchRow batch={batch} title={formatRowTitle?.(batch)} />
        </ListCardItem>
      )}
    />
  );
}
