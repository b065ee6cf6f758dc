import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';
import { AppPressable } from '@/ui/AppPressable';
import { AppText } from '@/ui/AppText';
import { BaseInput } from '@/ui/BaseInput';
import { Icon } from '@/ui/Icon';
import { useInputStyles } from '@/ui/inputStyles';
import { createStylesHook } from '@/ui/ThemeProvider';

import { type KeypadTarget, useKeypadTarget } from '../keypad/keypadTarget';
import { useKeypadField } from '../keypad/useKeypadField';
import type { BatchFormValues } from '../model/formValues';

/** A longer amount in a row is set in smaller type. */
const MAX_MEDIUM_TEXT_LENGTH = 4;

interface AmountFieldProps extends KeypadTarget {
  isInvalid: boolean;
  isLarge?: boolean;
  /** Makes the unit a button. */
  onChangeUnit?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AmountField({
  name,
  label,
  unit,
  isInvalid,
  isLarge = false,
  onChangeUnit,
  style,
}: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const { control } = useFormContext<BatchFormValues>();
  const { ref, value, onChange } = useController({ control, name }).field;
  const { hasKeypad, isKeypadTarget, handleFocus } = useKeypadField({ name, label, unit });
  const [isFocused, setIsFocused] = useState(false);

  const rowVariant = value.length > MAX_MEDIUM_TEXT_LENGTH ? 'figureSmall' : 'figureMedium';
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
        isLarge && styles.largeBox,
        style,
      ]}
    >
      <BaseInput
        ref={ref}
        label={label}
        value={value}
        variant={isLarge ? 'figureLarge' : rowVariant}
        keyboardType="decimal-pad"
        returnKeyType={hasKeypad ? undefined : 'done'}
        showSoftInputOnFocus={!hasKeypad}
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
  largeBox: { minHeight: targetSize + spacing.lg },
  rowInput: { textAlign: 'right' },
  unit: { flexShrink: 0 },
  unitButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    minWidth: targetSize,
    marginRight: -spacing.md,
    paddingRight: spacing.sm,
  },
}));
