import sum from 'lodash/sum';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { BatchSummary } from '@/lib/types';
import { sumWasteValues } from '@/lib/wasteValue';
import { calculateUnitTotals } from '@/lib/yield';
import { radii, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Column, Row } from '@/ui/Flex';
import { useTheme } from '@/ui/ThemeProvider';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import { WasteValueSummary } from './WasteValueSummary';

/** `minWidth` holds the longest word of the heading, in dp. */
const COLUMNS = [
  { key: 'produced', color: 'text', minWidth: 64 },
  { key: 'waste', color: 'onWasteContainer', minWidth: 46 },
  { key: 'netYield', color: 'onNetYieldContainer', minWidth: 52 },
  { key: 'wastePercent', color: 'text', minWidth: 52 },
] as const;

const UNIT_COLUMN_WIDTH = 34;
const DIGIT_WIDTH = 9.5;

type TotalsRow = Record<'unit' | (typeof COLUMNS)[number]['key'], string>;

/** The totals of `batches` per unit. Where the columns do not fit, each unit takes two lines. */
export function TotalsTable({ batches }: { batches: BatchSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatQuantity, formatUnit } = useFormatters();
  const { width: windowWidth } = useWindowDimensions();
  const { textScale } = useTheme();
  const { width, onLayout } = useMeasuredWidth(windowWidth);
  const wasteValueTotal = sumWasteValues(batches);

  const rows = calculateUnitTotals(batches).map<TotalsRow>((totals) => ({
    unit: formatUnit(totals.unit),
    produced: formatQuantity(totals.produced),
    waste: formatQuantity(totals.totalWaste),
    netYield: formatQuantity(totals.netYield),
    wastePercent: formatPercent(totals.wastePermille),
  }));

  const columnWidths = COLUMNS.map(({ key, minWidth }) =>
    Math.max(minWidth, ...rows.map((row) => row[key].length * DIGIT_WIDTH * textScale + spacing.xs))
  );
  const isStacked = UNIT_COLUMN_WIDTH * textScale + sum(columnWidths) > width;
  const unitStyle = { width: (UNIT_COLUMN_WIDTH + (isStacked ? spacing.md : 0)) * textScale };
  const cellStyles = columnWidths.map((flexBasis) =>
    isStacked ? styles.stackedCell : [styles.cell, { flexBasis }]
  );

  return (
    <Card style={styles.card}>
      <Column gap="sm" onLayout={onLayout}>
        {!isStacked && (
          <Row aria-hidden align="flex-end">
            <AppText isFixedSize variant="labelSmall" color="textSecondary" style={unitStyle}>
              {t('common.unit')}
            </AppText>
            {COLUMNS.map((column, index) => (
              <View key={column.key} style={cellStyles[index]}>
                <AppText isFixedSize variant="labelSmall" color="textSecondary" align="right">
                  {t(`common.${column.key}`)}
                </AppText>
              </View>
            ))}
          </Row>
        )}
        {rows.map((row, rowIndex) => (
          <Fragment key={row.unit}>
            {(rowIndex > 0 || !isStacked) && <Divider />}
            <Row accessible role="group" aria-label={t('common.unitTotalsLabel', row)}>
              <AppText variant="labelMedium" style={unitStyle}>
                {row.unit}
              </AppText>
              <Row flex={1} wrap={isStacked}>
                {COLUMNS.map((column, index) => (
                  <View key={column.key} style={cellStyles[index]}>
                    {isStacked && (
                      <AppText variant="labelSmall" color="textSecondary">
                        {t(`common.${column.key}`)}
                      </AppText>
                    )}
                    <AppText variant="figureSmall" color={column.color}>
                      {row[column.key]}
                    </AppText>
                  </View>
                ))}
              </Row>
            </Row>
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
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md - 2,
    borderRadius: radii.button,
  },
  cell: { flexGrow: 1, alignItems: 'flex-end', paddingLeft: spacing.xs },
  stackedCell: { minWidth: '50%', paddingRight: spacing.xs, paddingVertical: 2 },
});
