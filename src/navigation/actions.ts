import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  TabActions,
  type NavigationState,
} from '@react-navigation/native';

import type { ListTab, PaneRoute, RootRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<RootRoutes>();

const HOME: PaneRoute = { name: 'Home' };

let routesOpened = 0;

/**
 * Puts `routes` on top of a tab's Home. Screens that are already in place stay mounted, and any
 * that goes gets the chance to ask about unsaved changes.
 */
export function setStack(stack: NavigationState, routes: PaneRoute[]): void {
  const wanted = [HOME, ...routes].map((route, place) => {
    const { key, name, params } = stack.routes[place] ?? {};
    const isInPlace =
      name === route.name && JSON.stringify(params) === JSON.stringify(route.params);
    return { ...route, key: isInPlace && key ? key : `${route.name}-${++routesOpened}` };
  });
  // A whole state keeps the stack's key, which a browser's history goes by.
  navigationRef.dispatch({
    ...CommonActions.reset({ ...stack, index: routes.length, routes: wanted }),
    target: stack.key,
  });
}

function mountedStates(tab: ListTab): {
  root?: NavigationState;
  tabs?: NavigationState;
  stack?: NavigationState;
} {
  const root = navigationRef.getRootState();
  const tabs = root?.routes[0]?.state as NavigationState | undefined;
  const stack = tabs?.routes.find(({ name }) => name === tab)?.state;
  return { root, tabs, stack: stack?.stale === false ? stack : undefined };
}

/** Goes to a tab, from anywhere, with `routes` open in it. */
export function showInTab(tab: ListTab, ...routes: PaneRoute[]): void {
  const { root, tabs, stack } = mountedStates(tab);
  if (!root || !tabs) return;
  if (root.index > 0) navigationRef.dispatch({ ...StackActions.popToTop(), target: root.key });
  // A tab that was never opened has no stack yet, and takes its first state as a parameter.
  const params = stack ? undefined : { state: { routes: [HOME, ...routes] } };
  if (tabs.routes[tabs.index]?.name !== tab)
    navigationRef.dispatch({ ...TabActions.jumpTo(tab, params), target: tabs.key });
  if (stack) setStack(stack, routes);
}

export function showRecord(tab: ListTab, id: string, ...above: PaneRoute[]): void {
  showInTab(tab, { name: 'Detail', params: { id } }, ...above);
}

export function editRecord(tab: ListTab, id: string): void {
  showRecord(tab, id, { name: 'Edit', params: { id } });
}

export function selectedIdIn(stack: NavigationState): string | undefined {
  return (stack.routes[1]?.params as { id?: string } | undefined)?.id;
}

/** After archiving, moves on to the overview if that record was the one open. */
export function closeRecord(tab: ListTab, id: string): void {
  const { stack } = mountedStates(tab);
  if (stack && selectedIdIn(stack) === id) setStack(stack, []);
}

export function showSettings(): void {
  navigationRef.navigate('Settings');
}
