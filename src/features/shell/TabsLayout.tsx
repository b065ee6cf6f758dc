import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Candy from 'lucide-react-native/icons/candy';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/ui/TabBar';
import { useLayout } from '@/ui/useLayout';

import { TabScene } from './TabScene';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.today', icon: CookingPot },
  { routeName: 'calendar', labelKey: 'common.tabs.calendar', icon: CalendarDays },
  { routeName: 'insights', labelKey: 'common.tabs.insights', icon: ChartColumn },
  { routeName: 'sweets', labelKey: 'common.tabs.sweets', icon: Candy },
] as const;

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();

  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: hasTwoPanes ? 'left' : 'bottom' }}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      tabBar={({ state, navigation }) => (
        <TabBar
          selectedIndex={state.index}
          tabs={TABS.map(({ routeName, labelKey, icon }) => ({
            label: t(labelKey),
            icon,
            // Merging keeps the tab's parameters, such as the Calendar's selected day.
            onPress: () => navigation.navigate({ name: routeName, params: {}, merge: true }),
          }))}
        />
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
