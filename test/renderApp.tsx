import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { toast } from 'sonner-native';

import { type Database, MAIN_DATABASE_NAME, openDatabase } from '@/db/database';
import { ServicesContext } from '@/hooks/useServices';
import { DEFAULT_PREFERENCES } from '@/lib/preferences';
import type { Services, SqlConnection } from '@/services/types';
import { useInsightsFilters } from '@/state/insightsFilters';
import { usePreferences } from '@/state/preferences';

import { createTestServices, type TestServices } from './fakes/testServices';
import { waitUntilIdle } from './interactions';

export const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  landscapeTablet: { width: 1180, height: 820 },
  portraitTablet: { width: 820, height: 1180 },
};

export function setWindowSize(size: { width: number; height: number }) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

interface RenderAppOptions<Seeded> {
  /** Fills the database before the app opens it. */
  seed?: (database: Database) => Promise<Seeded>;
  route?: string | ((seeded: Seeded) => string);
  services?: TestServices;
  windowSize?: { width: number; height: number };
}

/** Starts the whole app on real SQLite. `connection` is the app's own, for checking stored rows. */
export async function renderApp<Seeded>({
  seed,
  route = '/',
  services = createTestServices(),
  windowSize = WINDOW_SIZES.phone,
}: RenderAppOptions<Seeded> = {}) {
  let seeded!: Seeded;
  if (seed) {
    const database = await openDatabase(services.sqlite);
    seeded = await seed(database);
    await database.close();
  }

  let connection!: SqlConnection;
  const observedServices: Services = {
    ...services,
    sqlite: {
      ...services.sqlite,
      async openConnection(databaseName) {
        const openedConnection = await services.sqlite.openConnection(databaseName);
        if (databaseName === MAIN_DATABASE_NAME) {
          connection = openedConnection;
        }
        return openedConnection;
      },
    },
  };

  // Module state outlives a test, and a real launch starts without it.
  toast.dismiss();
  useInsightsFilters.setState(useInsightsFilters.getInitialState());
  usePreferences.setState(DEFAULT_PREFERENCES);
  setWindowSize(windowSize);

  const { getPathname } = renderRouter('./app', {
    initialUrl: typeof route === 'string' ? route : route(seeded),
    wrapper: ({ children }) => (
      <ServicesContext value={observedServices}>{children}</ServicesContext>
    ),
  });
  await waitUntilIdle();

  return { services, seeded, connection, getPathname };
}

/** Ends the app without closing its forms, as the system does, and starts it on the same device. */
export async function restartApp(services: TestServices) {
  screen.unmount();
  await waitUntilIdle();
  return renderApp({ services });
}
