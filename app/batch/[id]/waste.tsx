import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddWasteScreen } from '@/features/batch-form/AddWasteScreen';

export default function AddWasteRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AddWasteScreen batchId={id} />;
}
