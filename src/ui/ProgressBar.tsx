import type { ReactNode } from 'react';
import { View } from 'react-native';

import { borderWidths, radii } from '@/theme';

import { createStylesHook } from './ThemeProvider';

/** `percent` is an integer from 0 to 100. `label` names the task for screen readers. */
export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: 18,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: borderWidths.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
