import type { ReactNode } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { type Unit } from '@/lib/units';
import { type ChipGroupProps, ChipGroup } from '@/ui/ChipGroup';

export function UnitChips<Value extends Unit>(
  props: Omit<ChipGroupProps<Value>, 'formatOption'>
): ReactNode {
  const { formatUnit } = useFormatters();
  return <ChipGroup<Value> formatOption={formatUnit} {...props} />;
}
