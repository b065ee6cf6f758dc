import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/RecordLoader';
import { SweetPhoto } from '@/components/SweetPhoto';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { BatchUnit } from '@/lib/units';
import { type InsightsFilters, useInsightsFilters } from '@/state/insightsFilters';
import { Sheet } from '@/ui/sheet/Sheet';
import { useLayout } from '@/ui/useLayout';

import { FilterBar } from './FilterBar';
import { loadSweetAnalysis } from './model/loadSweetAnalysis';
import { SweetAnalysisContent } from './SweetAnalysisContent';
import { useRangeLabel } from './useRangeLabel';

interface SweetAnalysisScreenProps {
  sweetId: string;
  /** `null` stands for the sweet's most-used unit. */
  initialUnit: BatchUnit | null;
}

/** Starts with the range of Insights. Its own filter changes leave Insights as it was. */
export function SweetAnalysisScreen({ sweetId, initialUnit }: SweetAnalysisScreenProps): ReactNode {
  const { t } = useTranslation();
  const { hasTwoPanes, isTablet } = useLayout();
  const closeRoute = useCloseRoute();
  const today = useCurrentDate();
  const [filters, setFilters] = useState<InsightsFilters>({
    dayCount: useInsightsFilters((insightsFilters) => insightsFilters.dayCount),
    unit: initialUnit,
  });
  const rangeLabel = useRangeLabel(today, filters.dayCount);
  const query = useDatabaseQuery(
    ['sweetAnalysis', sweetId, today, filters.dayCount],
    (database) => loadSweetAnalysis(database, sweetId, today, filters.dayCount),
    { keepsPreviousData: true }
  );

  return (
    <RecordLoader query={query} title={t('insights.analysis.title')}>
      {(analysis) => (
        <Sheet
          isFullHeight
          width={hasTwoPanes ? 'full' : 'medium'}
          title={analysis.sweet.name}
          status={t('insights.analysis.status', { range: rangeLabel })}
          leading={<SweetPhoto name={analysis.sweet.name} photoUri={analysis.sweet.photoUri} />}
          onClose={closeRoute}
        >
          <SweetAnalysisContent
            analysis={analysis}
            preferredUnit={filters.unit}
            filterBar={
              <FilterBar
                filters={filters}
                period={analysis.period}
                isCondensed={!isTablet}
                onChange={setFilters}
              />
            }
          />
        </Sheet>
      )}
    </RecordLoader>
  );
}
