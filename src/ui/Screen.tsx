import { router, useIsFocused } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { useTheme } from './ThemeProvider';
import { useLayout } from './useLayout';

interface ScreenProps {
  title: string;
  /** A small line above the title. */
  status: string;
  /** Controls shown before the Settings button. */
  actions?: ReactNode;
  /** The body, which scrolls by itself and takes its padding from `screenContentStyles`. */
  children: ReactNode;
}

/** The scaffold of a tab: safe area, header and body. */
export function Screen({ title, status, actions, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort, hasTwoPanes } = useLayout();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  // The tab bar covers the bottom inset, and the rail covers the left one.
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: hasTwoPanes ? 0 : insets.left,
    paddingBottom: hasTwoPanes ? insets.bottom : 0,
    backgroundColor: colors.background,
  };

  return (
    <Column aria-hidden={!isFocused} flex={1} style={safeAreaStyle}>
      <Row gap="md" style={[styles.header, isShort && styles.shortHeader]}>
        <Column flex={1}>
          <AppText variant="overline" color="textSecondary">
            {status}
          </AppText>
          <AppText role="heading" variant={isShort ? 'titleMedium' : 'titleLarge'}>
            {title}
          </AppText>
        </Column>
        {actions}
        <IconButton
          hasShadow
          icon={Settings}
          label={t('common.settings')}
          onPress={() => router.navigate('/settings')}
        />
      </Row>
      {children}
    </Column>
  );
}

/** Content container styles for the scroll views of a `Screen` with one pane or two. */
export const screenContentStyles = StyleSheet.create({
  singlePane: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xxl },
  leftPane: { paddingLeft: spacing.xl, paddingRight: spacing.md, paddingBottom: spacing.xxl },
  rightPane: { paddingLeft: spacing.sm, paddingRight: spacing.xl, paddingBottom: spacing.xxl },
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl, paddingBottom: spacing.md },
  shortHeader: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
