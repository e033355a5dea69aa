import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';

import { useJournal } from '@/application/store';
import { usePane } from '@/components/layout/pane';
import { useWindowLayout } from '@/components/layout/useWindowLayout';

import { FloatingAdd } from './add/FloatingAdd';
import type { ListTab, PaneProps, PaneRoutes } from './routes';
import { useSelection } from './selection';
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

function WhenNothingIsOpen({ children }: { children: ReactNode }): ReactNode {
  const { isBesideList } = usePane();
  const { topRoute } = useSelection();
  return isBesideList && topRoute === 'Home' ? children : null;
}

/** Replace and Erase start every screen afresh, so that no open form can write old data back. */
function PerJournal({ children }: { children: ReactNode }): ReactElement {
  return <Fragment key={useJournal((state) => state.generation)}>{children}</Fragment>;
}

/** Everything a list tab needs: an area only names its screens. */
export function ListTabStack({ tab, List, Overview, screens = {} }: Props): ReactElement {
  const { isSplit } = useWindowLayout();
  const list = (
    <>
      <PerJournal>
        <List />
      </PerJournal>
      <FloatingAdd tab={tab} />
    </>
  );
  return (
    <Stack.Navigator
      initialRouteName="Home"
      screenOptions={{
        headerShown: false,
        animation: isSplit ? 'none' : 'default',
        gestureEnabled: !isSplit,
      }}
      screenLayout={({ children }) => <PerJournal>{children}</PerJournal>}
      layout={({ state, children }) => (
        <SplitView stack={state} list={list}>
          {children}
        </SplitView>
      )}
    >
      <Stack.Screen name="Home" options={{ contentStyle: { backgroundColor: 'transparent' } }}>
        {() => (
          <WhenNothingIsOpen>
            <Overview />
          </WhenNothingIsOpen>
        )}
      </Stack.Screen>
      <Stack.Screen name="Overview" component={Overview} />
      {Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen key={name} name={name as RecordRoute} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
