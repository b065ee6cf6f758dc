import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SweetAnalysisScreen } from '@/features/insights/SweetAnalysisScreen';
import { BATCH_UNITS } from '@/lib/units';

export default function SweetAnalysisRoute(): ReactNode {
  const { id, unit } = useLocalSearchParams<{ id: string; unit?: string }>();
  const initialUnit = BATCH_UNITS.find((batchUnit) => batchUnit === unit) ?? null;

  return <SweetAnalysisScreen sweetId={id} initialUnit={initialUnit} />;
}
