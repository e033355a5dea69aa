import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  TabActions,
  type NavigationState,
} from '@react-navigation/native';

import type { Task } from '@/domain/records/types';
import type { Span } from '@/domain/review/spans';

import { tryToNavigate } from './leaveGuard';
import type { ListTab, PaneRoute, RootRoutes, TabName } from './routes';
import { overviewIn, selectedIdIn } from './selection';

export const navigationRef = createNavigationContainerRef<RootRoutes>();

const HOME: PaneRoute = { name: 'Home' };

let routesOpened = 0;

/**
 * Puts `routes` on top of a tab's Home, or of its overview if that was opened. Screens that are
 * already in place stay mounted, and any that goes gets the chance to ask about unsaved changes.
 */
function setStack(stack: NavigationState, routes: PaneRoute[]): void {
  const overview = routes[0]?.name === 'Overview' ? undefined : overviewIn(stack);
  const wanted = [HOME, ...(overview ? [overview] : []), ...routes].map((route, place) => {
    const { key, name, params } = stack.routes[place] ?? {};
    const isInPlace =
      name === route.name && JSON.stringify(params) === JSON.stringify(route.params);
    return { ...route, key: isInPlace && key ? key : `${route.name}-${++routesOpened}` };
  });
  // A whole state keeps the stack's key, which a browser's history goes by.
  navigationRef.dispatch({
    ...CommonActions.reset({ ...stack, index: wanted.length - 1, routes: wanted }),
    target: stack.key,
  });
}

function mountedStates(tab: TabName): {
  root?: NavigationState;
  tabs?: NavigationState;
  stack?: NavigationState;
  isCurrent: boolean;
} {
  const root = navigationRef.getRootState();
  const tabs = root?.routes[0]?.state as NavigationState | undefined;
  const stack = tabs?.routes.find(({ name }) => name === tab)?.state;
  return {
    root,
    tabs,
    stack: stack?.stale === false ? stack : undefined,
    isCurrent: tabs?.routes[tabs.index]?.name === tab,
  };
}

/** Goes to a tab, from anywhere, with `routes` open in it. */
export function showInTab(tab: TabName, ...routes: PaneRoute[]): void {
  const { root, tabs, stack, isCurrent } = mountedStates(tab);
  if (!root || !tabs) return;
  if (root.index > 0) navigationRef.dispatch({ ...StackActions.popToTop(), target: root.key });
  // A tab that was never opened has no stack yet, and takes its first state as a parameter.
  const params = stack ? undefined : { state: { routes: [HOME, ...routes] } };
  if (!isCurrent) navigationRef.dispatch({ ...TabActions.jumpTo(tab, params), target: tabs.key });
  if (stack) setStack(stack, routes);
}

export function showRecord(tab: ListTab, id: string, ...above: PaneRoute[]): void {
  showInTab(tab, { name: 'Detail', params: { id } }, ...above);
}

export function editRecord(tab: ListTab, id: string): void {
  showRecord(tab, id, { name: 'Edit', params: { id } });
}

/** Closes a record if it is the one open. Resolves to false if the user chose to keep editing it. */
export function closeRecord(tab: ListTab, id: string): Promise<boolean> {
  const { stack } = mountedStates(tab);
  return tryToNavigate(() => stack && selectedIdIn(stack) === id && setStack(stack, []));
}

/** A task belongs to the screen that lists it: Today while that is the tab, or else its value. */
function showOverTaskList(valueId: string, ...above: PaneRoute[]): void {
  if (mountedStates('today').isCurrent) showInTab('today', ...above);
  else showRecord('values', valueId, ...above);
}

export function showTask({ id, valueId }: Task): void {
  showOverTaskList(valueId, { name: 'EditTask', params: { id } });
}

export function leaveTask({ valueId }: Task): void {
  showOverTaskList(valueId);
}

export function showDueTasks(): void {
  showInTab('today', { name: 'Overview' });
}

export function showReview(span: Span): void {
  showInTab('habits', { name: 'Overview', params: { span } });
}

export function goBack(): void {
  navigationRef.goBack();
}

export function showSettings(): void {
  navigationRef.navigate('Settings');
}
