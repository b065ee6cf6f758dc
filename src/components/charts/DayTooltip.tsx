import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { LocalDate } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import type { DayTotals } from '@/lib/yield';
import { borderWidths, radii, spacing } from '@/theme';
import { AppPressable } from '@/ui/AppPressable';
import { AppText } from '@/ui/AppText';
import { Figure } from '@/ui/Figure';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import type { VerticalSpan } from '@/ui/sheet/scrollOffset';
import { createStylesHook, useTheme } from '@/ui/ThemeProvider';

import { calculateTooltipSpan, calculateTooltipTop, type HorizontalSpan } from './chartGeometry';

const MAX_WIDTH = 196;
const PADDING = spacing.md - 2;

/** `column`, `bounds` and `viewport` are relative to the plot. */
interface DayTooltipProps {
  day: DayTotals;
  unit: BatchUnit;
  column: HorizontalSpan;
  bounds: HorizontalSpan;
  viewport: VerticalSpan | null;
  onViewDay: (date: LocalDate) => void;
  onClose: () => void;
}

/** The values of the selected day. A touch outside its buttons reaches the days that it covers. */
export function DayTooltip({
  day,
  unit,
  column,
  bounds,
  viewport,
  onViewDay,
  onClose,
}: DayTooltipProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent, formatQuantity, formatUnit } = useFormatters();
  const { textScale } = useTheme();
  const styles = useStyles();
  const [height, setHeight] = useState(0);

  const position = {
    ...calculateTooltipSpan(column, bounds, MAX_WIDTH * textScale),
    top: viewport ? calculateTooltipTop(height, viewport) : 0,
  };
  const unitLabel = formatUnit(unit);
  const rows = [
    { label: t('common.produced'), value: formatQuantity(day.produced), unit: unitLabel },
    { label: t('common.waste'), value: formatQuantity(day.totalWaste), unit: unitLabel },
    { label: t('common.wastePercent'), value: formatPercent(day.wastePermille) },
  ];

  return (
    <View
      testID="day-tooltip"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.tooltip, position]}
    >
      <Column accessible style={styles.values}>
        <AppText variant="labelMedium" color="onInk" style={styles.date}>
          {formatDate(day.date, 'shortWeekdayDate')}
        </AppText>
        {day.batchCount === 0 ? (
          <AppText variant="bodySmall" color="onInk">
            {t('insights.chart.noBatches', { unit: unitLabel })}
          </AppText>
        ) : (
          rows.map(({ label, ...figure }) => (
            <Row key={label} align="baseline" justify="space-between" wrap style={styles.row}>
              <AppText variant="bodySmall" color="onInk">
                {label}
              </AppText>
              <Figure color="onInk" {...figure} />
            </Row>
          ))
        )}
      </Column>
      <AppPressable
        label={t('insights.chart.viewDay')}
        onPress={() => onViewDay(day.date)}
        style={styles.viewDay}
      >
        <AppText variant="labelMedium" color="primary">
          {t('insights.chart.viewDay')}
        </AppText>
        <Icon icon={ArrowRight} color="primary" size={16} />
      </AppPressable>
      <AppPressable label={t('insights.chart.closeTooltip')} onPress={onClose} style={styles.close}>
        <Icon icon={X} color="onNavigation" size={16} />
      </AppPressable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, colorScheme, targetSize, textScale }) => ({
  tooltip: {
    position: 'absolute',
    pointerEvents: 'box-none',
    borderRadius: radii.input,
    borderWidth: borderWidths.thin,
    borderColor: colorScheme === 'dark' ? colors.textSecondary : colors.ink,
    backgroundColor: colors.ink,
  },
  values: { pointerEvents: 'none', gap: 2, paddingTop: spacing.sm, paddingHorizontal: PADDING },
  date: { paddingRight: spacing.lg * textScale },
  row: { columnGap: spacing.xs },
  viewDay: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: targetSize,
    paddingHorizontal: PADDING,
  },
  close: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: targetSize,
    height: targetSize,
    padding: PADDING,
  },
}));
