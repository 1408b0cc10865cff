import { Tabs } from 'expo-router';
import { useMemo } from 'react';

import { TabScreenContext } from '../../../context/TabScreenContext';
import { useDueCount } from '../../schedules';
import { renderScreenLayout } from '../components/renderScreenLayout';
import { TabBar } from '../components/TabBar';
import { TABS } from '../constants/destinations';

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export function TabsLayout() {
  const dueCount = useDueCount();
  const tabScreen = useMemo(() => ({ dueCount }), [dueCount]);
  return (
    <TabScreenContext value={tabScreen}>
      <Tabs
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabScreenContext>
  );
}
