import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Column } from './Flex';
import { Mascot } from './Mascot';
import { useLayout } from './useLayout';

const MASCOT_SIZES = { small: 96, large: 168 };

interface EmptyStateProps {
  title: string;
  message: string;
  size?: keyof typeof MASCOT_SIZES;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  size = 'large',
  children,
}: EmptyStateProps): ReactNode {
  const effectiveSize = useLayout().isShort ? 'small' : size;

  return (
    <Column gap="lg" style={styles.container}>
      <Column gap="sm" align="center">
        <Mascot size={MASCOT_SIZES[effectiveSize]} />
        <AppText
          role="heading"
          variant={effectiveSize === 'large' ? 'titleMedium' : 'titleSmall'}
          align="center"
        >
          {title}
        </AppText>
        <AppText variant={effectiveSize === 'large' ? 'bodyLarge' : 'bodyMedium'} align="center">
          {message}
        </AppText>
      </Column>
      {children && <Column gap="md">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: 400, padding: spacing.xs },
});
