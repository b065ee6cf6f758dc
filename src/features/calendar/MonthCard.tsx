import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { addMonthsToDate, getMonthStart } from '@/lib/months';
import type { LocalDate } from '@/lib/types';
import { useWasteTarget } from '@/state/preferences';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Flex';

import type { CalendarDays } from './loadCalendarMonth';
import { MonthGrid } from './MonthGrid';
import { MonthPicker } from './MonthPicker';
import { PeriodHeader } from './PeriodHeader';
import { TargetLegend } from './TargetLegend';
import type { DateSelection } from './useSelectedDate';

interface MonthCardProps {
  selection: DateSelection;
  days: CalendarDays;
  /** The year that the month picker shows; `null` while the picker is closed. */
  pickerYear: number | null;
  onPickerYearChange: (year: number | null) => void;
}

/** The month of the selected day, or the picker for another month. */
export function MonthCard({
  selection,
  days,
  pickerYear,
  onPickerYearChange,
}: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const wasteTarget = useWasteTarget();

  const { today, selectedDate, selectDate } = selection;
  const selectedMonth = getMonthStart(selectedDate);
  const currentMonth = getMonthStart(today);
  const isPastMonth = selectedMonth < currentMonth;

  function selectMonth(month: LocalDate): void {
    if (month !== selectedMonth) {
      selectDate(month === currentMonth ? today : month);
    }
    onPickerYearChange(null);
  }

  if (pickerYear !== null) {
    return (
      <Card style={styles.card}>
        <MonthPicker
          year={pickerYear}
          selectedMonth={selectedMonth}
          currentMonth={currentMonth}
          onYearChange={onPickerYearChange}
          onSelect={selectMonth}
          onClose={() => onPickerYearChange(null)}
        />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <PeriodHeader
        period="month"
        title={formatDate(selectedDate, 'monthYear')}
        hasNext={isPastMonth}
        onStep={(monthCount) => selectDate(addMonthsToDate(selectedDate, monthCount))}
        onTitlePress={() => onPickerYearChange(parseISO(selectedDate).getFullYear())}
      />
      <MonthGrid selection={selection} days={days} />
      {(wasteTarget !== null || isPastMonth) && (
        <Row gap="sm" justify="space-between" wrap>
          {wasteTarget !== null && <TargetLegend wasteTarget={wasteTarget} />}
          {isPastMonth && (
            <Chip label={t('calendar.goToToday')} onPress={() => selectDate(today)} />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md, gap: spacing.sm } });
