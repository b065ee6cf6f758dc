import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { QueryResult } from '@/components/QueryResult';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useInsightsFilters } from '@/state/insightsFilters';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { useTheme } from '@/ui/ThemeProvider';
import { useLayout } from '@/ui/useLayout';

import { FilterBar } from './FilterBar';
import { InsightsContent } from './InsightsContent';
import { loadInsights } from './model/loadInsights';
import { useRangeLabel } from './useRangeLabel';

/** The window width from which every filter fits the header at the normal text size, in dp. */
const MIN_WIDTH_WITH_HEADER_FILTERS = 1040;

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { isCompact, hasTwoPanes } = useLayout();
  const { width } = useWindowDimensions();
  const today = useCurrentDate();
  const filters = useInsightsFilters();
  const rangeLabel = useRangeLabel(today, filters.dayCount);
  const query = useDatabaseQuery(
    ['insights', today, filters.dayCount],
    (database) => loadInsights(database, today, filters.dayCount),
    { keepsPreviousData: true }
  );

  const hasHeaderFilters = width >= MIN_WIDTH_WITH_HEADER_FILTERS * textScale;
  const filterBar = query.isSuccess && (
    <FilterBar
      filters={filters}
      period={query.data.period}
      isCondensed={!hasHeaderFilters && (isCompact || hasTwoPanes)}
      onChange={useInsightsFilters.setState}
    />
  );
  const actions = (
    <>
      {hasHeaderFilters && filterBar}
      <IconButton
        icon={FileText}
        label={t('insights.openReport')}
        onPress={() => router.navigate('/report')}
      />
    </>
  );

  return (
    <Screen title={t('common.tabs.insights')} status={rangeLabel} actions={actions}>
      <QueryResult query={query}>
        {(insights) => (
          <InsightsContent
            insights={insights}
            preferredUnit={filters.unit}
            filterBar={!hasHeaderFilters && filterBar}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
