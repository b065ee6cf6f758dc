import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SweetFormScreen } from '@/features/sweets/SweetFormScreen';

export default function EditSweetRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SweetFormScreen source={{ kind: 'edit', sweetId: id }} />;
}
