import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from './Chip';
import { Row } from './Flex';

export interface ChipGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption: (option: Value) => string;
  onChange: (option: Value) => void;
  /** Stretches the chips to fill the row. */
  fill?: boolean;
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  formatOption,
  onChange,
  fill = false,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === value}
          label={formatOption(option)}
          tone={option === value ? 'selected' : 'neutral'}
          onPress={() => onChange(option)}
          style={fill && styles.fill}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
