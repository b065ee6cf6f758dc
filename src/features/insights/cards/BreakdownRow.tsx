import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Column, Row } from '@/ui/Flex';
import { useTheme } from '@/ui/ThemeProvider';

/** With less width than this for the text, the figures move under it. */
const MIN_TEXT_WIDTH = 100;

interface BreakdownRowProps extends Pick<ViewProps, 'accessible'> {
  title: string;
  subtitle?: string;
  /** The figures at the end of the row. */
  children: ReactNode;
}

export function BreakdownRow({
  title,
  subtitle,
  accessible,
  children,
}: BreakdownRowProps): ReactNode {
  const { textScale } = useTheme();

  return (
    <Row accessible={accessible} gap="xs" wrap>
      <Column flex={1} style={{ minWidth: MIN_TEXT_WIDTH * textScale }}>
        <AppText variant="labelMedium">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="bodySmall" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      <Row gap="sm" wrap style={styles.figures}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { maxWidth: '100%' } });
