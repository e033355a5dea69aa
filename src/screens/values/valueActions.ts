import { useJournal } from '@/application/store';
import {
  archiveValue,
  countDependants,
  deleteValue,
  restoreValue,
  type OpenTasksFate,
  type ValueDependants,
} from '@/application/values';
import { ask, type Choice } from '@/components/overlays/ask';
import type { MenuAction } from '@/components/overlays/menu';
import type { Value } from '@/domain/records/types';
import { t } from '@/i18n';
import { closeRecord } from '@/navigation/actions';
import { archiveOrRestoreAction, deleteAction } from '@/screens/shared/menuActions';

type Step = () => Promise<unknown>;

async function archive(value: Value): Promise<void> {
  if (await closeRecord('values', value.id)) await archiveValue(value);
}

function askAboutOpenTasks({ id, name }: Value, count: number): Promise<OpenTasksFate | undefined> {
  const others = useJournal.getState().values.filter((other) => other.id !== id && !other.archived);
  return ask<OpenTasksFate>(
    { title: t('values.blockedTitle', { name, count }), body: t('values.blockedBody') },
    [
      ...others.map((other) => ({
        label: t('values.reassignTo', { name: other.name }),
        answer: { reassignTo: other },
      })),
      { label: t('values.dropTasks', { count }), kind: 'danger', answer: 'drop' },
    ],
  );
}

function consequences(
  { ratings, closedTasks, openTasks: count }: ValueDependants,
  fate: OpenTasksFate | undefined,
): string {
  const rest = t('values.deleteBody', {
    ratings: t('values.ratings', { count: ratings }),
    tasks: t('values.closedTasks', { count: closedTasks }),
  });
  if (!fate) return rest;
  return fate === 'drop'
    ? t('values.afterDropping', { count, rest })
    : t('values.afterReassigning', { count, rest, name: fate.reassignTo.name });
}

/** Nothing is written until the last answer, so cancelling at any step changes nothing. */
async function askToDelete(value: Value): Promise<void> {
  const dependants = await countDependants(value.id);
  if (!dependants) return;
  const { openTasks } = dependants;
  const fate = openTasks > 0 ? await askAboutOpenTasks(value, openTasks) : undefined;
  if (openTasks > 0 && !fate) return;

  const choices: Choice<Step>[] = [
    { label: t('common.delete'), kind: 'danger', answer: () => deleteValue(value, fate) },
  ];
  if (!value.archived)
    choices.push({ label: t('values.archiveInstead'), answer: () => archive(value) });
  const title = t('values.deleteTitle', { name: value.name });
  const step = await ask({ title, body: consequences(dependants, fate) }, choices);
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
