import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { TabRail } from '@/components/navigation/TabRail';
import { ALL_TABS } from '@/components/navigation/tabs';
import { useUnreadTaskCount } from '@/hooks/tasks/useUnreadTasks';
import { useIsTablet } from '@/hooks/useIsTablet';

export function AppTabs(): ReactElement {
  const isTablet = useIsTablet();
  /** Unread counts by route name. */
  const badgeCounts: Partial<Record<string, number>> = { tasks: useUnreadTaskCount() || undefined };

  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      tabBar={(props) => (isTablet ? <TabRail {...props} /> : <FloatingTabBar {...props} />)}
    >
      {ALL_TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ tabBarBadge: badgeCounts[routeName] }} />
      ))}
    </Tabs>
  );
}
