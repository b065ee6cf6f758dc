import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SweetFormScreen } from '@/features/sweets/SweetFormScreen';

export default function NewSweetRoute(): ReactNode {
  const { name } = useLocalSearchParams<{ name?: string }>();
  return <SweetFormScreen source={{ kind: 'new', name: name ?? '' }} />;
}
