import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SweetFormScreen } from '@/features/sweets/SweetFormScreen';

export default function DraftSweetRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SweetFormScreen source={{ kind: 'draft', sweetId: id }} />;
}
