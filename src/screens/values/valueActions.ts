import { useJournal } from '@/application/store';
import { dropOpenTasks, reassignOpenTasks } from '@/application/tasks';
import { archiveValue, countDependants, deleteValue, restoreValue } from '@/application/values';
import { ask, type Choice } from '@/components/overlays/ask';
import type { MenuAction } from '@/components/overlays/menu';
import type { Value } from '@/domain/records/types';
import { t } from '@/i18n';
import { closeRecord } from '@/navigation/actions';
import { archiveOrRestoreAction, deleteAction } from '@/screens/shared/menuActions';

type Step = () => Promise<unknown>;

async function archive(value: Value): Promise<void> {
  if (await archiveValue(value)) closeRecord('values', value.id);
}

/** Resolves to whether the open tasks are now out of the way. */
async function askAboutOpenTasks({ id, name }: Value, count: number): Promise<boolean> {
  const others = useJournal.getState().values.filter((other) => other.id !== id && !other.archived);
  const clearWay = await ask(
    { title: t('values.blockedTitle', { name, count }), body: t('values.blockedBody') },
    [
      ...others.map((other) => ({
        label: t('values.reassignTo', { name: other.name }),
        answer: () => reassignOpenTasks(id, other.id),
      })),
      { label: t('values.dropTasks', { count }), kind: 'danger', answer: () => dropOpenTasks(id) },
    ],
  );
  return clearWay?.() ?? false;
}

async function askToDelete(value: Value): Promise<void> {
  const dependants = await countDependants(value.id);
  if (!dependants) return;
  if (dependants.openTasks > 0) {
    if (await askAboutOpenTasks(value, dependants.openTasks)) await askToDelete(value);
    return;
  }
  const choices: Choice<Step>[] = [
    { label: t('common.delete'), kind: 'danger', answer: () => deleteValue(value.id) },
  ];
  if (!value.archived)
    choices.push({ label: t('values.archiveInstead'), answer: () => archive(value) });
  const body = t('values.deleteBody', {
    ratings: t('values.ratings', { count: dependants.ratings }),
    tasks: t('values.closedTasks', { count: dependants.closedTasks }),
  });
  const step = await ask({ title: t('values.deleteTitle', { name: value.name }), body }, choices);
  await step?.();
}

export function valueActions(value: Value): MenuAction[] {
  return [
    archiveOrRestoreAction(
      value.archived,
      () => archive(value),
      () => restoreValue(value.id),
    ),
    deleteAction(() => askToDelete(value)),
  ];
}
