import { ThemeProvider, useTheme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { useWindowLayout } from '@/components/layout/useWindowLayout';

import { FloatingAdd } from './add/FloatingAdd';
import { PerJournal } from './PerJournal';
import type { ListTab, PaneProps, PaneRoutes } from './routes';
import { SplitView } from './SplitView';

const Stack = createNativeStackNavigator<PaneRoutes>();

type RecordRoute = Exclude<keyof PaneRoutes, 'Home' | 'Overview'>;

interface Props {
  tab: ListTab;
  List: ComponentType;
  /** Fills the right pane while nothing is selected. */
  Overview: ComponentType;
  screens?: { [Name in RecordRoute]?: ComponentType<PaneProps<Name>> };
}

const Nothing = (): null => null;
const SEE_THROUGH: NativeStackNavigationOptions = {
  contentStyle: { backgroundColor: 'transparent' },
};

/** Everything a list tab needs: an area only names its screens. */
export function ListTabStack({ tab, List, Overview, screens = {} }: Props): ReactElement {
  const { isSplit } = useWindowLayout();
  const theme = useTheme();
  const list = (
    <>
      <PerJournal>
        <List />
      </PerJournal>
      <FloatingAdd tab={tab} />
    </>
  );
  const overview = (
    <PerJournal>
      <Overview />
    </PerJournal>
  );
  return (
    // The stack paints its container in the theme's background, which would hide what lies under it.
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: 'transparent' } }}>
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={{
          headerShown: false,
          animation: isSplit ? 'none' : 'default',
          gestureEnabled: !isSplit,
          contentStyle: { backgroundColor: theme.colors.background },
        }}
        screenLayout={({ children }) => <PerJournal>{children}</PerJournal>}
        layout={({ state, children }) => (
          <SplitView stack={state} list={list} overview={overview}>
            {children}
          </SplitView>
        )}
      >
        <Stack.Screen name="Home" component={Nothing} options={SEE_THROUGH} />
        <Stack.Screen
          name="Overview"
          component={Nothing}
          options={{ ...SEE_THROUGH, animation: 'none' }}
        />
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name as RecordRoute} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </ThemeProvider>
  );
}
