import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { borderWidths, radii, shadowOffsets, spacing } from '@/theme';

import { Row } from './Flex';
import { SectionHeading } from './SectionHeading';
import { getShadowStyle } from './shadow';
import { createStylesHook } from './ThemeProvider';

interface CardProps extends ViewProps {
  /** A screen has at most one `primary` or `tinted` card. `list` holds rows with their own padding. */
  variant?: 'outlined' | 'list' | 'primary' | 'tinted';
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
}

export function Card({
  variant = 'outlined',
  title,
  accessory,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.outlined, styles[variant], style]} {...viewProps}>
      {title !== undefined && (
        <Row gap="sm" justify="space-between" wrap>
          <SectionHeading>{title}</SectionHeading>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  outlined: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: borderWidths.outline,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
  },
  list: { gap: 0, paddingVertical: 0 },
  primary: { backgroundColor: theme.colors.primary, ...getShadowStyle(theme, shadowOffsets.card) },
  tinted: {
    backgroundColor: theme.colors.primaryContainer,
    ...getShadowStyle(theme, shadowOffsets.card),
  },
}));
