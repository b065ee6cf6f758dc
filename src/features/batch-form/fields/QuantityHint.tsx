import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listRecentQuantities } from '@/db/recentBatches';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { useFormatters } from '@/hooks/useFormatters';
import { getQuantityStep, parseQuantity } from '@/lib/quantity';
import { AppText } from '@/ui/AppText';
import { Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';

import type { BatchFormValues } from '../model/formValues';
import { calculateMedianQuantity, isUnusualQuantity } from '../model/unusualQuantity';

/** The first digit of 200 is an unusual quantity too, so the hint waits for a pause in typing. */
const TYPING_PAUSE_MS = 700;

/** Shows the sweet's median quantity when the typed one is probably a typing error. */
export function QuantityHint(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const separator = useDecimalSeparator();
  const { control } = useFormContext<BatchFormValues>();
  const [sweetId, unit, text] = useWatch({ control, name: ['sweetId', 'unit', 'quantity'] });
  const today = useCurrentDate();
  const { data: recentQuantities = [] } = useDatabaseQuery(
    ['recentQuantities', sweetId, unit, today],
    (database) => listRecentQuantities(database, sweetId, unit, today)
  );

  const quantity = parseQuantity(useDebouncedValue(text, TYPING_PAUSE_MS), unit, separator).value;
  const medianQuantity = calculateMedianQuantity(recentQuantities);
  if (
    quantity === undefined ||
    medianQuantity === null ||
    !isUnusualQuantity(quantity, medianQuantity)
  ) {
    return null;
  }

  const step = getQuantityStep(unit);
  const amount = formatAmount(Math.round(medianQuantity / step) * step, unit);
  return (
    <Row gap="sm" aria-live="polite">
      <Icon icon={Info} color="onPrimaryContainer" size={18} />
      <AppText variant="labelSmall" color="onPrimaryContainer">
        {t('batchForm.usualQuantity', { amount })}
      </AppText>
    </Row>
  );
}
