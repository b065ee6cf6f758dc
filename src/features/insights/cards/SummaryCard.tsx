import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AboveTargetBadge } from '@/components/AboveTargetBadge';
import { useFormatters } from '@/hooks/useFormatters';
import { useWasteStatus } from '@/hooks/useWasteStatus';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { LabeledFigure } from '@/ui/Figure';
import { Row } from '@/ui/Flex';
import { useTheme } from '@/ui/ThemeProvider';

import { ChangeBadge } from './ChangeBadge';
import type { UnitSummary } from '../model/period';

/** With less width than this beside the percentage, the badges move under it. */
const MIN_BADGES_WIDTH = 148;

interface SummaryCardProps {
  summary: UnitSummary;
  /** Shown under the figures. */
  children?: ReactNode;
}

export function SummaryCard({ summary, children }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatPoints, formatQuantity, formatUnit } = useFormatters();
  const { textScale } = useTheme();
  const { exceedsTarget } = useWasteStatus(summary);

  const { wastePermille, previousWastePermille } = summary;
  const hasComparison = wastePermille !== null && previousWastePermille !== null;
  const dayCount = summary.days.length;
  const quantities = [
    { label: t('common.produced'), quantity: summary.produced },
    { label: t('common.waste'), quantity: summary.totalWaste },
    { label: t('common.netYield'), quantity: summary.netYield },
  ];

  return (
    <Card variant="primary">
      <Row gap="xs" justify="space-between" wrap>
        <LabeledFigure
          color="onPrimary"
          variant="figureHero"
          label={t('insights.summary.title', { dayCount })}
          value={formatPercent(wastePermille)}
        />
        {(exceedsTarget || hasComparison) && (
          <Row
            gap="xs"
            justify="flex-end"
            wrap
            style={{
              flexGrow: 1,
              flexShrink: 1,
              flexBasis: MIN_BADGES_WIDTH * textScale,
            }}
          >
            <AboveTargetBadge figures={summary} />
            {hasComparison && (
              <>
                <ChangeBadge
                  change={wastePermille - previousWastePermille}
                  formatMagnitude={(magnitude) =>
                    t('insights.summary.points', { points: formatPoints(magnitude) })
                  }
                />
                <AppText variant="bodySmall" color="onPrimary">
                  {t('insights.summary.comparison', { dayCount })}
                </AppText>
              </>
            )}
          </Row>
        )}
      </Row>
      <Row gap="sm" justify="space-between" wrap>
        {quantities.map(({ label, quantity }) => (
          <LabeledFigure
            key={label}
            color="onPrimary"
            label={label}
            value={formatQuantity(quantity)}
            unit={formatUnit(summary.unit)}
          />
        ))}
      </Row>
      {children}
    </Card>
  );
}
