import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NOW } from '@test/builders';

import { SystemDateTimePicker } from './SystemDateTimePicker';
import type { DateTimePickerProps } from './types';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-05T15:00:00+05:30');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 330 } };

function renderPicker(mode: DateTimePickerProps['mode'] = 'date') {
  const props: DateTimePickerProps = {
    mode,
    label: 'Date',
    value: NOW,
    maximumDate: NOW,
    language: 'en',
    colorScheme: 'dark',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<SystemDateTimePicker {...props} />);
  return props;
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

  it('opens the dialog with the value and its maximum', () => {
    renderPicker();

    expect(getDialogOptions()).toMatchObject({ mode: 'date', value: NOW, maximumDate: NOW });
  });

  it('does not reopen the dialog on a new render', () => {
    const props = renderPicker();

    screen.rerender(<SystemDateTimePicker {...props} value={PICKED_DATE} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the picked date and closes', () => {
    const { onChange, onClose } = renderPicker();

    getDialogOptions().onValueChange!(CHANGE_EVENT, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(onClose).toHaveBeenCalled();
  });

  it('closes without a change when the dialog is dismissed', () => {
    const { onChange, onClose } = renderPicker();

    getDialogOptions().onDismiss!();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });

  it('closes if the dialog fails to open, so the next press opens it again', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
    const { onClose } = renderPicker();

    getDialogOptions().onError!(new Error('No activity'));

    expect(onClose).toHaveBeenCalled();
  });
}

if (Platform.OS === 'ios') {
  const getNativeProps = () => jest.mocked(NativeDateTimePicker).mock.lastCall![0];

  it("shows the value and its maximum in the app's theme", () => {
    renderPicker();

    expect(getNativeProps()).toMatchObject({ value: NOW, maximumDate: NOW, themeVariant: 'dark' });
  });

  it('shows a date in a locale that puts the day first', () => {
    renderPicker('date');

    expect(getNativeProps()).toMatchObject({ locale: 'en-IN' });
  });

  it("shows a time in the device's clock format", () => {
    renderPicker('time');

    expect(getNativeProps()).toMatchObject({ locale: undefined });
  });

  it('reports the picked date and stays open', () => {
    const { onChange, onClose } = renderPicker();

    getNativeProps().onValueChange!(CHANGE_EVENT, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(onClose).not.toHaveBeenCalled();
  });
}
