import type { ReactElement } from 'react';

import { useTask } from '@/application/queries/values';
import type { PaneProps } from '@/navigation/routes';
import { IfPresent } from '@/screens/shared/IfPresent';

import { TaskEditor } from './TaskEditor';

/** The route to a task, in Values and in Today. */
export function EditTask({ route }: PaneProps<'EditTask'>): ReactElement {
  return (
    <IfPresent record={useTask(route.params.id)}>{(task) => <TaskEditor task={task} />}</IfPresent>
  );
}
