import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { Permille } from '@/lib/types';
import { Badge } from '@/ui/Badge';

export function TargetLegend({ wasteTarget }: { wasteTarget: Permille }): ReactNode {
  const { t } = useTranslation();
  const percent = useFormatters().formatPercent(wasteTarget);

  return (
    <Badge tone="waste" icon={TriangleAlert} label={t('calendar.targetLegend', { percent })} />
  );
}
