import { useState, type ReactElement } from 'react';

import { useJournal } from '@/application/store';
import { deleteTask, setTaskStatus } from '@/application/tasks';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Note } from '@/components/common/Note';
import { Row } from '@/components/common/Stack';
import { OneOf } from '@/components/forms/Choices';
import { PickerField } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import { Toggle } from '@/components/forms/Toggle';
import { Page } from '@/components/layout/Page';
import { toIsoDate } from '@/domain/calendar';
import type { Task } from '@/domain/records/types';
import { isOpen } from '@/domain/values/tasks';
import { t } from '@/i18n';
import { addRecord } from '@/navigation/add/addActions';
import { confirmDelete } from '@/screens/shared/confirmDelete';
import { EditorPage } from '@/screens/shared/EditorPage';
import { usePaneBack } from '@/screens/shared/usePaneBack';
import { useValueOptions } from '@/screens/shared/useValueOptions';

import { useTaskForm } from './useTaskForm';

async function askToDelete(task: Task): Promise<void> {
  if (await confirmDelete(t('tasks.deleteTitle'))) await deleteTask(task);
}

function StatusActions({ task }: { task: Task }): ReactElement {
  const changes = isOpen(task) ? (['done', 'dropped'] as const) : (['open'] as const);
  return (
    <Note text={t(`tasks.statusNote.${task.status}`)}>
      <Row wrap>
        {changes.map((status) => (
          <Button
            key={status}
            kind="secondary"
            label={t(`tasks.change.${status}`)}
            onPress={() => setTaskStatus(task.id, status)}
          />
        ))}
      </Row>
    </Note>
  );
}

export function TaskEditor({ task, valueId }: { task?: Task; valueId?: string }): ReactElement {
  const today = useJournal((state) => state.today);
  const form = useTaskForm(task, valueId);
  const options = useValueOptions(task?.valueId, form.values.valueId);
  const due = form.field('dueDate');

  return (
    <EditorPage title={t(task ? 'tasks.editTitle' : 'tasks.newTitle')} form={form}>
      {task && <StatusActions task={task} />}
      <TextField label={t('tasks.title')} autoFocus={!task} {...form.field('title')} />
      {options.length === 0 && <Note text={t('tasks.needsValueBody')} />}
      <OneOf label={t('tasks.value')} options={options} {...form.field('valueId')} />
      <Toggle
        label={t('tasks.hasDueDate')}
        value={due.value !== undefined}
        onChange={(isOn) => due.onChange(isOn ? toIsoDate(today) : undefined)}
      />
      {due.value !== undefined && (
        <PickerField mode="date" label={t('tasks.dueDate')} {...due} value={due.value} />
      )}
      <TextField multiline label={t('tasks.actionNote')} {...form.field('actionNote')} />
      <TextField multiline label={t('tasks.obstacle')} {...form.field('obstacle')} />
      <TextField multiline label={t('tasks.willingness')} {...form.field('willingness')} />
      {task && (
        <Button
          kind="plain"
          icon="trash"
          label={t('common.delete')}
          onPress={() => askToDelete(task)}
        />
      )}
    </EditorPage>
  );
}

function NeedsValue(): ReactElement {
  return (
    <Page header={{ title: t('tasks.newTitle'), onBack: usePaneBack() }}>
      <EmptyState
        icon="compass"
        title={t('tasks.needsValueTitle')}
        body={t('tasks.needsValueBody')}
      >
        <Button icon="add" label={t('add.values')} onPress={() => addRecord('values')} />
      </EmptyState>
    </Page>
  );
}

export function NewTaskEditor({ valueId }: { valueId: string | undefined }): ReactElement {
  const hasValues = useValueOptions(valueId).length > 0;
  // Once the form is open it stays, with what was typed, whatever becomes of the values beside it.
  const [wasOpened, setOpened] = useState(hasValues);
  if (hasValues && !wasOpened) setOpened(true);
  return wasOpened ? <TaskEditor valueId={valueId} /> : <NeedsValue />;
}
