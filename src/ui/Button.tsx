import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { borderWidths, radii, spacing } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';

/** The height above the minimum touch target, in dp. */
const EXTRA_HEIGHTS = { small: 0, medium: 8, large: 16 };

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  size?: keyof typeof EXTRA_HEIGHTS;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** Fills the free width of a row. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  disabled = false,
  grow = false,
  style,
}: ButtonProps): ReactNode {
  const { colors, targetSize } = useTheme();
  const { fill, border, content } = BUTTON_COLORS[variant];
  const variantStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[border],
    minHeight: targetSize + EXTRA_HEIGHTS[size],
  };

  return (
    <AppPressable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      hasShadow={variant === 'primary'}
      onPress={onPress}
      style={[styles.button, variantStyle, grow && styles.grow, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} color={content} />}
      <AppText
        variant={size === 'small' ? 'labelMedium' : 'labelLarge'}
        color={content}
        align="center"
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: borderWidths.outline,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
});
