import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { convertToDisplayAmount } from '@/lib/ingredientTotals';
import { THOUSANDTHS_PER_UNIT } from '@/lib/quantity';
import type { Ingredient } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import { Figure } from '@/ui/Figure';

import { BreakdownCard } from './BreakdownCard';
import { BreakdownRow } from './BreakdownRow';
import { ChangeBadge } from './ChangeBadge';
import { type IngredientRatio, REFERENCE_QUANTITIES } from '../model/ingredientRatios';

function RatioRow({ name, ratio }: { name: string; ratio: IngredientRatio }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatPercent, formatQuantity, formatUnit } = useFormatters();

  const current = convertToDisplayAmount(ratio);
  const previous =
    ratio.previousAmount !== null &&
    convertToDisplayAmount({ amount: ratio.previousAmount, unit: ratio.unit });
  const subtitle = previous
    ? t('insights.analysis.previousAmount', {
        amount: formatAmount(previous.amount, previous.unit),
      })
    : t('insights.analysis.noPreviousAmount');

  return (
    <BreakdownRow accessible title={name} subtitle={subtitle}>
      {ratio.changePermille !== null && (
        <ChangeBadge change={ratio.changePermille} formatMagnitude={formatPercent} />
      )}
      <Figure value={formatQuantity(current.amount)} unit={formatUnit(current.unit)} />
    </BreakdownRow>
  );
}

interface IngredientRatiosCardProps {
  ratios: IngredientRatio[];
  unit: BatchUnit;
  ingredients: Ingredient[];
}

/** Each ingredient used per reference quantity produced, beside the previous period's amount. */
export function IngredientRatiosCard({
  ratios,
  unit,
  ingredients,
}: IngredientRatiosCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNameById, formatUnit } = useFormatters();
  const quantity = REFERENCE_QUANTITIES[unit];
  const amount =
    quantity === THOUSANDTHS_PER_UNIT ? formatUnit(unit) : formatAmount(quantity, unit);

  return (
    <BreakdownCard
      title={t('insights.analysis.ratiosTitle', { amount })}
      caption={ratios.length > 0 ? t('insights.analysis.ratiosCaption') : undefined}
      emptyMessage={t('insights.noIngredients')}
    >
      {ratios.map((ratio) => (
        <RatioRow
          key={`${ratio.ingredientId} ${ratio.unit}`}
          name={formatNameById(ingredients, ratio.ingredientId)}
          ratio={ratio}
        />
      ))}
    </BreakdownCard>
  );
}
