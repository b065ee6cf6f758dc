import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BatchFormScreen } from '@/features/batch-form/BatchFormScreen';
import { isLocalDate } from '@/lib/dates';

export default function NewBatchRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <BatchFormScreen source={{ kind: 'new', date: isLocalDate(date) ? date : undefined }} />;
}
