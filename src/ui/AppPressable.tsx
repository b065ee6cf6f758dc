import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, shadowOffsets } from '@/theme';

import { type HapticEffect, playHaptic } from './haptics';
import { getPressedShadowStyle, getShadowStyle } from './shadow';
import { createStylesHook } from './ThemeProvider';

export interface AppPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessibility label. It is required, so no control lacks one. */
  label: string;
  onPress: () => void;
  haptic?: HapticEffect;
  hasShadow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: role, label, haptic, and the pressed and disabled styles. */
export function AppPressable({
  label,
  onPress,
  haptic = 'press',
  hasShadow = false,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: AppPressableProps): ReactNode {
  const styles = useStyles();

  function handlePress(): void {
    playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        hasShadow && styles.shadow,
        style,
        pressed && (hasShadow ? styles.pressedShadow : styles.pressed),
        disabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createStylesHook((theme) => ({
  shadow: getShadowStyle(theme, shadowOffsets.control),
  pressedShadow: getPressedShadowStyle(theme),
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
