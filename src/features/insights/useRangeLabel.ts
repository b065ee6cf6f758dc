import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { createRangeEndingOn } from '@/lib/dates';
import type { LocalDate } from '@/lib/types';

/** Returns a label such as `26 Dec to 8 Jan` for the `dayCount` days that end on `today`. */
export function useRangeLabel(today: LocalDate, dayCount: number): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { startDate, endDate } = createRangeEndingOn(today, dayCount);

  return t('insights.range', {
    startDate: formatDate(startDate, 'dayMonth'),
    endDate: formatDate(endDate, 'dayMonth'),
  });
}
