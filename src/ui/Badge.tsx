import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';

const BADGE_COLORS = {
  neutral: { fill: 'surfaceMuted', content: 'text' },
  primary: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  netYield: { fill: 'netYieldContainer', content: 'onNetYieldContainer' },
  waste: { fill: 'wasteContainer', content: 'onWasteContainer' },
} satisfies Record<string, Record<'fill' | 'content', ColorName>>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof BADGE_COLORS;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = BADGE_COLORS[tone];

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} color={content} size={14} />}
      <AppText variant="labelSmall" color={content}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.pill,
  },
});
