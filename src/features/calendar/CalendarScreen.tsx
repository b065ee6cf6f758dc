import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, ScrollView } from 'react-native';

import { BatchList } from '@/components/BatchList';
import { QueryResult } from '@/components/QueryResult';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { getElapsedMonthRange } from '@/lib/months';
import type { BatchSummary } from '@/lib/types';
import { Column, Row } from '@/ui/Flex';
import { Screen, screenContentStyles } from '@/ui/Screen';
import { useLayout } from '@/ui/useLayout';

import { DayHeader } from './DayHeader';
import { EmptyDay } from './EmptyDay';
import { loadCalendarMonth } from './loadCalendarMonth';
import { MonthCard } from './MonthCard';
import { useSelectedDate } from './useSelectedDate';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { hasTwoPanes } = useLayout();
  const singlePaneRef = useRef<FlatList<BatchSummary>>(null);
  // Rotation remounts the month card, so the state of its picker is kept here.
  const [pickerYear, setPickerYear] = useState<number | null>(null);

  const selection = useSelectedDate(() => {
    setPickerYear(null);
    singlePaneRef.current?.scrollToOffset({ offset: 0, animated: false });
  });
  const { selectedDate, today } = selection;

  const monthRange = getElapsedMonthRange(selectedDate, today);
  const query = useDatabaseQuery(['calendarMonth', monthRange], (database) =>
    loadCalendarMonth(database, monthRange)
  );
  const month = query.isSuccess ? query.data : undefined;
  const batches = month?.days[selectedDate]?.batches ?? [];

  const statusKey = monthRange.endDate === today ? 'batchesThisMonth' : 'batchesPastMonth';
  const status = month
    ? t(`calendar.${statusKey}`, { count: month.batchCount })
    : formatDate(selectedDate, 'monthYear');

  const monthCard = (
    <MonthCard
      selection={selection}
      days={month?.days ?? {}}
      pickerYear={pickerYear}
      onPickerYearChange={setPickerYear}
    />
  );
  const daySummary = <DayHeader date={selectedDate} batches={batches} />;
  const emptyState = (
    <QueryResult query={query}>{() => <EmptyDay date={selectedDate} today={today} />}</QueryResult>
  );

  return (
    <Screen title={t('common.tabs.calendar')} status={status}>
      {hasTwoPanes ? (
        <Row flex={1} align="stretch">
          <Column flex={1}>
            <ScrollView contentContainerStyle={screenContentStyles.leftPane}>
              {monthCard}
            </ScrollView>
          </Column>
          <Column flex={1}>
            <BatchList
              key={selectedDate}
              batches={batches}
              header={daySummary}
              emptyState={emptyState}
              contentContainerStyle={screenContentStyles.rightPane}
            />
          </Column>
        </Row>
      ) : (
        <BatchList
          ref={singlePaneRef}
          batches={batches}
          header={
            <Column gap="lg">
              {monthCard}
              {daySummary}
            </Column>
          }
          emptyState={emptyState}
          contentContainerStyle={screenContentStyles.singlePane}
        />
      )}
    </Screen>
  );
}
