import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { BatchUnit } from '@/lib/units';
import { Button } from '@/ui/Button';
import { Columns } from '@/ui/Columns';
import { Column } from '@/ui/Flex';
import { screenContentStyles } from '@/ui/Screen';
import { useLayout } from '@/ui/useLayout';

import { IngredientTotalsCard } from './cards/IngredientTotalsCard';
import { ReasonsCard } from './cards/ReasonsCard';
import { SummaryCard } from './cards/SummaryCard';
import { TopSweetsCard } from './cards/TopSweetsCard';
import { WasteSources } from './cards/WasteSources';
import { WasteValueCard } from './cards/WasteValueCard';
import { EmptyPeriod } from './EmptyPeriod';
import { InsightsCharts } from './InsightsCharts';
import type { InsightsData } from './model/loadInsights';
import { filterByUnit, selectUnitSummary } from './model/period';
import { Panes } from './Panes';

interface InsightsContentProps {
  insights: InsightsData;
  preferredUnit: BatchUnit | null;
  /** Shown above the cards. */
  filterBar: ReactNode;
}

/** The cards of Insights, in one pane or two. */
export function InsightsContent({
  insights,
  preferredUnit,
  filterBar,
}: InsightsContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatNameById } = useFormatters();
  const { isCompact, hasTwoPanes } = useLayout();
  const summary = selectUnitSummary(insights.period, preferredUnit);

  if (!summary) {
    return (
      <EmptyPeriod filterBar={filterBar} message={t('insights.empty.message')}>
        <Button
          icon={Plus}
          label={t(insights.hasSweets ? 'common.logBatch' : 'common.addSweet')}
          onPress={() => router.navigate(insights.hasSweets ? '/batch/new' : '/sweet/new')}
        />
      </EmptyPeriod>
    );
  }

  const sweetTotals = filterByUnit(insights.sweetTotals, summary.unit);
  const [topSweet] = sweetTotals;
  const [topReason] = summary.reasonTotals;

  const breakdowns = (
    <Columns
      isSideBySide={!isCompact && !hasTwoPanes}
      first={
        <>
          <ReasonsCard summary={summary} reasons={insights.reasons} />
          <TopSweetsCard sweetTotals={sweetTotals} />
        </>
      }
      second={
        <>
          {insights.wasteValue && (
            <WasteValueCard total={insights.wasteValue} sweetValues={insights.sweetWasteValues} />
          )}
          <IngredientTotalsCard
            totals={insights.ingredientTotals}
            ingredients={insights.ingredients}
          />
        </>
      }
    />
  );

  return (
    <Panes sideContent={hasTwoPanes && breakdowns}>
      <ScrollView
        contentContainerStyle={screenContentStyles[hasTwoPanes ? 'leftPane' : 'singlePane']}
      >
        <Column gap="md">
          {filterBar}
          <SummaryCard summary={summary}>
            {!hasTwoPanes && topSweet && topReason && (
              <WasteSources
                sweetName={topSweet.sweetName}
                reasonName={formatNameById(insights.reasons, topReason.reasonId)}
              />
            )}
          </SummaryCard>
          <InsightsCharts hasProductionChart summary={summary} />
          {!hasTwoPanes && breakdowns}
        </Column>
      </ScrollView>
    </Panes>
  );
}
