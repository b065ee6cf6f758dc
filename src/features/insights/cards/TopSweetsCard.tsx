import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WasteBadge } from '@/components/WasteBadge';
import { useFormatters } from '@/hooks/useFormatters';
import { useWasteStatus } from '@/hooks/useWasteStatus';

import { BreakdownCard } from './BreakdownCard';
import { SweetRow } from './SweetRow';
import type { RankedSweetTotals } from '../model/sweetRankings';

function TopSweetRow({ totals }: { totals: RankedSweetTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, formatUnit } = useFormatters();
  const { accessibilityLabel } = useWasteStatus(totals);

  return (
    <SweetRow
      sweet={totals}
      unit={totals.unit}
      subtitle={t('insights.wasteOfProduced', {
        waste: formatQuantity(totals.totalWaste),
        produced: formatQuantity(totals.produced),
        unit: formatUnit(totals.unit),
      })}
      figureLabel={accessibilityLabel}
    >
      <WasteBadge figures={totals} />
    </SweetRow>
  );
}

/** `sweetTotals` must share one unit. */
export function TopSweetsCard({ sweetTotals }: { sweetTotals: RankedSweetTotals[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <BreakdownCard title={t('insights.topSweets')} collapsedRowCount={3}>
      {sweetTotals.map((totals) => (
        <TopSweetRow key={totals.sweetId} totals={totals} />
      ))}
    </BreakdownCard>
  );
}
