import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SweetTile } from '@/components/SweetTile';
import { useFormatters } from '@/hooks/useFormatters';
import { type BatchSummary } from '@/lib/types';

export const FrequentSweetTile = memo(function FrequentSweetTile({
  latestBatch,
}: {
  latestBatch: BatchSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { id, sweetName, photoUri, quantityProduced, unit } = latestBatch;
  const amount = useFormatters().formatAmount(quantityProduced, unit);

  return (
    <SweetTile
      name={sweetName}
      photoUri={photoUri}
      subtitle={amount}
      accessibilityLabel={t('dashboard.makeAgainLabel', { name: sweetName, amount })}
      onPress={() => router.navigate(`/batch/${id}/duplicate`)}
    />
  );
});
