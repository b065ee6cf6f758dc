import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { spacing } from '@/theme';
import { BaseInput } from '@/ui/BaseInput';
import { useInputStyles } from '@/ui/inputStyles';
import { useTheme, createStylesHook } from '@/ui/ThemeProvider';

import { TrailingUnit, RowUnit } from './AmountUnit';
import { type KeypadTarget } from '../keypad/keypadTarget';
import { useKeypadField } from '../keypad/useKeypadField';
import { type BatchFormValues } from '../model/formValues';

/** A field grows with its text, so no digit is hidden. Widths are in dp at text scale 1. */
const FIELD_SIZES = {
  large: { minCharacterCount: 4, characterWidth: 19, unitWidth: 80 },
  row: { minCharacterCount: 4, characterWidth: 13, unitWidth: 54 },
  rowWithUnitButton: { minCharacterCount: 6, characterWidth: 13, unitWidth: 70 },
};

const MAX_LARGE_CHARACTER_COUNT = 7;

interface AmountFieldProps extends KeypadTarget {
  isInvalid: boolean;
  isLarge?: boolean;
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
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const { textScale } = useTheme();
  const { control, setValue } = useFormContext<BatchFormValues>();
  const { ref, value } = useController({ control, name }).field;
  const { hasKeypad, isKeypadTarget, isCaretAtEnd, handleFocus, handlePressIn } = useKeypadField({
    name,
    label,
    unit,
  });
  const [isFocused, setIsFocused] = useState(false);

  const variant =
    isLarge && value.length <= MAX_LARGE_CHARACTER_COUNT ? 'figureLarge' : 'figureMedium';
  const rowSize = onChangeUnit ? FIELD_SIZES.rowWithUnitButton : FIELD_SIZES.row;
  const { minCharacterCount, characterWidth, unitWidth } = isLarge ? FIELD_SIZES.large : rowSize;
  const width =
    (Math.max(value.length, minCharacterCount) * characterWidth + unitWidth) * textScale;

  return (
    <View
      style={[
        inputStyles.box,
        (isFocused || isKeypadTarget) && inputStyles.focusedBox,
        isInvalid && inputStyles.invalidBox,
        isLarge && styles.largeBox,
        { width, flexShrink: 1 },
      ]}
    >
      <BaseInput
        ref={ref}
        label={label}
        value={value}
        variant={variant}
        keyboardType="decimal-pad"
        returnKeyType={hasKeypad ? undefined : 'done'}
        showSoftInputOnFocus={!hasKeypad}
        disableKeyboardShortcuts={hasKeypad}
        selectTextOnFocus
        onChangeText={(text) => setValue(name, text)}
        selection={isCaretAtEnd ? { start: value.length, end: value.length } : undefined}
        onPressIn={handlePressIn}
        onFocus={() => {
          setIsFocused(true);
          handleFocus();
        }}
        onBlur={() => setIsFocused(false)}
        style={!isLarge && styles.rowInput}
      />
      {isLarge ? (
        <TrailingUnit text={value} textVariant={variant} unit={unit} />
      ) : (
        <RowUnit label={label} unit={unit} onPress={onChangeUnit} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ targetSize }) => ({
  largeBox: { flexGrow: 1, minHeight: targetSize + spacing.lg },
  rowInput: { textAlign: 'right' },
}));
