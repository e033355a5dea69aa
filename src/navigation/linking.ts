import type { LinkingOptions, PathConfig } from '@react-navigation/native';

import type { PaneRoutes, RootRoutes } from './routes';

const RECORD_PATHS = { New: 'new', Detail: ':id', Edit: ':id/edit' };

function listTab(path: string, screens: PathConfig<PaneRoutes>['screens']): PathConfig<PaneRoutes> {
  return { path, initialRouteName: 'Home', screens: { Home: '', ...screens } };
}

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['dreamjournal://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          today: 'today',
          dreams: listTab('dreams', { Overview: 'insights', ...RECORD_PATHS }),
          habits: listTab('habits', { Overview: 'week', ...RECORD_PATHS }),
          mood: listTab('mood', { Overview: 'history' }),
          values: listTab('values', {
            NewTask: 'tasks/new',
            EditTask: 'tasks/:id',
            ...RECORD_PATHS,
          }),
        },
      },
      Settings: 'settings',
    },
  },
};
