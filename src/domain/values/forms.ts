import type { IsoDate } from '../calendar';
import { longTextProblems, withProblems } from '../editorLimits';
import { check, type Checked } from '../records/problems';
import { alignmentRatingSchema, taskSchema, valueSchema } from '../records/schemas';
import type { AlignmentRating, Task, Value } from '../records/types';
import { unlessBlank } from '../text';

export interface ValueForm extends Pick<Value, 'name' | 'domain' | 'importance'> {
  description: string;
}

export function valueToForm(value: Value | undefined): ValueForm {
  const { name = '', domain = 'other', description = '', importance = 5 } = value ?? {};
  return { name, domain, description, importance };
}

export function valueFromForm(
  form: ValueForm,
  id: string,
  stored: Value | undefined,
): Checked<Value> {
  const value = check(valueSchema, {
    id,
    archived: false,
    ...stored,
    ...form,
    name: form.name.trim(),
    description: unlessBlank(form.description),
  });
  return withProblems(value, longTextProblems(['description'], form, stored));
}

export interface TaskForm {
  title: string;
  valueId: string | undefined;
  dueDate: IsoDate | undefined;
  actionNote: string;
  obstacle: string;
  willingness: string;
}

export function taskToForm(task: Partial<Task>): TaskForm {
  const { title = '', valueId, dueDate, actionNote = '', obstacle = '', willingness = '' } = task;
  return { title, valueId, dueDate, actionNote, obstacle, willingness };
}

export function taskFromForm(form: TaskForm, id: string, stored: Task | undefined): Checked<Task> {
  const task = check(taskSchema, {
    id,
    status: 'open',
    ...stored,
    ...form,
    title: form.title.trim(),
    actionNote: unlessBlank(form.actionNote),
    obstacle: unlessBlank(form.obstacle),
    willingness: unlessBlank(form.willingness),
  });
  return withProblems(
    task,
    longTextProblems(['actionNote', 'obstacle', 'willingness'], form, stored),
  );
}

export interface RatingForm {
  score: number;
  note: string;
}

export function ratingFromForm(
  form: RatingForm,
  rated: Pick<AlignmentRating, 'id' | 'valueId' | 'date'>,
  opened: RatingForm,
): Checked<AlignmentRating> {
  const rating = check(alignmentRatingSchema, {
    ...rated,
    score: form.score,
    note: unlessBlank(form.note),
  });
  return withProblems(rating, longTextProblems(['note'], form, opened));
}
