import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BatchFormScreen } from '@/features/batch-form/BatchFormScreen';

export default function EditBatchRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BatchFormScreen source={{ kind: 'edit', batchId: id }} />;
}
