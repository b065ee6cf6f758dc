import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { WasteReason } from '@/lib/types';
import { calculatePermille } from '@/lib/yield';
import { radii } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Figure } from '@/ui/Figure';
import { Column } from '@/ui/Flex';
import { createStylesHook } from '@/ui/ThemeProvider';

import { BreakdownCard } from './BreakdownCard';
import { BreakdownRow } from './BreakdownRow';
import type { UnitSummary } from '../model/period';

const BAR_HEIGHT = 10;

interface ReasonsCardProps {
  summary: UnitSummary;
  reasons: WasteReason[];
}

/** The quantity wasted for each reason, and its share of all the waste. */
export function ReasonsCard({ summary, reasons }: ReasonsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNameById, formatPercent, formatQuantity, formatUnit } = useFormatters();
  const styles = useStyles();

  return (
    <BreakdownCard title={t('common.wasteByReason')} emptyMessage={t('insights.noWaste')}>
      {summary.reasonTotals.map(({ reasonId, quantity, unit }) => (
        <Column key={reasonId} accessible gap="xs">
          <BreakdownRow title={formatNameById(reasons, reasonId)}>
            <AppText variant="bodySmall" color="textSecondary">
              {formatPercent(calculatePermille(quantity, summary.totalWaste))}
            </AppText>
            <Figure value={formatQuantity(quantity)} unit={formatUnit(unit)} />
          </BreakdownRow>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * quantity) / summary.totalWaste}%` }]} />
          </View>
        </Column>
      ))}
    </BreakdownCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  bar: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.waste,
  },
}));
