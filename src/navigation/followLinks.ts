import { getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';

import { showInTab } from './actions';
import { linking, SCHEME } from './linking';
import type { PaneRoute, TabName } from './routes';

/**
 * Opens a link that reaches the running app as a tap would. The router's own way would hand an open
 * editor another record's id, with what was typed still in its fields.
 */
export function followLinks(leaveToRouter: (url: string) => void): () => void {
  const links = Linking.addEventListener('url', ({ url }) => {
    const root = getStateFromPath(url.replace(SCHEME, ''), linking.config);
    const tab = root?.routes[0]?.state?.routes[0];
    if (!tab?.state) return leaveToRouter(url);
    showInTab(tab.name as TabName, ...(tab.state.routes.slice(1) as PaneRoute[]));
  });
  return () => links.remove();
}
