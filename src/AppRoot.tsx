import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/types';

const routes = require.context('../app', true, /\.tsx$/);

/** The whole app. The entry point supplies `services`. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
