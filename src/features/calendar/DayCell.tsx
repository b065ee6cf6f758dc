import { parseISO } from 'date-fns/parseISO';
import compact from 'lodash/compact';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { LocalDate } from '@/lib/types';
import { isAboveTarget } from '@/lib/yield';
import { useWasteTarget } from '@/state/preferences';
import { borderWidths, radii, typography } from '@/theme';
import { AppPressable } from '@/ui/AppPressable';
import { AppText } from '@/ui/AppText';
import { Row } from '@/ui/Flex';
import { createStylesHook, useTheme } from '@/ui/ThemeProvider';
import { useLayout } from '@/ui/useLayout';

import type { CalendarDay } from './loadCalendarMonth';

/** A cell's share of the window height. With one pane, the grid leaves room for the day's totals. */
const HEIGHT_RATIOS = { onePane: 0.056, twoPanes: 0.1 };

/** These sizes ignore the text scale, because the width of a cell does too. */
const DOT_SIZE = 6;
const WARNING_SIZES = { phone: 12, tablet: 20 };

interface DayCellProps {
  date: LocalDate;
  /** `undefined` for a day without batches. */
  day: CalendarDay | undefined;
  today: LocalDate;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

/** A day's number and batch count, with a warning sign if any unit is above the target. */
export const DayCell = memo(function DayCell({
  date,
  day,
  today,
  isSelected,
  onSelect,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatters();
  const { hasTwoPanes, isTablet } = useLayout();
  const { height: windowHeight } = useWindowDimensions();
  const { colors, targetSize } = useTheme();
  const styles = useStyles();
  const wasteTarget = useWasteTarget();

  const isToday = date === today;
  const exceedsTarget = day?.unitTotals.some(({ wastePermille }) =>
    isAboveTarget(wastePermille, wasteTarget)
  );
  const label = compact([
    formatDate(date, 'longWeekdayDate'),
    isToday && t('common.tabs.today'),
    day && t('common.batchCount', { count: day.batches.length }),
    exceedsTarget && t('common.aboveTarget'),
  ]).join(', ');

  const textColor = isSelected ? 'onPrimary' : 'text';
  const markColor = exceedsTarget && !isSelected ? 'onWasteContainer' : textColor;
  const heightRatio = hasTwoPanes ? HEIGHT_RATIOS.twoPanes : HEIGHT_RATIOS.onePane;

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      label={label}
      haptic="selection"
      hasShadow={isSelected}
      disabled={date > today}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        { minHeight: Math.max(targetSize, Math.round(windowHeight * heightRatio)) },
        day && styles.withBatches,
        exceedsTarget && styles.aboveTarget,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant={isTablet ? 'figureMedium' : 'figureSmall'}
        color={textColor}
        numberOfLines={1}
      >
        {formatCount(parseISO(date).getDate())}
      </AppText>
      {exceedsTarget && (
        <View aria-hidden style={styles.warning}>
          <TriangleAlert
            size={isTablet ? WARNING_SIZES.tablet : WARNING_SIZES.phone}
            color={colors.onWasteContainer}
            fill={colors.surface}
            strokeWidth={2.8}
          />
        </View>
      )}
      <Row style={styles.mark}>
        {day && <View style={[styles.dot, { backgroundColor: colors[markColor] }]} />}
        {day && (
          <AppText variant="labelSmall" color={markColor} isFixedSize={!isTablet}>
            {formatCount(day.batches.length)}
          </AppText>
        )}
      </Row>
    </AppPressable>
  );
});

const useStyles = createStylesHook(({ colors, textScale }) => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: borderWidths.outline,
    borderColor: colors.surface,
  },
  withBatches: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  aboveTarget: { backgroundColor: colors.wasteContainer, borderColor: colors.wasteContainer },
  today: { borderColor: colors.text },
  selected: { backgroundColor: colors.primary, borderColor: colors.outline },
  // A three-digit count needs the width of the border too.
  mark: {
    gap: 2,
    minHeight: typography.labelSmall.lineHeight * textScale,
    marginHorizontal: -2 * borderWidths.outline,
  },
  warning: { position: 'absolute', top: -6, right: -5 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
}));
