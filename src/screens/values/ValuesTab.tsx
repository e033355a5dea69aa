import type { ReactElement } from 'react';

import { useTask } from '@/application/queries/values';
import { findValue } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { EmptyState } from '@/components/common/EmptyState';
import type { Value } from '@/domain/records/types';
import { t } from '@/i18n';
import { ListTabStack } from '@/navigation/ListTabStack';
import type { PaneProps } from '@/navigation/routes';
import { ArchivableList } from '@/screens/shared/ArchivableList';
import { IfPresent } from '@/screens/shared/IfPresent';

import { ValueRow } from './components/ValueRow';
import { NewTaskEditor, TaskEditor } from './TaskEditor';
import { ValueDetail } from './ValueDetail';
import { ValueEditor } from './ValueEditor';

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

function Overview(): ReactElement {
  return <EmptyState icon="compass-outline" body={t('values.placeholder')} />;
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

function EditTask({ route }: PaneProps<'EditTask'>): ReactElement {
  return (
    <IfPresent record={useTask(route.params.id)}>{(task) => <TaskEditor task={task} />}</IfPresent>
  );
}

export function ValuesTab(): ReactElement {
  return (
    <ListTabStack
      tab="values"
      List={List}
      Overview={Overview}
      screens={{ Detail, Edit, New, NewTask, EditTask }}
    />
  );
}
