import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareDayButton } from '@/components/daily-summary/ShareDayButton';
import { TotalsTable } from '@/components/TotalsTable';
import { useFormatters } from '@/hooks/useFormatters';
import type { BatchSummary, LocalDate } from '@/lib/types';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { SectionHeading } from '@/ui/SectionHeading';

interface DayHeaderProps {
  date: LocalDate;
  batches: BatchSummary[];
}

/** The heading of a day with its actions, and its totals if it has batches. */
export function DayHeader({ date, batches }: DayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const dateText = useFormatters().formatDate(date, 'longWeekdayDate');
  // The no-break space makes a long heading wrap after the weekday.
  const heading = dateText.replace(/(\d) /, '$1\u00a0');
  const hasBatches = batches.length > 0;

  return (
    <Column gap="md">
      <Row gap="md">
        <Column flex={1}>
          <SectionHeading>{heading}</SectionHeading>
        </Column>
        {hasBatches && <ShareDayButton date={date} />}
        <IconButton
          icon={Plus}
          label={t('calendar.logBatchOn', { date: dateText })}
          onPress={() => router.navigate(`/batch/new?date=${date}`)}
        />
      </Row>
      {hasBatches && <TotalsTable batches={batches} />}
    </Column>
  );
}
