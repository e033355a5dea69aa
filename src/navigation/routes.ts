import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Span } from '@/domain/review/spans';

/** The routes of a tab. A list and its overview stay mounted: Home and Overview only bring them up. */
export type PaneRoutes = {
  Home: undefined;
  Overview: { span: Span } | undefined;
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

export type TabRoutes = Record<TabName, NavigatorScreenParams<PaneRoutes> | undefined>;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
};
