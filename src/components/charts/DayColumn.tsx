import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { LocalDate } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import type { DayTotals } from '@/lib/yield';

interface DayColumnProps {
  day: DayTotals;
  index: number;
  unit: BatchUnit;
  hasTooltip: boolean;
  formatDayValues: (day: DayTotals) => string;
  /** Receives `index`, or `null` if the press closes the tooltip. */
  onPress: (index: number | null) => void;
  onViewDay: (date: LocalDate) => void;
}

/** The transparent touch target of one day, whose label gives a screen reader its values. */
export const DayColumn = memo(function DayColumn({
  day,
  index,
  unit,
  hasTooltip,
  formatDayValues,
  onPress,
  onViewDay,
}: DayColumnProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatUnit } = useFormatters();
  const values =
    day.batchCount > 0
      ? formatDayValues(day)
      : t('insights.chart.noBatches', { unit: formatUnit(unit) });

  return (
    <Pressable
      role="button"
      aria-label={`${formatDate(day.date, 'longWeekdayDate')}: ${values}`}
      aria-expanded={hasTooltip}
      // The tooltip follows the last column in focus order, so its action is offered here too.
      accessibilityActions={[{ name: 'viewDay', label: t('insights.chart.viewDay') }]}
      onAccessibilityAction={() => onViewDay(day.date)}
      onPress={() => onPress(hasTooltip ? null : index)}
      style={styles.column}
    />
  );
});

const styles = StyleSheet.create({ column: { flex: 1 } });
