import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AboveTargetBadge } from '@/components/AboveTargetBadge';
import { YieldBar } from '@/components/YieldBar';
import { useFormatters } from '@/hooks/useFormatters';
import type { Batch } from '@/lib/types';
import { calculateBatchYield } from '@/lib/yield';
import { Card } from '@/ui/Card';
import { LabeledFigure } from '@/ui/Figure';
import { Row } from '@/ui/Flex';

export function YieldCard({ batch }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatQuantity, formatUnit } = useFormatters();
  const figures = calculateBatchYield(batch);
  const unit = formatUnit(batch.unit);

  return (
    <Card variant="primary">
      <Row gap="sm" align="flex-start" justify="space-between" wrap>
        <LabeledFigure
          color="onPrimary"
          variant="figureHero"
          label={t('common.netYield')}
          value={formatQuantity(figures.netYield)}
          unit={unit}
        />
        <AboveTargetBadge figures={figures} />
      </Row>
      <YieldBar figures={figures} />
      <Row gap="md" justify="space-between" wrap>
        <LabeledFigure
          color="onPrimary"
          label={t('common.produced')}
          value={formatQuantity(figures.produced)}
          unit={unit}
        />
        <LabeledFigure
          color="onPrimary"
          label={t('common.waste')}
          value={formatQuantity(figures.totalWaste)}
          unit={unit}
        />
        <LabeledFigure
          color="onPrimary"
          label={t('common.wastePercent')}
          value={formatPercent(figures.wastePermille)}
        />
      </Row>
    </Card>
  );
}
