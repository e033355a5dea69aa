import type { NavigationState } from '@react-navigation/native';
import { createContext, use } from 'react';

import type { Span } from '@/domain/review/spans';

import type { PaneRoute } from './routes';

/** What a tab's route says is open, for its list to mark. */
export interface Selection {
  selectedId: string | undefined;
  topRoute: PaneRoute['name'];
}

export const SelectionContext = createContext<Selection>({
  selectedId: undefined,
  topRoute: 'Home',
});
export const useSelection = (): Selection => use(SelectionContext);

/** The span that the overview's route last named. It outlasts the route, as the overview does. */
export const SpanContext = createContext<Span>('week');

const routesIn = (stack: NavigationState): readonly PaneRoute[] =>
  stack.routes as readonly PaneRoute[];

export function selectedIdIn(stack: NavigationState): string | undefined {
  return routesIn(stack).findLast((route) => route.name === 'Detail' || route.name === 'Edit')
    ?.params?.id;
}

export function overviewIn(
  stack: NavigationState,
): Extract<PaneRoute, { name: 'Overview' }> | undefined {
  return routesIn(stack).find((route) => route.name === 'Overview');
}
