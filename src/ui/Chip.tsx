import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { borderWidths, type ColorName, spacing } from '@/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { createStylesHook, useTheme } from './ThemeProvider';

const CHIP_COLORS = {
  neutral: { fill: 'surface', border: 'border', content: 'text' },
  selected: { fill: 'text', border: 'text', content: 'background' },
  primary: { fill: 'primaryContainer', border: 'primaryContainer', content: 'onPrimaryContainer' },
  waste: { fill: 'wasteContainer', border: 'wasteContainer', content: 'onWasteContainer' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

interface ChipProps extends AppPressableProps {
  tone?: keyof typeof CHIP_COLORS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  accessibilityLabel = label,
  tone = 'neutral',
  icon,
  trailingIcon,
  style,
  ...pressableProps
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, border, content } = CHIP_COLORS[tone];

  return (
    <AppPressable
      label={accessibilityLabel}
      haptic="selection"
      style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
      {...pressableProps}
    >
      {icon && <Icon icon={icon} color={content} size={18} />}
      <AppText variant="labelMedium" color={content} align="center">
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={content} size={18} />}
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ targetSize }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    minHeight: targetSize,
    minWidth: targetSize,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.xs,
    borderRadius: targetSize / 2,
    borderWidth: borderWidths.thin,
  },
}));
