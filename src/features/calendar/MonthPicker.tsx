import { parseISO } from 'date-fns/parseISO';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { toLocalDate } from '@/lib/dates';
import type { LocalDate } from '@/lib/types';
import { spacing } from '@/theme';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Flex';

import { PeriodHeader } from './PeriodHeader';

const MONTHS_PER_YEAR = 12;
const COLUMN_COUNT = 3;

/** Each month is given as its first day. */
interface MonthPickerProps {
  year: number;
  selectedMonth: LocalDate;
  currentMonth: LocalDate;
  onYearChange: (year: number) => void;
  onSelect: (month: LocalDate) => void;
  onClose: () => void;
}

export function MonthPicker({
  year,
  selectedMonth,
  currentMonth,
  onYearChange,
  onSelect,
  onClose,
}: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const months = times(MONTHS_PER_YEAR, (monthIndex) => toLocalDate(new Date(year, monthIndex)));

  return (
    <Column gap="md">
      <PeriodHeader
        period="year"
        title={String(year)}
        hasNext={year < parseISO(currentMonth).getFullYear()}
        onStep={(yearCount) => onYearChange(year + yearCount)}
        onTitlePress={onClose}
      />
      <Column role="radiogroup" aria-label={t('calendar.months')} gap="sm">
        {chunk(months, COLUMN_COUNT).map((rowMonths, rowIndex) => (
          <Row key={rowIndex} gap="sm">
            {rowMonths.map((month) => (
              <Chip
                key={month}
                role="radio"
                aria-checked={month === selectedMonth}
                label={formatDate(month, 'month')}
                accessibilityLabel={formatDate(month, 'monthYear')}
                tone={month === selectedMonth ? 'selected' : 'neutral'}
                disabled={month > currentMonth}
                onPress={() => onSelect(month)}
                style={styles.month}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ month: { flex: 1, paddingHorizontal: spacing.xs } });
