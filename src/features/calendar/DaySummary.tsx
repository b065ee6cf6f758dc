import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareDayButton } from '@/components/daily-summary/ShareDayButton';
import { TotalsTable } from '@/components/TotalsTable';
import { useFormatters } from '@/hooks/useFormatters';
import type { BatchSummary, LocalDate } from '@/lib/types';
import { AppText } from '@/ui/AppText';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { useTheme } from '@/ui/ThemeProvider';

interface DaySummaryProps {
  date: LocalDate;
  batches: BatchSummary[];
}

/** The heading of a day, with its actions and totals if it has batches. */
export function DaySummary({ date, batches }: DaySummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { targetSize } = useTheme();
  const hasBatches = batches.length > 0;

  return (
    <Column gap="md">
      <Row gap="md" style={{ minHeight: targetSize }}>
        <Column flex={1}>
          <AppText role="heading" variant="titleSmall">
            {formatDate(date, 'longWeekdayDate')}
          </AppText>
        </Column>
        {hasBatches && <ShareDayButton date={date} />}
        {hasBatches && (
          <IconButton
            icon={Plus}
            label={t('common.logBatch')}
            onPress={() => router.navigate(`/batch/new?date=${date}`)}
          />
        )}
      </Row>
      {hasBatches && <TotalsTable batches={batches} />}
    </Column>
  );
}
