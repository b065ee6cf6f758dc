import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Column } from '@/ui/Flex';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
});
