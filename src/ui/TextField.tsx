import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { Column } from './Flex';
import { useInputStyles } from './inputStyles';

export interface TextFieldProps extends BaseInputProps {
  /** Leaves `label` to screen readers, where a heading or placeholder already names the field. */
  isLabelHidden?: boolean;
  /** Fixed text before and after the value, such as a currency symbol or a unit. */
  prefix?: string;
  suffix?: string;
  error?: string;
}

export function TextField({
  isLabelHidden = false,
  prefix,
  suffix,
  error,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  const renderAffix = (text: string | undefined): ReactNode =>
    text !== undefined && (
      <AppText variant="labelMedium" color="textSecondary">
        {text}
      </AppText>
    );

  return (
    <Column gap="sm">
      {!isLabelHidden && <FieldLabel>{inputProps.label}</FieldLabel>}
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focusedBox,
          !!error && inputStyles.invalidBox,
        ]}
      >
        {renderAffix(prefix)}
        <BaseInput
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {renderAffix(suffix)}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 84,
    maxHeight: 160,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
