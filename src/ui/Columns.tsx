import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Column } from './Flex';

interface ColumnsProps {
  isSideBySide: boolean;
  first: ReactNode;
  second: ReactNode;
}

/** Two groups, side by side or stacked. The tree is the same in both, so rotation keeps state. */
export function Columns({ isSideBySide, first, second }: ColumnsProps): ReactNode {
  const flex = isSideBySide ? 1 : undefined;

  return (
    <Column gap="md" style={isSideBySide && styles.sideBySide}>
      <Column gap="md" flex={flex}>
        {first}
      </Column>
      <Column gap="md" flex={flex}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
});
