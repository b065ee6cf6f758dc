import type { ReactNode } from 'react';
import { View } from 'react-native';

import { borderWidths } from '@/theme';

import { useTheme } from './ThemeProvider';

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: borderWidths.thin, backgroundColor: colors.surfaceMuted }} />;
}
