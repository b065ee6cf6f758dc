import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useWasteStatus } from '@/hooks/useWasteStatus';
import { type YieldFigures } from '@/lib/yield';
import { Badge } from '@/ui/Badge';

/** The waste percentage, with a warning sign if it is above the shop's target. */
export function WasteBadge({ figures }: { figures: YieldFigures }): ReactNode {
  const { label, exceedsTarget } = useWasteStatus(figures);

  if (exceedsTarget) {
    return <Badge tone="waste" icon={TriangleAlert} label={label} />;
  }
  return <Badge tone={figures.totalWaste === 0 ? 'netYield' : 'neutral'} label={label} />;
}
