import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWasteStatus } from '@/hooks/useWasteStatus';
import { type YieldFigures } from '@/lib/yield';
import { Badge } from '@/ui/Badge';

/** Renders nothing unless the waste percentage of `figures` is above the shop's target. */
export function AboveTargetBadge({ figures }: { figures: YieldFigures }): ReactNode {
  const { t } = useTranslation();
  const { exceedsTarget } = useWasteStatus(figures);
  return (
    exceedsTarget && <Badge tone="waste" icon={TriangleAlert} label={t('common.aboveTarget')} />
  );
}
