import { archiveHabit, countLogs, deleteHabit, restoreHabit } from '@/application/habits';
import type { MenuAction } from '@/components/overlays/menu';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { closeRecord } from '@/navigation/actions';
import { confirmDelete } from '@/screens/shared/confirmDelete';
import { archiveOrRestoreAction, deleteAction } from '@/screens/shared/menuActions';

async function askToDelete({ id, name }: Habit): Promise<void> {
  const count = await countLogs(id);
  if (count === undefined) return;
  if (await confirmDelete(t('habits.deleteTitle', { name }), t('habits.deleteBody', { count })))
    await deleteHabit(id);
}

async function archive(habit: Habit): Promise<void> {
  if (await archiveHabit(habit)) closeRecord('habits', habit.id);
}

export function habitActions(habit: Habit): MenuAction[] {
  return [
    archiveOrRestoreAction(
      habit.archived,
      () => archive(habit),
      () => restoreHabit(habit.id),
    ),
    deleteAction(() => askToDelete(habit)),
  ];
}
