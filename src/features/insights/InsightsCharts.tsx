import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProductionChart } from '@/components/charts/ProductionChart';
import { useDaySelection } from '@/components/charts/useDaySelection';
import { WasteChart } from '@/components/charts/WasteChart';
import type { LocalDate } from '@/lib/types';

import type { UnitSummary } from './model/period';

/** Opens the Calendar tab at `date`, closing any sheets above the tabs. */
function openCalendar(date: LocalDate): void {
  const href = { pathname: '/calendar', params: { date } } as const;

  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}

interface InsightsChartsProps {
  summary: UnitSummary;
  hasProductionChart?: boolean;
}

/** The charts own their selection, so selecting a day renders no other card. */
export function InsightsCharts({
  summary: { days, unit },
  hasProductionChart = false,
}: InsightsChartsProps): ReactNode {
  const selection = useDaySelection(days);
  const chartProps = { days, unit, selection, onViewDay: openCalendar };

  return (
    <>
      {hasProductionChart && <ProductionChart {...chartProps} />}
      <WasteChart {...chartProps} />
    </>
  );
}
