import type { ReactElement } from 'react';

import { useRecordId } from '@/application/ids';
import { useJournal } from '@/application/store';
import { saveTask, setTaskStatus } from '@/application/tasks';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Note } from '@/components/common/Note';
import { Row } from '@/components/common/Stack';
import { OneOf } from '@/components/forms/Choices';
import { PickerField } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import { Toggle } from '@/components/forms/Toggle';
import { useForm } from '@/components/forms/useForm';
import { Page } from '@/components/layout/Page';
import { toIsoDate } from '@/domain/calendar';
import type { Task } from '@/domain/records/types';
import { taskFromForm, taskToForm } from '@/domain/values/forms';
import { isOpen } from '@/domain/values/tasks';
import { t } from '@/i18n';
import { showRecord } from '@/navigation/actions';
import { addRecord } from '@/navigation/add/addActions';
import { EditorPage } from '@/screens/shared/EditorPage';
import { usePaneBack } from '@/screens/shared/usePaneBack';
import { useValueOptions } from '@/screens/shared/useValueOptions';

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
            onPress={() => setTaskStatus(task, status)}
          />
        ))}
      </Row>
    </Note>
  );
}

export function TaskEditor({ task, valueId }: { task?: Task; valueId?: string }): ReactElement {
  const id = useRecordId(task?.id);
  const today = useJournal((state) => state.today);
  const options = useValueOptions(task?.valueId ?? valueId);
  const form = useForm({
    initial: taskToForm(
      task ?? { valueId: valueId ?? (options.length === 1 ? options[0]?.value : undefined) },
    ),
    // The chosen value may have been deleted while the form was open.
    check: (values) =>
      taskFromForm(
        { ...values, valueId: options.find(({ value }) => value === values.valueId)?.value },
        id,
        task,
      ),
    save: saveTask,
    onSaved: (saved) => showRecord('values', saved.valueId),
  });
  const due = form.field('dueDate');

  return (
    <EditorPage title={t(task ? 'tasks.editTitle' : 'tasks.newTitle')} form={form}>
      {task && <StatusActions task={task} />}
      <TextField label={t('tasks.title')} autoFocus={!task} {...form.field('title')} />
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
  return useValueOptions(valueId).length === 0 ? <NeedsValue /> : <TaskEditor valueId={valueId} />;
}
