import type { ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { spacing } from '@/theme';
import { createStylesHook } from '@/ui/ThemeProvider';

interface DayHighlightProps {
  index: SharedValue<number>;
  columnWidth: number;
}

/** The band behind the selected day. It moves on the UI thread. */
export function DayHighlight({ index, columnWidth }: DayHighlightProps): ReactNode {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: index.get() * columnWidth }],
  }));

  return (
    <Animated.View
      testID="day-highlight"
      style={[styles.highlight, { width: columnWidth }, offsetStyle]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: spacing.sm,
    backgroundColor: colors.primaryContainer,
  },
}));
