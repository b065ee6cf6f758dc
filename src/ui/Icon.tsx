import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { maxTextScales, type ColorName } from '@/theme';

import { useTheme } from './ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactNode {
  const { colors, textScale } = useTheme();

  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        size={size * Math.min(textScale, maxTextScales.icon)}
        strokeWidth={2.2}
      />
    </View>
  );
}
