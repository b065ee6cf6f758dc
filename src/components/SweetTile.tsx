import type { ReactNode } from 'react';

import { borderWidths, radii, spacing } from '@/theme';
import { AppPressable } from '@/ui/AppPressable';
import { AppText } from '@/ui/AppText';
import { Column } from '@/ui/Flex';
import { createStylesHook } from '@/ui/ThemeProvider';

import { SweetPhoto } from './SweetPhoto';

interface SweetTileProps {
  name: string;
  photoUri: string | null;
  subtitle: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function SweetTile({
  name,
  photoUri,
  subtitle,
  accessibilityLabel = name,
  onPress,
}: SweetTileProps): ReactNode {
  const styles = useStyles();

  return (
    <AppPressable label={accessibilityLabel} onPress={onPress} style={styles.tile}>
      <SweetPhoto variant="cover" name={name} photoUri={photoUri} />
      <Column style={styles.caption}>
        <AppText variant="labelMedium">{name}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card - 2,
    borderWidth: borderWidths.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  caption: { paddingHorizontal: spacing.md - 2, paddingVertical: spacing.sm },
}));
