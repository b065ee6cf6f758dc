import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { EmptyState } from './EmptyState';

/** An `EmptyState` on the screen's tinted card, which is centered in a wide window. */
export function EmptyStateCard(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Card variant="tinted" style={styles.card}>
      <EmptyState {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'center', width: '100%', maxWidth: 560 } });
