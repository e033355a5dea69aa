import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The routes of a list tab. The list is not one of them: it stays mounted beside or under them all. */
export type PaneRoutes = {
  Home: undefined;
  Overview: undefined;
  Detail: { id: string };
  New: undefined;
  Edit: { id: string };
  NewTask: { valueId?: string } | undefined;
  EditTask: { id: string };
};

export type PaneRoute = {
  [Name in keyof PaneRoutes]: { name: Name; params?: PaneRoutes[Name] };
}[keyof PaneRoutes];
export type PaneProps<Name extends keyof PaneRoutes> = Pick<
  NativeStackScreenProps<PaneRoutes, Name>,
  'route'
>;

export type ListTab = 'dreams' | 'habits' | 'mood' | 'values';
export type TabName = 'today' | ListTab;

export type TabRoutes = { today: undefined } & Record<
  ListTab,
  NavigatorScreenParams<PaneRoutes> | undefined
>;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
};
