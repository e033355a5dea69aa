import type { ReactElement } from 'react';

import { findValue } from '@/application/selectors';
import { useJournal } from '@/application/store';
import type { Value } from '@/domain/records/types';
import { ListTabStack } from '@/navigation/ListTabStack';
import type { PaneProps } from '@/navigation/routes';
import { ArchivableList } from '@/screens/shared/ArchivableList';
import { IfPresent } from '@/screens/shared/IfPresent';

import { ValueRow } from './components/ValueRow';
import { EditTask } from './EditTask';
import { NewTaskEditor } from './TaskEditor';
import { ValueDetail } from './ValueDetail';
import { ValueEditor } from './ValueEditor';
import { ValuesOverview } from './ValuesOverview';

const useValue = (id: string): Value | null => useJournal((state) => findValue(state, id) ?? null);

function List(): ReactElement {
  const values = useJournal((state) => state.values);
  return (
    <ArchivableList
      tab="values"
      records={values}
      renderRow={(value, isSelected) => <ValueRow value={value} isSelected={isSelected} />}
    />
  );
}

function Detail({ route }: PaneProps<'Detail'>): ReactElement {
  return (
    <IfPresent record={useValue(route.params.id)}>
      {(value) => <ValueDetail value={value} />}
    </IfPresent>
  );
}

function Edit({ route }: PaneProps<'Edit'>): ReactElement {
  return (
    <IfPresent record={useValue(route.params.id)}>
      {(value) => <ValueEditor value={value} />}
    </IfPresent>
  );
}

function New(): ReactElement {
  return <ValueEditor />;
}

function NewTask({ route }: PaneProps<'NewTask'>): ReactElement {
  return <NewTaskEditor valueId={route.params?.valueId} />;
}

export function ValuesTab(): ReactElement {
  return (
    <ListTabStack
      tab="values"
      List={List}
      Overview={ValuesOverview}
      screens={{ Detail, Edit, New, NewTask, EditTask }}
    />
  );
}
