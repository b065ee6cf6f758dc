import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, borderWidths } from '@/theme';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { createStylesHook } from './ThemeProvider';

interface RadioRowProps extends ComponentProps<typeof ListRow> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.indicator, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
    </View>
  );

  return <ListRow role="radio" aria-checked={isSelected} leading={indicator} {...rowProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  indicator: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: borderWidths.outline,
    borderColor: colors.textSecondary,
  },
  selected: { borderColor: colors.outline, backgroundColor: colors.primary },
}));
