import { archiveHabit, countLogs, deleteHabit, restoreHabit } from '@/application/habits';
import type { MenuAction } from '@/components/overlays/menu';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { closeRecord } from '@/navigation/actions';
import { confirmDelete } from '@/screens/shared/confirmDelete';
import { archiveOrRestoreAction, deleteAction } from '@/screens/shared/menuActions';

import { showBreak } from './rests/BreakSheet';

async function askToDelete({ id, name }: Habit): Promise<void> {
  const count = await countLogs(id);
  if (count === undefined) return;
  if (await confirmDelete(t('habits.deleteTitle', { name }), t('habits.deleteBody', { count })))
    await deleteHabit(id);
}

async function archive(habit: Habit): Promise<void> {
  if (await closeRecord('habits', habit.id)) await archiveHabit(habit);
}

export const breakAction = ({ id }: Habit): MenuAction => ({
  label: t('rests.takeBreak'),
  icon: 'pause',
  run: () => showBreak([id]),
});

export function habitActions(habit: Habit): MenuAction[] {
  return [
    ...(habit.archived ? [] : [breakAction(habit)]),
    archiveOrRestoreAction(
      habit.archived,
      () => archive(habit),
      () => restoreHabit(habit.id),
    ),
    deleteAction(() => askToDelete(habit)),
  ];
}
