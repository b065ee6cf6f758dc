import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WasteValueSummary } from '@/components/WasteValueSummary';
import { useFormatters } from '@/hooks/useFormatters';
import type { WasteValueTotal } from '@/lib/wasteValue';
import { Divider } from '@/ui/Divider';
import { Figure } from '@/ui/Figure';

import { BreakdownCard } from './BreakdownCard';
import { SweetRow } from './SweetRow';
import type { SweetWasteValue } from '../model/sweetRankings';

interface WasteValueCardProps {
  total: WasteValueTotal;
  sweetValues: SweetWasteValue[];
}

/** The value of the waste over batches of every unit, and the sweets with the highest value. */
export function WasteValueCard({ total, sweetValues }: WasteValueCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const header = (
    <>
      <WasteValueSummary total={total} />
      {sweetValues.length > 0 && <Divider />}
    </>
  );

  return (
    <BreakdownCard
      title={t('insights.wasteValue')}
      caption={t('insights.allBatches')}
      header={header}
      collapsedRowCount={3}
    >
      {sweetValues.map(({ value, unvaluedBatchCount, ...sweet }) => (
        <SweetRow
          key={sweet.sweetId}
          sweet={sweet}
          subtitle={
            unvaluedBatchCount > 0
              ? t('common.unvaluedBatches', { count: unvaluedBatchCount })
              : undefined
          }
          figureLabel={formatMoney(value)}
        >
          <Figure value={formatMoney(value)} />
        </SweetRow>
      ))}
    </BreakdownCard>
  );
}
