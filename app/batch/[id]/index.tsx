import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BatchDetailScreen } from '@/features/batch-detail/BatchDetailScreen';

export default function BatchDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BatchDetailScreen batchId={id} />;
}
