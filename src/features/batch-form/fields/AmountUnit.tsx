import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { type Unit } from '@/lib/units';
import { spacing, type TextVariant } from '@/theme';
import { AppPressable } from '@/ui/AppPressable';
import { AppText } from '@/ui/AppText';
import { Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { createStylesHook } from '@/ui/ThemeProvider';

interface TrailingUnitProps {
  text: string;
  textVariant: TextVariant;
  unit: Unit;
}

/** The unit of a left-aligned input. An invisible copy of `text` puts it after the last digit. */
export function TrailingUnit({ text, textVariant, unit }: TrailingUnitProps): ReactNode {
  const { formatUnit } = useFormatters();
  const styles = useStyles();

  return (
    <Row aria-hidden style={styles.overlay}>
      <Row flex={1} align="baseline" gap="sm">
        <AppText variant={textVariant} numberOfLines={1} style={styles.invisible}>
          {text || '0'}
        </AppText>
        <AppText variant="labelLarge" color="textSecondary" style={styles.unit}>
          {formatUnit(unit)}
        </AppText>
      </Row>
    </Row>
  );
}

interface RowUnitProps {
  /** The label of the amount field. */
  label: string;
  unit: Unit;
  /** Makes the unit a button. */
  onPress?: () => void;
}

/** The unit after a right-aligned input. */
export function RowUnit({ label, unit, onPress }: RowUnitProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unitName = useFormatters().formatUnit(unit);
  const text = (
    <AppText variant="labelSmall" color="textSecondary" style={styles.unit}>
      {unitName}
    </AppText>
  );

  if (!onPress) {
    return text;
  }
  return (
    <AppPressable
      label={t('batchForm.changeUnit', { label, unit: unitName })}
      onPress={onPress}
      style={styles.button}
    >
      {text}
      <Icon icon={ChevronDown} size={16} />
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ targetSize }) => ({
  overlay: { position: 'absolute', inset: 0, paddingHorizontal: spacing.md, pointerEvents: 'none' },
  invisible: { opacity: 0 },
  unit: { flexShrink: 0 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    minWidth: targetSize,
    marginRight: -spacing.md,
    paddingRight: spacing.sm,
  },
}));
