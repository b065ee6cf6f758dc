import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { AreQueriesEnabledContext } from '@/hooks/useDatabaseQuery';

/** Pauses the queries of a hidden tab, so a write refreshes it only when it is selected again. */
export function TabScene({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return <AreQueriesEnabledContext value={isSelected}>{children}</AreQueriesEnabledContext>;
}
