import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/ui/toast';

import { DatabaseProvider } from './DatabaseProvider';
import { DeviceThemeProvider } from './DeviceThemeProvider';
import { LocalizationProvider } from './LocalizationProvider';
import { RootStack } from './RootStack';

void preventAutoHideAsync();

function createQueryClient(): QueryClient {
  // The default network mode pauses offline. With `gcTime: 0`, no screen opens on stale data.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function RootLayout(): ReactNode {
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <LocalizationProvider>
            <DeviceThemeProvider>
              <DatabaseProvider>
                <RootStack />
              </DatabaseProvider>
              <ToastHost />
            </DeviceThemeProvider>
          </LocalizationProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
