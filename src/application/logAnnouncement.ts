import type { Day } from '@/domain/calendar';
import type { History } from '@/domain/habits/history';
import { celebrationFor, nextMilestone } from '@/domain/habits/logging';
import type { Habit, HabitLog } from '@/domain/records/types';
import { t } from '@/i18n';
import { relativeDay } from '@/i18n/dates';
import { namesOrCount } from '@/i18n/habitPhrases';
import { services } from '@/services';

import { historyIn } from './selectors';
import { useJournal } from './store';
import { showToast, type ToastAction, type ToastContent } from './toasts';

export interface NewLog {
  habit: Habit;
  log: HabitLog;
  /** The habit's history without this log. */
  before: History;
}

/** Of several milestones reached at once, the longest streak is the one celebrated. */
function celebrationOf(added: NewLog[]): ToastContent | undefined {
  const [longest] = added
    .flatMap(({ habit, before }) => {
      const reached = celebrationFor(before, historyIn(useJournal.getState(), habit));
      return reached ? [{ ...reached, ...habit }] : [];
    })
    .sort((a, b) => b.streak - a.streak);
  if (!longest) return undefined;
  const { name, period, streak, milestone } = longest;
  const next = nextMilestone(streak);
  return {
    message: t(`celebration.${period}`, { streak }),
    celebration: { milestone, detail: next ? t('celebration.nextStop', { name, next }) : name },
  };
}

/** Tells the user, by touch and with one toast, that these logs are stored. */
export function announceLogs(added: NewLog[], day: Day, actions: ToastAction[]): void {
  const { today } = useJournal.getState();
  const name = namesOrCount(added.map(({ habit }) => habit));
  const message =
    day === today
      ? t('log.logged', { name })
      : t('log.loggedOn', { name, day: relativeDay(day, today) });
  const celebration = celebrationOf(added);
  if (celebration) services.haptics.success();
  else services.haptics.tick();
  showToast({
    message,
    actions,
    about: added.flatMap(({ log }) => [log.id, log.habitId]),
    ...celebration,
  });
}
