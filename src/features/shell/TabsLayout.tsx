import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Candy from 'lucide-react-native/icons/candy';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/ui/TabBar';
import { useLayout } from '@/ui/useLayout';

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
      tabBar={({ state, navigation }) => {
        const tabs = TABS.filter((tab) => state.routeNames.includes(tab.routeName));
        return (
          <TabBar
            selectedIndex={tabs.findIndex(
              (tab) => tab.routeName === state.routes[state.index]?.name
            )}
            tabs={tabs.map(({ routeName, labelKey, icon }) => ({
              label: t(labelKey),
              icon,
              onPress: () => navigation.navigate({ name: routeName, params: {}, merge: true }),
            }))}
          />
        );
      }}
    />
  );
}
