import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { convertToDisplayAmount, type IngredientTotal } from '@/lib/ingredientTotals';
import type { Ingredient } from '@/lib/types';
import { Figure } from '@/ui/Figure';

import { BreakdownCard } from './BreakdownCard';
import { BreakdownRow } from './BreakdownRow';

interface IngredientTotalsCardProps {
  totals: IngredientTotal[];
  ingredients: Ingredient[];
}

export function IngredientTotalsCard({
  totals,
  ingredients,
}: IngredientTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNameById, formatQuantity, formatUnit } = useFormatters();

  return (
    <BreakdownCard
      title={t('insights.ingredientsUsed')}
      caption={t('insights.allBatches')}
      emptyMessage={t('insights.noIngredients')}
    >
      {totals.map((total) => {
        const { amount, unit } = convertToDisplayAmount(total);
        return (
          <BreakdownRow
            key={`${total.ingredientId} ${total.unit}`}
            accessible
            title={formatNameById(ingredients, total.ingredientId)}
          >
            <Figure value={formatQuantity(amount)} unit={formatUnit(unit)} />
          </BreakdownRow>
        );
      })}
    </BreakdownCard>
  );
}
