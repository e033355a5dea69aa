import type { ReactElement } from 'react';

import { useDream } from '@/application/queries/dreams';
import { ListTabStack } from '@/navigation/ListTabStack';
import type { PaneProps } from '@/navigation/routes';
import { IfPresent } from '@/screens/shared/IfPresent';

import { DreamDetail } from './DreamDetail';
import { DreamEditor } from './DreamEditor';
import { DreamInsightsPage } from './DreamInsightsPage';
import { DreamList } from './DreamList';

function Detail({ route }: PaneProps<'Detail'>): ReactElement {
  return (
    <IfPresent record={useDream(route.params.id)}>
      {(entry) => <DreamDetail entry={entry} />}
    </IfPresent>
  );
}

function Edit({ route }: PaneProps<'Edit'>): ReactElement {
  return (
    <IfPresent record={useDream(route.params.id)}>
      {(entry) => <DreamEditor entry={entry} />}
    </IfPresent>
  );
}

function New(): ReactElement {
  return <DreamEditor />;
}

export function DreamsTab(): ReactElement {
  return (
    <ListTabStack
      tab="dreams"
      List={DreamList}
      Overview={DreamInsightsPage}
      screens={{ Detail, Edit, New }}
    />
  );
}
