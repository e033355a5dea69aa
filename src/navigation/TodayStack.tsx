import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DueTasksPage } from '@/screens/today/DueTasksPage';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { EditTask } from '@/screens/values/EditTask';

import { PerJournal } from './PerJournal';
import type { PaneRoutes } from './routes';

const Stack = createNativeStackNavigator<PaneRoutes>();

const screens = (
  <>
    <Stack.Screen name="Home" getComponent={() => TodayScreen} />
    <Stack.Screen name="Overview" getComponent={() => DueTasksPage} />
    <Stack.Screen
      name="EditTask"
      getComponent={() => EditTask}
      layout={({ children }) => <PerJournal>{children}</PerJournal>}
    />
  </>
);

/** A task opens over Today itself, so every kind of Back returns there and Values keeps its place. */
export function TodayStack(): ReactElement {
  return <Stack.Navigator screenOptions={{ headerShown: false }}>{screens}</Stack.Navigator>;
}
