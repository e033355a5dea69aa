import { useState } from 'react';

import { useRecordId } from '@/application/ids';
import { useJournal } from '@/application/store';
import { saveTask } from '@/application/tasks';
import { useForm, type Form } from '@/components/forms/useForm';
import type { Task } from '@/domain/records/types';
import { taskFromForm, taskToForm, type TaskForm } from '@/domain/values/forms';
import { leaveTask } from '@/navigation/actions';

/** A new task starts linked to `valueId`, or else to the only value that there is as it opens. */
export function useTaskForm(task: Task | undefined, valueId: string | undefined): Form<TaskForm> {
  const id = useRecordId(task?.id);
  const values = useJournal((state) => state.values);
  const [firstLink] = useState(() => {
    const active = values.filter(({ archived }) => !archived);
    return valueId ?? (active.length === 1 ? active[0]?.id : undefined);
  });
  return useForm({
    initial: taskToForm(task ?? { valueId: firstLink }),
    // The chosen value may have been deleted while the form was open.
    check: (form) =>
      taskFromForm(
        { ...form, valueId: values.find((value) => value.id === form.valueId)?.id },
        id,
        task,
      ),
    save: saveTask,
    onSaved: leaveTask,
  });
}
