import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BatchList } from '@/components/BatchList';
import { Column, Row } from '@/ui/Flex';
import { screenContentStyles } from '@/ui/Screen';
import { SectionHeading } from '@/ui/SectionHeading';
import { useLayout } from '@/ui/useLayout';

import { DraftNotices } from './DraftNotices';
import { EmptyDayCard } from './EmptyDayCard';
import { ExportReminder } from './ExportReminder';
import { FrequentSweets } from './FrequentSweets';
import type { DashboardData } from './loadDashboard';
import { TodayCard } from './TodayCard';

/** The Dashboard of a shop that has sweets, in one pane or two. */
export function DashboardContent({
  todayBatches,
  trend,
  frequentSweets,
}: DashboardData): ReactNode {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const hasBatches = todayBatches.length > 0;

  const summary = (
    <>
      <DraftNotices />
      {hasBatches ? (
        <TodayCard batches={todayBatches} trend={trend} />
      ) : (
        <EmptyDayCard trend={trend} />
      )}
      <ExportReminder />
    </>
  );
  const tiles = frequentSweets.length > 0 && <FrequentSweets latestBatches={frequentSweets} />;

  if (!hasTwoPanes || (!hasBatches && !tiles)) {
    const header = (
      <Column gap="lg">
        {summary}
        {tiles}
        {hasBatches && <SectionHeading>{t('common.batches')}</SectionHeading>}
      </Column>
    );
    return (
      <BatchList
        batches={todayBatches}
        header={header}
        contentContainerStyle={screenContentStyles.singlePane}
      />
    );
  }

  return (
    <Row flex={1} align="stretch">
      <Column flex={9}>
        <ScrollView contentContainerStyle={screenContentStyles.leftPane}>
          <Column gap="lg">
            {summary}
            {hasBatches && tiles}
          </Column>
        </ScrollView>
      </Column>
      <Column flex={10}>
        {hasBatches ? (
          <BatchList batches={todayBatches} contentContainerStyle={screenContentStyles.rightPane} />
        ) : (
          <ScrollView contentContainerStyle={screenContentStyles.rightPane}>{tiles}</ScrollView>
        )}
      </Column>
    </Row>
  );
}
