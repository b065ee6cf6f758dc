import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { addMonthsToDate, getMonthStart } from '@/lib/months';
import type { LocalDate } from '@/lib/types';
import { usePreferences } from '@/state/preferences';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Flex';

import type { CalendarDays } from './loadCalendarMonth';
import { MonthGrid } from './MonthGrid';
import { MonthPicker } from './MonthPicker';
import { PeriodHeader } from './PeriodHeader';
import { TargetLegend } from './TargetMark';
import type { DateSelection } from './useSelectedDate';

interface MonthCardProps {
  selection: DateSelection;
  days: CalendarDays;
}

/** The month of the selected day, or in its place the picker for another month. */
export function MonthCard({ selection, days }: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const wasteTarget = usePreferences((preferences) => preferences.wasteTarget);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { today, selectedDate, selectDate } = selection;
  const selectedMonth = getMonthStart(selectedDate);
  const currentMonth = getMonthStart(today);
  const isPastMonth = selectedMonth < currentMonth;

  // A link from another tab must show its day, not a picker that was left open.
  useFocusEffect(useCallback(() => () => setIsPickerOpen(false), []));

  function selectMonth(month: LocalDate): void {
    selectDate(month === currentMonth ? today : month);
    setIsPickerOpen(false);
  }

  if (isPickerOpen) {
    return (
      <Card style={styles.card}>
        <MonthPicker
          selectedMonth={selectedMonth}
          currentMonth={currentMonth}
          onSelect={selectMonth}
          onClose={() => setIsPickerOpen(false)}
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
        onTitlePress={() => setIsPickerOpen(true)}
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
