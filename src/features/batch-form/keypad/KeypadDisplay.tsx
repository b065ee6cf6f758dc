import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { MISSING_FIGURE } from '@/lib/formatters';
import { radii, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Figure } from '@/ui/Figure';
import { createStylesHook } from '@/ui/ThemeProvider';

import { type KeypadTarget, useKeypadTarget } from './keypadTarget';
import type { BatchFormValues } from '../model/formValues';

function TargetValue({ name, label, unit }: KeypadTarget): ReactNode {
  const { formatUnit } = useFormatters();
  const { control } = useFormContext<BatchFormValues>();
  const text = useWatch({ control, name });

  return (
    <>
      <AppText variant="overline" color="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
      <Figure variant="figureLarge" value={text || MISSING_FIGURE} unit={formatUnit(unit)} />
    </>
  );
}

/** Repeats the amount that the keypad edits, whose field may be scrolled out of view. */
export function KeypadDisplay(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const target = useKeypadTarget((state) => state.target);

  return (
    <View aria-hidden style={styles.display}>
      {target ? (
        <TargetValue key={target.name} {...target} />
      ) : (
        <AppText color="textSecondary">{t('batchForm.keypadHint')}</AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, textScale }) => ({
  display: {
    minHeight: 84 * textScale,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
