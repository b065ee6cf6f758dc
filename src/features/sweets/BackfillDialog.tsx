import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';

import type { BackfillOffer } from './model/sweetUsage';

export interface BackfillDialogProps {
  offer: BackfillOffer;
  isBusy: boolean;
  onAnswer: (backfillsUnitValue: boolean) => void;
  onClose: () => void;
}

/** Asks whether earlier batches get a sweet's first value. Both answers save; closing does not. */
export function BackfillDialog({
  offer,
  isBusy,
  onAnswer,
  onClose,
}: BackfillDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatUnit } = useFormatters();

  const footer = (
    <>
      <Button
        label={t('sweets.backfill.accept', { count: offer.batchCount })}
        disabled={isBusy}
        onPress={() => onAnswer(true)}
      />
      <Button
        variant="secondary"
        label={t('sweets.backfill.decline')}
        disabled={isBusy}
        onPress={() => onAnswer(false)}
      />
    </>
  );

  return (
    <Sheet width="small" title={t('sweets.backfill.title')} footer={footer} onClose={onClose}>
      <SheetScrollView>
        <AppText variant="bodyLarge">
          {t('sweets.backfill.message', {
            count: offer.batchCount,
            unit: formatUnit(offer.unit),
            value: formatMoney(offer.unitValue),
            perUnit: t(`sweets.perUnit.${offer.unit}`),
          })}
        </AppText>
      </SheetScrollView>
    </Sheet>
  );
}
