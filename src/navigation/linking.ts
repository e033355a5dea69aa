import type { LinkingOptions, PathConfig } from '@react-navigation/native';

import { SPANS } from '@/domain/review/spans';

import type { PaneRoutes, RootRoutes } from './routes';

/** These mean something else where an id would stand. The router leaves "undefined" out of a query. */
const RESERVED = new Set(['new', 'insights', 'tasks', 'undefined', ...SPANS]);

/**
 * An imported id can be any text. Percent signs would not do to escape it: the router decodes them
 * before it matches a word, a browser drops "%2E", and a server takes "a.b" for a file.
 */
function toSegment(id: string): string {
  if (RESERVED.has(id)) return `~${id}`;
  return id.replace(/[^\w:-]/g, (unit) => `~${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function fromSegment(segment: string): string {
  if (segment.startsWith('~') && RESERVED.has(segment.slice(1))) return segment.slice(1);
  return segment.replace(/~([\da-f]{4})/g, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

const IDS = {
  stringify: { id: toSegment, valueId: toSegment },
  parse: { id: fromSegment, valueId: fromSegment },
};

const RECORD_PATHS = {
  New: 'new',
  Detail: { path: ':id', ...IDS },
  Edit: { path: ':id/edit', ...IDS },
};
const TASK_PATH = { EditTask: { path: 'tasks/:id', ...IDS } };

function tab(path: string, screens: PathConfig<PaneRoutes>['screens']): PathConfig<PaneRoutes> {
  return { path, initialRouteName: 'Home', screens: { Home: '', ...screens } };
}

export const SCHEME = 'dreamjournal://';

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [SCHEME],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          today: tab('today', { Overview: 'tasks', ...TASK_PATH }),
          dreams: tab('dreams', { Overview: 'insights', ...RECORD_PATHS }),
          habits: tab('habits', { Overview: `:span(${SPANS.join('|')})`, ...RECORD_PATHS }),
          mood: tab('mood', { Overview: 'history' }),
          values: tab('values', {
            NewTask: { path: 'tasks/new', ...IDS },
            ...TASK_PATH,
            ...RECORD_PATHS,
          }),
        },
      },
      Settings: 'settings',
    },
  },
};
