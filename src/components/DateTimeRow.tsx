import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { toLocalDate, toLocalDateTime } from '@/lib/dates';
import type { DateTimePickerProps } from '@/services/types';
import { useTheme } from '@/ui/ThemeProvider';
import { ValueRow } from '@/ui/ValueRow';

type DateTimeRowProps = Pick<
  DateTimePickerProps,
  'mode' | 'label' | 'value' | 'maximumDate' | 'onChange'
>;

/** A list row that shows a date or a time and opens the system's picker for it. */
export function DateTimeRow(props: DateTimeRowProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const { colorScheme } = useTheme();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { mode, label, value } = props;
  const valueText =
    mode === 'date'
      ? formatDate(toLocalDate(value), 'dayMonthYear')
      : formatTime(toLocalDateTime(value));

  return (
    <>
      <ValueRow
        icon={mode === 'date' ? CalendarDays : Clock}
        title={label}
        value={valueText}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <DateTimePicker
          {...props}
          language={language}
          colorScheme={colorScheme}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
