import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BatchList } from '@/components/BatchList';
import { QueryResult } from '@/components/QueryResult';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { getElapsedMonthRange } from '@/lib/months';
import { Column, Row } from '@/ui/Flex';
import { Screen, screenContentStyles } from '@/ui/Screen';
import { useLayout } from '@/ui/useLayout';

import { DaySummary } from './DaySummary';
import { EmptyDay } from './EmptyDay';
import { loadCalendarMonth } from './loadCalendarMonth';
import { MonthCard } from './MonthCard';
import { useSelectedDate } from './useSelectedDate';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { hasTwoPanes } = useLayout();
  const selection = useSelectedDate();
  const { selectedDate, today } = selection;

  const monthRange = getElapsedMonthRange(selectedDate, today);
  const query = useDatabaseQuery(['calendarMonth', monthRange], (database) =>
    loadCalendarMonth(database, monthRange)
  );
  const month = query.isSuccess ? query.data : undefined;
  const batches = month?.days[selectedDate]?.batches ?? [];

  const statusKey = monthRange.endDate === today ? 'batchesThisMonth' : 'batchesInMonth';
  const monthName = formatDate(selectedDate, 'month');
  const status = month
    ? t(`calendar.${statusKey}`, { count: month.batchCount, month: monthName })
    : formatDate(selectedDate, 'monthYear');

  const monthCard = <MonthCard selection={selection} days={month?.days ?? {}} />;
  const daySummary = <DaySummary date={selectedDate} batches={batches} />;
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
