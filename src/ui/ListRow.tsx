import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { spacing } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Column } from './Flex';
import { createStylesHook } from './ThemeProvider';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  accessibilityLabel?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  accessibilityLabel = title,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Column flex={1} style={styles.text}>
        <AppText variant="labelLarge">{title}</AppText>
        {!!subtitle && (
          <AppText variant="bodySmall" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <AppPressable
      label={accessibilityLabel}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ targetSize, textScale }) => ({
  // With less width, the trailing content moves under the text.
  text: { minWidth: 76 * textScale },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSize + spacing.xs,
    paddingVertical: spacing.sm,
  },
}));
