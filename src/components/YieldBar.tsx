import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { YieldFigures } from '@/lib/yield';
import { borderWidths, radii } from '@/theme';
import { createStylesHook } from '@/ui/ThemeProvider';

/** Net yield and waste in proportion. It is empty while `figures` is `null`. */
export function YieldBar({ figures }: { figures: YieldFigures | null }): ReactNode {
  const styles = useStyles();

  if (!figures) {
    return <View style={[styles.bar, styles.emptyBar]} />;
  }
  return (
    <View style={styles.bar}>
      {figures.netYield > 0 && <View style={[styles.netYield, { flex: figures.netYield }]} />}
      {figures.totalWaste > 0 && <View style={[styles.waste, { flex: figures.totalWaste }]} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: borderWidths.outline,
    height: 14,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: borderWidths.outline,
    borderColor: colors.ink,
    backgroundColor: colors.ink,
  },
  emptyBar: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  netYield: { minWidth: 4, backgroundColor: colors.netYield },
  waste: { minWidth: 4, backgroundColor: colors.waste },
}));
