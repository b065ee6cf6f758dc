import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { getMonthRange } from '@/lib/months';
import { AppText } from '@/ui/AppText';
import { Column, Row } from '@/ui/Flex';
import { useLayout } from '@/ui/useLayout';

import { DayCell } from './DayCell';
import type { CalendarDays } from './loadCalendarMonth';
import { listMonthWeeks } from './monthLayout';
import type { DateSelection } from './useSelectedDate';

interface MonthGridProps {
  selection: DateSelection;
  days: CalendarDays;
}

export function MonthGrid({ selection, days }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isTablet } = useLayout();
  const { weekStartsOn } = useServices().locale;
  const { startDate, endDate } = getMonthRange(selection.selectedDate);
  const weeks = listMonthWeeks(selection.selectedDate, weekStartsOn);

  return (
    <Column role="radiogroup" aria-label={t('calendar.days')} gap="xs">
      <Row aria-hidden gap="xs">
        {weeks[0]?.map((date) => (
          <Column key={date} flex={1} align="center">
            <AppText variant="labelSmall" color="textSecondary" isFixedSize={!isTablet}>
              {formatDate(date, 'weekday')}
            </AppText>
          </Column>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} gap="xs" align="stretch">
          {week.map((date) => (
            <Column key={date} flex={1}>
              {date >= startDate && date <= endDate && (
                <DayCell
                  date={date}
                  day={days[date]}
                  today={selection.today}
                  isSelected={date === selection.selectedDate}
                  onSelect={selection.selectDate}
                />
              )}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
