import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UnitChips } from '@/components/UnitChips';
import { useFormatters } from '@/hooks/useFormatters';
import { type InsightsFilters, PERIOD_DAY_COUNTS } from '@/state/insightsFilters';
import { spacing } from '@/theme';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Column, Row } from '@/ui/Flex';
import { useTheme } from '@/ui/ThemeProvider';

import { type PeriodSummary, selectUnitSummary } from './model/period';

/** With less width than this for the range chips, the unit chip moves under them. */
const MIN_RANGE_WIDTH = 196;

interface FilterBarProps {
  filters: InsightsFilters;
  period: PeriodSummary;
  /** Puts the units behind one chip, so that the bar fits one row of a phone or a pane. */
  isCondensed: boolean;
  onChange: (filters: InsightsFilters) => void;
}

/** The range toggle, and the filter for the units that have batches in `period`. */
export function FilterBar({ filters, period, isCondensed, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const { textScale } = useTheme();
  const [isUnitListOpen, setIsUnitListOpen] = useState(false);
  const selectedUnit = selectUnitSummary(period, filters.unit)?.unit;
  const hasUnitChoice = period.units.length > 1;

  const rangeChips = (
    <ChipGroup
      fill={isCondensed}
      label={t('insights.period')}
      options={PERIOD_DAY_COUNTS}
      value={filters.dayCount}
      formatOption={(dayCount) => t('insights.days', { dayCount })}
      onChange={(dayCount) => onChange({ ...filters, dayCount })}
    />
  );
  const unitChips = selectedUnit && hasUnitChoice && (
    <UnitChips
      fill={isCondensed}
      label={t('common.unit')}
      options={period.units.map(({ unit }) => unit)}
      value={selectedUnit}
      onChange={(unit) => {
        setIsUnitListOpen(false);
        onChange({ ...filters, unit });
      }}
    />
  );

  if (!isCondensed) {
    return (
      <Row justify="space-between" wrap style={styles.expandedBar}>
        {rangeChips}
        {unitChips}
      </Row>
    );
  }

  return (
    <Column gap="sm">
      <Row gap="sm" align="flex-start" wrap>
        <Column flex={1} style={{ minWidth: MIN_RANGE_WIDTH * textScale }}>
          {rangeChips}
        </Column>
        {selectedUnit && hasUnitChoice && (
          <Chip
            label={formatUnit(selectedUnit)}
            accessibilityLabel={`${t('common.unit')}: ${formatUnit(selectedUnit)}`}
            aria-expanded={isUnitListOpen}
            trailingIcon={isUnitListOpen ? ChevronUp : ChevronDown}
            onPress={() => setIsUnitListOpen(!isUnitListOpen)}
          />
        )}
      </Row>
      {isUnitListOpen && unitChips}
    </Column>
  );
}

const styles = StyleSheet.create({ expandedBar: { rowGap: spacing.sm, columnGap: spacing.xxl } });
