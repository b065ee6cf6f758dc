import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName, TextVariant } from '@/theme';

import { getTextStyle } from './textStyle';
import { useTheme } from './ThemeProvider';

interface AppTextProps extends TextProps {
  children: string;
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Ignores large controls and the system font scale, for text in a box of fixed size. */
  isFixedSize?: boolean;
}

/** The only text component: it applies font, scale and color. */
export function AppText({
  children,
  variant = 'bodyMedium',
  color = 'text',
  align,
  isFixedSize = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, textScale } = useTheme();

  return (
    <Text
      // `textScale` already includes the system font scale.
      allowFontScaling={false}
      style={[
        getTextStyle(variant, isFixedSize ? 1 : textScale, children),
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
