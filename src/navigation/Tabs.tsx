import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { DreamsTab } from '@/screens/dreams/DreamsTab';
import { HabitsTab } from '@/screens/habits/HabitsTab';
import { MoodTab } from '@/screens/mood/MoodTab';
import { ValuesTab } from '@/screens/values/ValuesTab';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';
import { TodayStack } from './TodayStack';

const Tab = createBottomTabNavigator<TabRoutes>();

// With Metro's inline requires, `getComponent` keeps a tab's code from running until it is opened.
const screens = (
  <>
    <Tab.Screen name="today" getComponent={() => TodayStack} />
    <Tab.Screen name="dreams" getComponent={() => DreamsTab} />
    <Tab.Screen name="habits" getComponent={() => HabitsTab} />
    <Tab.Screen name="mood" getComponent={() => MoodTab} />
    <Tab.Screen name="values" getComponent={() => ValuesTab} />
  </>
);

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      // The rail places itself: `tabBarPosition` would move the screens in the tree, and lose their scroll.
      screenOptions={{ headerShown: false }}
    >
      {screens}
    </Tab.Navigator>
  );
}
