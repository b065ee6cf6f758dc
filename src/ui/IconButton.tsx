import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { borderWidths, radii } from '@/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import { Icon } from './Icon';
import { createStylesHook, useTheme } from './ThemeProvider';

interface IconButtonProps extends AppPressableProps {
  icon: LucideIcon;
  /** `plain` has no fill and no outline. */
  variant?: ButtonVariant | 'plain';
}

export function IconButton({
  icon,
  variant = 'secondary',
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const buttonColors = variant === 'plain' ? null : BUTTON_COLORS[variant];
  const variantStyle = buttonColors && {
    backgroundColor: colors[buttonColors.fill],
    borderColor: colors[buttonColors.border],
    borderWidth: borderWidths.outline,
  };

  return (
    <AppPressable style={[styles.button, variantStyle, style]} {...pressableProps}>
      <Icon icon={icon} color={buttonColors?.content ?? 'textSecondary'} size={22} />
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ targetSize }) => ({
  button: {
    minWidth: targetSize,
    minHeight: targetSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
}));
