import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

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
    });
  });

  useEffect(() => openDialog(), []);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      accessibilityLabel={props.label}
      display="spinner"
      mode={props.mode}
      value={props.value}
      maximumDate={props.maximumDate}
      locale={props.language}
      themeVariant={props.colorScheme}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}

export const SystemDateTimePicker =
  Platform.OS === 'android' ? AndroidPickerDialog : IosInlinePicker;
