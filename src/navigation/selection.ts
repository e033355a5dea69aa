import { createContext, use } from 'react';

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
