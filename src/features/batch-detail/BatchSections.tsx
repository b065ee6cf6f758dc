import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatchDetail } from '@/db/batchDetail';
import { useFormatters } from '@/hooks/useFormatters';
import { calculateWasteValue } from '@/lib/wasteValue';
import { calculateBatchYield } from '@/lib/yield';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Figure } from '@/ui/Figure';
import { Column, Row } from '@/ui/Flex';
import { ListCard } from '@/ui/ListCard';
import { ListRow } from '@/ui/ListRow';
import { SectionHeading } from '@/ui/SectionHeading';

function SectionRows({
  emptyMessage,
  children,
}: {
  emptyMessage: string;
  children: ReactNode[];
}): ReactNode {
  if (children.length === 0) {
    return (
      <Card>
        <AppText color="textSecondary">{emptyMessage}</AppText>
      </Card>
    );
  }
  return <ListCard>{children}</ListCard>;
}

export function WasteSection({
  batch,
  reasons,
}: Pick<BatchDetail, 'batch' | 'reasons'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNameById, formatQuantity, formatUnit } = useFormatters();
  const { totalWaste } = calculateBatchYield(batch);
  const wasteValue = calculateWasteValue({ totalWaste, unitValue: batch.unitValue });

  return (
    <>
      <Row gap="md" justify="space-between" wrap>
        <Column>
          <SectionHeading>{t('common.waste')}</SectionHeading>
          {wasteValue !== null && totalWaste > 0 && (
            <AppText variant="bodySmall" color="textSecondary">
              {t('common.worth', { value: formatMoney(wasteValue) })}
            </AppText>
          )}
        </Column>
        <Chip
          tone="waste"
          icon={Plus}
          label={t('common.addWaste')}
          onPress={() => router.navigate(`/batch/${batch.id}/waste`)}
        />
      </Row>
      <SectionRows emptyMessage={t('batchDetail.noWaste')}>
        {batch.waste.map((entry) => (
          <ListRow
            key={entry.id}
            title={formatNameById(reasons, entry.reasonId)}
            subtitle={entry.note}
            trailing={
              <Figure value={formatQuantity(entry.quantity)} unit={formatUnit(batch.unit)} />
            }
          />
        ))}
      </SectionRows>
    </>
  );
}

export function IngredientsSection({
  batch,
  ingredients,
}: Pick<BatchDetail, 'batch' | 'ingredients'>): ReactNode {
  const { t } = useTranslation();
  const { formatNameById, formatQuantity, formatUnit } = useFormatters();

  return (
    <>
      <SectionHeading>{t('common.ingredients')}</SectionHeading>
      <SectionRows emptyMessage={t('batchDetail.noIngredients')}>
        {batch.ingredients.map((row) => (
          <ListRow
            key={row.id}
            title={formatNameById(ingredients, row.ingredientId)}
            trailing={<Figure value={formatQuantity(row.amount)} unit={formatUnit(row.unit)} />}
          />
        ))}
      </SectionRows>
    </>
  );
}

export function NotesSection({ notes }: { notes: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeading>{t('common.notes')}</SectionHeading>
      <Card>
        <AppText variant="bodyLarge">{notes}</AppText>
      </Card>
    </>
  );
}
