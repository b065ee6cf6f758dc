import { type ReactNode, type Ref, use, useImperativeHandle, useRef } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import type { TextVariant } from '@/theme';

import { useInputStyles } from './inputStyles';
import { ScrollToInputContext } from './sheet/SheetScrollView';
import { getTextStyle } from './textStyle';
import { useTheme } from './ThemeProvider';

/** With the `selectTextOnFocus` prop, iOS ignores a tap and Android selects on a later layout. */
const USES_SELECTION_COMMAND = Platform.OS === 'ios' || Platform.OS === 'android';

interface InputHandle {
  /** Focuses the input and scrolls it into view, even if it already has the focus. */
  focus(): void;
}

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<InputHandle>;
  /** The accessibility label. */
  label: string;
  value: string;
  variant?: TextVariant;
}

/** A themed `TextInput` without a box, which scrolls into view when it receives the focus. */
export function BaseInput({
  ref,
  label,
  value,
  variant = 'bodyLarge',
  selectTextOnFocus = false,
  onFocus,
  style,
  ...inputProps
}: BaseInputProps): ReactNode {
  const { colors, colorScheme, textScale } = useTheme();
  const styles = useInputStyles();
  const scrollToInput = use(ScrollToInputContext);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(
    ref,
    () => ({
      focus: () => {
        inputRef.current?.focus();
        scrollToInput(inputRef.current);
      },
    }),
    [scrollToInput]
  );

  // iOS draws the text of a single-line input off-center when it has a line height.
  const { lineHeight, ...textStyle } = getTextStyle(
    variant,
    textScale,
    value || (inputProps.placeholder ?? '')
  );

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      value={value}
      disableFullscreenUI
      selectTextOnFocus={selectTextOnFocus && !USES_SELECTION_COMMAND}
      keyboardAppearance={colorScheme}
      allowFontScaling={false}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      onFocus={(event) => {
        scrollToInput(inputRef.current);
        if (selectTextOnFocus && USES_SELECTION_COMMAND) {
          inputRef.current?.setSelection(0, value.length);
        }
        onFocus?.(event);
      }}
      style={[styles.input, textStyle, inputProps.multiline && { lineHeight }, style]}
      {...inputProps}
    />
  );
}
