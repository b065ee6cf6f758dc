import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from './types';

/** Uses the imperative API: the library's component resets the open dialog on each render. */
function AndroidPickerDialog({
  mode,
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
      onError: (error) => {
        console.warn(`Failed to open the picker with mode "${mode}"`, error);
        onClose();
      },
    });
  });

  useEffect(() => openDialog(), []);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps): ReactNode {
  // The region puts the day first, as the app does. Any locale would override the 24-hour setting.
  const locale = props.mode === 'date' ? `${props.language}-IN` : undefined;

  return (
    <NativeDateTimePicker
      accessibilityLabel={props.label}
      display="spinner"
      mode={props.mode}
      value={props.value}
      maximumDate={props.maximumDate}
      locale={locale}
      themeVariant={props.colorScheme}
      onValueChange={(_event, date) => props.onChange(date)}
      style={styles.inlinePicker}
    />
  );
}

export const SystemDateTimePicker =
  Platform.OS === 'android' ? AndroidPickerDialog : IosInlinePicker;

const styles = StyleSheet.create({
  // The native view has a fixed width.
  inlinePicker: { alignSelf: 'center' },
});
