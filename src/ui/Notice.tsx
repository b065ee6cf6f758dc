import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';

const NOTICE_COLORS = {
  neutral: { fill: 'surfaceMuted', title: 'text' },
  primary: { fill: 'primaryContainer', title: 'text' },
  error: { fill: 'errorContainer', title: 'error' },
} satisfies Record<string, Record<'fill' | 'title', ColorName>>;

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: keyof typeof NOTICE_COLORS;
  /** Buttons, shown in a row under the text. */
  children?: ReactNode;
}

export function Notice({
  icon,
  title,
  message,
  tone = 'neutral',
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const toneColors = NOTICE_COLORS[tone];

  return (
    <Column gap="md" style={[styles.notice, { backgroundColor: colors[toneColors.fill] }]}>
      <Row gap="md">
        <Icon icon={icon} color={toneColors.title} size={24} />
        <Column flex={1}>
          <AppText variant="labelMedium" color={toneColors.title}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="bodySmall" color="textSecondary">
              {message}
            </AppText>
          )}
        </Column>
      </Row>
      {children && (
        <Row gap="md" wrap>
          {children}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
});
