import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';
import { AppPressable } from '@/ui/AppPressable';
import { AppText } from '@/ui/AppText';
import { BaseInput } from '@/ui/BaseInput';
import { Icon } from '@/ui/Icon';
import { useInputStyles } from '@/ui/inputStyles';
import { createStylesHook, useTheme } from '@/ui/ThemeProvider';

import { type KeypadTarget, useKeypadTarget } from '../keypad/keypadTarget';
import { useKeypadField } from '../keypad/useKeypadField';
import type { BatchFormValues } from '../model/formValues';

/** The widths of the parts of a field in a row, in dp at text scale 1. */
const ROW_WIDTHS = { character: 13, unit: 54, unitButton: 70 };

interface AmountFieldProps extends KeypadTarget {
  isInvalid: boolean;
  isLarge?: boolean;
  /** Makes the unit a button. */
  onChangeUnit?: () => void;
}

export function AmountField({
  name,
  label,
  unit,
  isInvalid,
  isLarge = false,
  onChangeUnit,
}: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const { textScale } = useTheme();
  const { control } = useFormContext<BatchFormValues>();
  const { ref, value, onChange } = useController({ control, name }).field;
  const { hasKeypad, isKeypadTarget, handleFocus } = useKeypadField({ name, label, unit });
  const [isFocused, setIsFocused] = useState(false);

  // A field in a row grows with its text, so no digit is hidden.
  const characterCount = Math.max(value.length, onChangeUnit ? 6 : 4);
  const rowWidth =
    characterCount * ROW_WIDTHS.character + ROW_WIDTHS[onChangeUnit ? 'unitButton' : 'unit'];
  const unitText = (
    <AppText
      variant={isLarge ? 'labelLarge' : 'labelSmall'}
      color="textSecondary"
      style={styles.unit}
    >
      {formatUnit(unit)}
    </AppText>
  );

  return (
    <View
      style={[
        inputStyles.box,
        (isFocused || isKeypadTarget) && inputStyles.focusedBox,
        isInvalid && inputStyles.invalidBox,
        isLarge ? styles.largeBox : { width: rowWidth * textScale, flexShrink: 1 },
      ]}
    >
      <BaseInput
        ref={ref}
        label={label}
        value={value}
        variant={isLarge ? 'figureLarge' : 'figureMedium'}
        keyboardType="decimal-pad"
        returnKeyType={hasKeypad ? undefined : 'done'}
        showSoftInputOnFocus={!hasKeypad}
        disableKeyboardShortcuts={hasKeypad}
        selectTextOnFocus
        onChangeText={(text) => {
          useKeypadTarget.setState({ isTextSelected: false });
          onChange(text);
        }}
        onFocus={() => {
          setIsFocused(true);
          handleFocus();
        }}
        onBlur={() => setIsFocused(false)}
        style={!isLarge && styles.rowInput}
      />
      {onChangeUnit ? (
        <AppPressable
          label={t('batchForm.changeUnit', { label, unit: formatUnit(unit) })}
          onPress={onChangeUnit}
          style={styles.unitButton}
        >
          {unitText}
          <Icon icon={ChevronDown} size={16} />
        </AppPressable>
      ) : (
        unitText
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ targetSize }) => ({
  largeBox: { flex: 1, minWidth: 160, minHeight: targetSize + spacing.lg },
  rowInput: { textAlign: 'right' },
  unit: { flexShrink: 0 },
  unitButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    minWidth: targetSize,
    marginRight: -spacing.md,
    paddingRight: spacing.sm,
  },
}));
