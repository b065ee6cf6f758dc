import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Permille } from '@/lib/types';
import { Badge } from '@/ui/Badge';

interface ChangeBadgeProps {
  change: Permille;
  formatMagnitude: (magnitude: Permille) => string;
}

/** The change from the previous period in a figure for which lower is better. */
export function ChangeBadge({ change, formatMagnitude }: ChangeBadgeProps): ReactNode {
  const { t } = useTranslation();
  const amount = formatMagnitude(Math.abs(change));

  if (change === 0) {
    return <Badge label={t('insights.change.none')} />;
  }
  return change > 0 ? (
    <Badge tone="waste" icon={ArrowUp} label={t('insights.change.up', { amount })} />
  ) : (
    <Badge tone="netYield" icon={ArrowDown} label={t('insights.change.down', { amount })} />
  );
}
