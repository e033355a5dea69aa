import { findHabit, historyIn } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { useToasts } from '@/application/toasts';
import { statusOf } from '@/domain/habits/figures';

export const habitNow = (id) => findHabit(useJournal.getState(), id);
export const historyNow = (id) => historyIn(useJournal.getState(), habitNow(id));
export const statusNow = (id) => statusOf(historyNow(id));

export const lastToast = () => useToasts.getState().toasts.at(-1);
export const pressInToast = (label) =>
  lastToast()
    .actions.find((action) => action.label === label)
    .run();
