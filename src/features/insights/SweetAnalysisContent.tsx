import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchList } from '@/components/BatchList';
import { WasteValueSummary } from '@/components/WasteValueSummary';
import { useFormatters } from '@/hooks/useFormatters';
import type { BatchUnit } from '@/lib/units';
import { sumWasteValues } from '@/lib/wasteValue';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Flex';
import { screenContentStyles } from '@/ui/Screen';
import { SectionHeading } from '@/ui/SectionHeading';
import { useLayout } from '@/ui/useLayout';

import { IngredientRatiosCard } from './cards/IngredientRatiosCard';
import { ReasonsCard } from './cards/ReasonsCard';
import { SummaryCard } from './cards/SummaryCard';
import { EmptyPeriod } from './EmptyPeriod';
import { InsightsCharts } from './InsightsCharts';
import type { SweetAnalysis } from './model/loadSweetAnalysis';
import { filterByUnit, selectUnitSummary } from './model/period';
import { Panes } from './Panes';

interface SweetAnalysisContentProps {
  analysis: SweetAnalysis;
  preferredUnit: BatchUnit | null;
  /** Shown above the cards. */
  filterBar: ReactNode;
}

/** The cards and batches of a sweet's yield analysis, in one pane or two. */
export function SweetAnalysisContent({
  analysis,
  preferredUnit,
  filterBar,
}: SweetAnalysisContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { hasTwoPanes } = useLayout();
  const summary = selectUnitSummary(analysis.period, preferredUnit);

  if (!summary) {
    return <EmptyPeriod filterBar={filterBar} message={t('insights.analysis.emptyMessage')} />;
  }

  const batches = filterByUnit(analysis.batches, summary.unit);
  const wasteValue = sumWasteValues(batches);

  const breakdowns = (
    <Column gap="md">
      <ReasonsCard summary={summary} reasons={analysis.reasons} />
      {wasteValue && (
        <Card>
          <WasteValueSummary total={wasteValue} />
        </Card>
      )}
      <IngredientRatiosCard
        ratios={analysis.ratiosByUnit[summary.unit] ?? []}
        unit={summary.unit}
        ingredients={analysis.ingredients}
      />
    </Column>
  );
  const header = (
    <Column gap="md">
      {filterBar}
      <SummaryCard summary={summary} />
      <InsightsCharts summary={summary} />
      {!hasTwoPanes && breakdowns}
      <SectionHeading>{t('common.batchCount', { count: batches.length })}</SectionHeading>
    </Column>
  );

  return (
    <Panes sideContent={hasTwoPanes && breakdowns}>
      <BatchList
        batches={batches}
        header={header}
        formatRowTitle={(batch) => formatDate(batch.producedDate, 'shortWeekdayDate')}
        contentContainerStyle={screenContentStyles[hasTwoPanes ? 'leftPane' : 'singlePane']}
      />
    </Panes>
  );
}
