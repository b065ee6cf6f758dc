import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/services/types';
import { fonts, palettes, radii, spacing } from '@/theme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  maximumDate,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactNode {
  const colors = palettes[colorScheme];

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      max={maximumDate && format(maximumDate, INPUT_FORMATS[mode])}
      onChange={(event) => {
        const date = parse(event.target.value, INPUT_FORMATS[mode], value);
        if (isValid(date)) {
          onChange(date);
        }
      }}
      style={{
        marginBottom: spacing.md,
        padding: spacing.md,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.input,
        font: `17px ${fonts.regular.family}`,
        color: colors.text,
        background: colors.background,
        colorScheme,
      }}
    />
  );
}
