import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
  wrap?: boolean;
}

export function Column({ gap, align, justify, flex, wrap, style, ...props }: FlexProps): ReactNode {
  const flexStyle: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[flexStyle, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
