import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { borderWidths, durationsMs, radii } from '@/theme';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { createStylesHook, useTheme } from './ThemeProvider';

const THUMB_SIZE = 22;
const THUMB_OFFSET = 20;

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function SwitchIndicator({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const offset = isChecked ? THUMB_OFFSET * textScale : 0;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: durationsMs.fast }) }],
  }));

  return (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, isChecked && styles.checkedThumb, offsetStyle]} />
    </View>
  );
}

/** An on/off setting. The whole row is the touch target. */
export function SwitchRow({ icon, isChecked, onChange, ...texts }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={isChecked}
      leading={<Icon icon={icon} />}
      trailing={<SwitchIndicator isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
      {...texts}
    />
  );
}

const useStyles = createStylesHook(({ colors, textScale }) => ({
  track: {
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: borderWidths.outline,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceMuted,
  },
  checkedTrack: { borderColor: colors.outline, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE * textScale,
    height: THUMB_SIZE * textScale,
    marginRight: THUMB_OFFSET * textScale,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
