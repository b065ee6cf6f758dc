import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, spacing, type TextVariant } from '@/theme';

import { AppText } from './AppText';
import { Column, Row } from './Flex';

const UNIT_VARIANTS = {
  figureHero: 'titleSmall',
  figureLarge: 'labelLarge',
  figureMedium: 'labelSmall',
  figureSmall: 'labelSmall',
} satisfies Partial<Record<TextVariant, TextVariant>>;

/** A longer value does not fit a 360 dp phone at the hero size with large controls. */
const MAX_HERO_CHARACTER_COUNT = 6;

interface FigureProps {
  value: string;
  unit?: string;
  variant?: keyof typeof UNIT_VARIANTS;
  color?: ColorName;
}

/** A formatted number followed by its unit in smaller type. */
export function Figure({ value, unit, variant = 'figureSmall', color }: FigureProps): ReactNode {
  const isTooLong = variant === 'figureHero' && value.length > MAX_HERO_CHARACTER_COUNT;
  const valueVariant = isTooLong ? 'figureLarge' : variant;

  return (
    <Row align="baseline" wrap style={styles.figure}>
      <AppText variant={valueVariant} color={color}>
        {value}
      </AppText>
      {unit !== undefined && (
        <AppText variant={UNIT_VARIANTS[valueVariant]} color={color}>
          {unit}
        </AppText>
      )}
    </Row>
  );
}

interface LabeledFigureProps extends FigureProps {
  label: string;

  align?: ViewStyle['alignItems'];
}

/** A `Figure` under its label. A screen reader reads both as one element. */
export function LabeledFigure({
  label,

  align,
  variant = 'figureMedium',
  ...figure
}: LabeledFigureProps): ReactNode {
  // `textSecondary` has too little contrast on a primary card.
  const labelColor = figure.color === 'onPrimary' ? 'onPrimary' : 'textSecondary';
  const accessibilityLabel = `${label}: ${figure.value} ${figure.unit ?? ''}`.trimEnd();

  return (
    <Column
      accessible
      role="group"
      aria-label={accessibilityLabel}
      align={align}
      style={styles.labeled}
    >
      <AppText variant="overline" color={labelColor}>
        {label}
      </AppText>
      <Figure variant={variant} {...figure} />
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { columnGap: spacing.xs },
  labeled: { maxWidth: '100%' },
});
