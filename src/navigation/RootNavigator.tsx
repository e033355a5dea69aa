import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import { onReminderTap } from '@/application/reminders';
import { t } from '@/i18n';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { usePalette, useScheme } from '@/theme/theme';

import { navigationRef, showRecord } from './actions';
import { followLinks } from './followLinks';
import { linking } from './linking';
import type { RootRoutes } from './routes';
import { Tabs } from './Tabs';

const Root = createNativeStackNavigator<RootRoutes>();

const screens = (
  <>
    <Root.Screen name="Tabs" component={Tabs} />
    <Root.Screen name="Settings" getComponent={() => SettingsScreen} />
  </>
);

export function RootNavigator(): ReactElement {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = usePalette();
  const [isReady, setReady] = useState(false);
  useEffect(
    () => (isReady ? onReminderTap((habitId) => showRecord('habits', habitId)) : undefined),
    [isReady],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={{ ...linking, subscribe: followLinks }}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{ formatter: () => t('app.name') }}
      onReady={() => setReady(true)}
    >
      <Root.Navigator screenOptions={{ headerShown: false }}>{screens}</Root.Navigator>
    </NavigationContainer>
  );
}
