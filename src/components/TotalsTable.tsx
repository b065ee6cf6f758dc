import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { type BatchSummary } from '@/lib/types';
import { sumWasteValues } from '@/lib/wasteValue';
import { calculateUnitTotals, isAboveTarget } from '@/lib/yield';
import { useWasteTarget } from '@/state/preferences';
import { spacing, radii } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Row, Column } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { useTheme } from '@/ui/ThemeProvider';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import {
  TOTALS_COLUMNS,
  type TotalsRow,
  WARNING_ICON_SIZE,
  calculateColumnWidths,
  UNIT_COLUMN_WIDTH,
} from './totalsColumns';
import { WasteValueSummary } from './WasteValueSummary';

interface TableLayout {
  /** The columns do not fit, so each unit takes two lines with headings of its own. */
  isStacked: boolean;
  unitWidth: number;
  cellStyles: ViewStyle[];
}

function HeadingRow({ unitWidth, cellStyles }: TableLayout): ReactNode {
  const { t } = useTranslation();

  return (
    <Row aria-hidden align="flex-end">
      <AppText isFixedSize variant="labelSmall" color="textSecondary" style={{ width: unitWidth }}>
        {t('common.unit')}
      </AppText>
      {TOTALS_COLUMNS.map(({ key }, index) => (
        <View key={key} style={cellStyles[index]}>
          <AppText
            isFixedSize
            variant="labelSmall"
            color="textSecondary"
            align="right"
            style={index > 0 && styles.headingGap}
          >
            {t(`common.${key}`)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

function UnitRow({
  row,
  isStacked,
  unitWidth,
  cellStyles,
}: TableLayout & { row: TotalsRow }): ReactNode {
  const { t } = useTranslation();
  const { exceedsTarget, ...figures } = row;
  const label = t('common.unitTotalsLabel', figures);

  return (
    <Row
      accessible
      role="group"
      aria-label={exceedsTarget ? `${label}, ${t('common.aboveTarget')}` : label}
      align="flex-start"
    >
      <AppText variant="labelMedium" style={{ width: unitWidth }}>
        {row.unit}
      </AppText>
      <Row flex={1} wrap={isStacked}>
        {TOTALS_COLUMNS.map(({ key, color }, index) => {
          const hasWarning = key === 'wastePercent' && exceedsTarget;
          return (
            <View key={key} style={cellStyles[index]}>
              {isStacked && (
                <AppText variant="labelSmall" color="textSecondary">
                  {t(`common.${key}`)}
                </AppText>
              )}
              <Row style={styles.figure}>
                {hasWarning && (
                  <Icon icon={TriangleAlert} color="onWasteContainer" size={WARNING_ICON_SIZE} />
                )}
                <AppText variant="figureSmall" color={hasWarning ? 'onWasteContainer' : color}>
                  {row[key]}
                </AppText>
              </Row>
            </View>
          );
        })}
      </Row>
    </Row>
  );
}

/** The totals of `batches` per unit, and the value of their waste. */
export function TotalsTable({ batches }: { batches: BatchSummary[] }): ReactNode {
  const { formatPercent, formatQuantity, formatUnit } = useFormatters();
  const { textScale } = useTheme();
  const { width, onLayout } = useMeasuredWidth(useWindowDimensions().width);
  const wasteTarget = useWasteTarget();
  const wasteValueTotal = sumWasteValues(batches);

  const rows = calculateUnitTotals(batches).map((totals) => ({
    unit: formatUnit(totals.unit),
    produced: formatQuantity(totals.produced),
    waste: formatQuantity(totals.totalWaste),
    netYield: formatQuantity(totals.netYield),
    wastePercent: formatPercent(totals.wastePermille),
    exceedsTarget: isAboveTarget(totals.wastePermille, wasteTarget),
  }));

  const columnWidths = calculateColumnWidths(rows, width, textScale);
  const layout: TableLayout = {
    isStacked: !columnWidths,
    unitWidth: (UNIT_COLUMN_WIDTH + (columnWidths ? 0 : spacing.md)) * textScale,
    cellStyles: TOTALS_COLUMNS.map(({ flexGrow }, index) =>
      columnWidths
        ? { ...styles.cell, flexGrow, flexBasis: columnWidths[index] }
        : styles.stackedCell
    ),
  };

  return (
    <Card style={styles.card}>
      <Column gap="sm" onLayout={onLayout}>
        {!layout.isStacked && <HeadingRow {...layout} />}
        {rows.map((row, rowIndex) => (
          <Fragment key={row.unit}>
            {(rowIndex > 0 || !layout.isStacked) && <Divider />}
            <UnitRow row={row} {...layout} />
          </Fragment>
        ))}
        {wasteValueTotal && (
          <>
            <Divider />
            <WasteValueSummary total={wasteValueTotal} />
          </>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.md - 2,
    borderRadius: radii.button,
  },
  cell: { alignItems: 'flex-end' },
  stackedCell: { minWidth: '50%', paddingRight: spacing.xs, paddingVertical: 2 },
  headingGap: { paddingLeft: spacing.sm },
  figure: { gap: 2 },
});
