import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { isAboveTarget, type YieldFigures } from '@/lib/yield';
import { usePreferences } from '@/state/preferences';
import { Badge } from '@/ui/Badge';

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

/** The waste percentage, with a warning sign if it is above the shop's target. */
export function WasteBadge({ figures }: { figures: YieldFigures }): ReactNode {
  const { label, exceedsTarget } = useWasteStatus(figures);

  if (exceedsTarget) {
    return <Badge tone="waste" icon={TriangleAlert} label={label} />;
  }
  return <Badge tone={figures.totalWaste === 0 ? 'netYield' : 'neutral'} label={label} />;
}
