import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWasteStatus } from '@/components/WasteBadge';
import { YieldBar } from '@/components/YieldBar';
import { useFormatters } from '@/hooks/useFormatters';
import type { Batch } from '@/lib/types';
import { calculateBatchYield } from '@/lib/yield';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { LabeledFigure } from '@/ui/Figure';
import { Row } from '@/ui/Flex';

const FIGURE_COLORS = { color: 'onPrimary', labelColor: 'onPrimary' } as const;

export function YieldCard({ batch }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatQuantity, formatUnit } = useFormatters();
  const figures = calculateBatchYield(batch);
  const { exceedsTarget } = useWasteStatus(figures);
  const unit = formatUnit(batch.unit);

  return (
    <Card variant="primary">
      <Row gap="sm" align="flex-start" justify="space-between" wrap>
        <LabeledFigure
          {...FIGURE_COLORS}
          variant="figureHero"
          label={t('common.netYield')}
          value={formatQuantity(figures.netYield)}
          unit={unit}
        />
        {exceedsTarget && (
          <Badge tone="waste" icon={TriangleAlert} label={t('common.aboveTarget')} />
        )}
      </Row>
      <YieldBar figures={figures} />
      <Row gap="md" justify="space-between" wrap>
        <LabeledFigure
          {...FIGURE_COLORS}
          label={t('common.produced')}
          value={formatQuantity(figures.produced)}
          unit={unit}
        />
        <LabeledFigure
          {...FIGURE_COLORS}
          label={t('common.waste')}
          value={formatQuantity(figures.totalWaste)}
          unit={unit}
        />
        <LabeledFigure
          {...FIGURE_COLORS}
          label={t('common.wastePercent')}
          value={formatPercent(figures.wastePermille)}
        />
      </Row>
    </Card>
  );
}
