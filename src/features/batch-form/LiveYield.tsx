import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { YieldBar } from '@/components/YieldBar';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { useFormatters } from '@/hooks/useFormatters';
import { MISSING_FIGURE } from '@/lib/formatters';
import type { MinorUnits, Thousandths } from '@/lib/types';
import { calculateWasteValue } from '@/lib/wasteValue';
import { calculateYield } from '@/lib/yield';
import { AppText } from '@/ui/AppText';
import { LabeledFigure } from '@/ui/Figure';
import { Column, Row } from '@/ui/Flex';

import { calculateLiveYield } from './model/formOutput';
import type { WasteFormValues } from './model/formValues';
import { useFormLayout } from './useFormLayout';

export interface LiveYieldProps {
  unitValue: MinorUnits | null;
  /** Waste that the batch already has, when the form's quantity is only what is left of it. */
  storedWaste?: Thousandths;
}

/** The net yield, waste percentage and waste value of the form's current values. */
export function LiveYield({ unitValue, storedWaste = 0 }: LiveYieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatQuantity, formatUnit } = useFormatters();
  const { isFooterCondensed } = useFormLayout();
  const separator = useDecimalSeparator();
  const { control } = useFormContext<WasteFormValues>();
  const [unit, quantity, waste] = useWatch({ control, name: ['unit', 'quantity', 'waste'] });

  const typedYield = calculateLiveYield({ unit, quantity, waste }, separator);
  const figures =
    typedYield &&
    calculateYield(typedYield.produced + storedWaste, typedYield.totalWaste + storedWaste);
  const wasteValue = figures?.totalWaste ? calculateWasteValue({ ...figures, unitValue }) : null;

  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" wrap>
        <LabeledFigure
          label={t('common.netYield')}
          value={figures ? formatQuantity(figures.netYield) : MISSING_FIGURE}
          unit={figures ? formatUnit(unit) : undefined}
          color={figures ? 'onNetYieldContainer' : 'textSecondary'}
        />
        <LabeledFigure
          align="flex-end"
          label={t('common.waste')}
          value={formatPercent(figures?.wastePermille ?? null)}
          color={figures ? 'onWasteContainer' : 'textSecondary'}
        />
      </Row>
      <Row gap="sm" justify="flex-end">
        {!isFooterCondensed && (
          <Column flex={1} justify="center" style={{ minHeight: 26 }}>
            <YieldBar figures={figures} />
          </Column>
        )}
        {wasteValue !== null && (
          <AppText variant="labelSmall" color="onWasteContainer">
            {t('common.worth', { value: formatMoney(wasteValue) })}
          </AppText>
        )}
      </Row>
    </Column>
  );
}
