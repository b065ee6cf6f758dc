import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportMode } from '@/backup/import/types';
import { borderWidths, radii, spacing } from '@/theme';
import { AppPressable } from '@/ui/AppPressable';
import { AppText } from '@/ui/AppText';
import { Column } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { createStylesHook } from '@/ui/ThemeProvider';

import type { ModeChoice } from '../useImport';
import { formatModeEffects, isDestructive } from './modeEffects';

/** A radio card that says what importing in `mode` would change. */
export function ModeOption({ mode, choice }: { mode: ImportMode; choice: ModeChoice }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = mode === choice.mode;
  const title = t(`backup.modes.${mode}`);
  const effects = formatModeEffects(t, mode, choice.preview);

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      label={`${title}. ${effects}`}
      haptic="selection"
      hasShadow={isSelected}
      onPress={() => choice.selectMode(mode)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} size={24} />
      <Column flex={1}>
        <AppText variant="titleSmall">{title}</AppText>
        <AppText color={isDestructive(mode, choice.preview) ? 'error' : 'text'}>{effects}</AppText>
      </Column>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors, colorScheme }) => ({
  option: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: borderWidths.outline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colorScheme === 'dark' ? colors.primary : colors.outline,
    backgroundColor: colors.primaryContainer,
  },
}));
