import { useTranslation } from 'react-i18next';

import { type YieldFigures, isAboveTarget } from '@/lib/yield';
import { usePreferences } from '@/state/preferences';

import { useFormatters } from './useFormatters';

interface WasteStatus {
  label: string;
  /** `label` with the target warning in words, for the label of the row that holds the badge. */
  accessibilityLabel: string;
  exceedsTarget: boolean;
}

export function useWasteStatus({ totalWaste, wastePermille }: YieldFigures): WasteStatus {
  const { t } = useTranslation();
  const percent = useFormatters().formatPercent(wastePermille);
  const exceedsTarget = usePreferences(({ wasteTarget }) =>
    isAboveTarget(wastePermille, wasteTarget)
  );
  const label = totalWaste === 0 ? t('common.noWaste') : t('common.percentWaste', { percent });

  return {
    label,
    exceedsTarget,
    accessibilityLabel: exceedsTarget ? `${label}, ${t('common.aboveTarget')}` : label,
  };
}
