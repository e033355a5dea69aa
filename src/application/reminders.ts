import type { Day } from '@/domain/calendar';
import { countOn } from '@/domain/habits/dayCounts';
import { planReminders } from '@/domain/reminders/plan';
import { dayOfRing, type Ring } from '@/domain/reminders/triggers';
import { isWantedOn, remindedHabits, type Reminded } from '@/domain/reminders/wanted';
import { t } from '@/i18n';
import { services } from '@/services';
import { createQueue } from '@/services/queue';

import { fillHabits } from './logs';
import { countsOf, historyIn, restsOf } from './selectors';
import { useJournal, type JournalState } from './store';
import { catchUp } from './time';
import { dismissToastsAbout, showToast } from './toasts';

const FAILURE = 'reminders';

const inTurn = createQueue();

/** By habit, the last day whose ring was seen. The device does not tell whether one has come. */
const rungOn = new Map<string, Day>();
let isRearmOwed = false;

function reportFailure(): void {
  showToast({ message: t('reminders.failed'), isError: true, about: FAILURE });
}

/** Notes that a ring has come, and gives the day it was for. */
function noteRing(ring: Ring): Day {
  const day = dayOfRing(ring, services.clock.zone);
  if (ring.day === undefined) rungOn.set(ring.habitId, day);
  return day;
}

async function clearShown(isOver: (habitId: string, day: Day) => boolean): Promise<void> {
  for (const ring of await services.reminders.shown())
    if (isOver(ring.habitId, noteRing(ring))) await services.reminders.dismiss(ring.id);
}

const remindedIn = (state: JournalState): Reminded[] =>
  remindedHabits(state.habits, state.settings).map((habit) => ({
    habit,
    history: historyIn(state, habit),
    rests: restsOf(state, habit.id),
  }));

/** Makes the device's reminders match the journal. */
export function syncReminders({ rearm = false } = {}): Promise<void> {
  return inTurn(async () => {
    const { reminders, clock } = services;
    isRearmOwed ||= rearm;
    const reminderPermission = await reminders.permission();
    if (reminderPermission !== useJournal.getState().reminderPermission)
      useJournal.setState({ reminderPermission });

    catchUp();
    const habits = reminderPermission === 'granted' ? remindedIn(useJournal.getState()) : [];
    await clearShown(
      (habitId, day) => !habits.some((one) => one.habit.id === habitId && isWantedOn(one, day)),
    );
    const device = {
      scheduled: await reminders.scheduled(),
      now: clock.now(),
      zone: clock.zone,
      hasRung: (habitId: string, day: Day) => !reminders.ringsLate || rungOn.get(habitId) === day,
    };
    const plan = planReminders(habits, device, isRearmOwed);
    for (const id of plan.cancel) await reminders.cancel(id);
    if (plan.schedule.length > 0) await reminders.schedule(plan.schedule);
    isRearmOwed = plan.isRearmOwed;
    dismissToastsAbout(FAILURE);
  }).catch(reportFailure);
}

const PLANNED_FROM = ['habits', 'rests', 'settings', 'today', 'hour'] as const;

function followChange(state: JournalState, before: JournalState): void {
  if (!state.isLoaded || !before.isLoaded) return;
  const hasNewCounts = remindedHabits(state.habits, state.settings).some(
    ({ id }) => countsOf(state, id) !== countsOf(before, id),
  );
  if (hasNewCounts) {
    const wasLogged = (habitId: string, day: Day): boolean =>
      countOn(countsOf(state, habitId), day) > countOn(countsOf(before, habitId), day);
    inTurn(() =>
      clearShown((habitId, day) => wasLogged(habitId, day) || wasLogged(habitId, state.today)),
    ).catch(reportFailure);
  }
  if (hasNewCounts || PLANNED_FROM.some((part) => state[part] !== before[part]))
    void syncReminders();
}

/** From here on reminders follow the store, so no command needs to think of them. */
export function keepRemindersInStep(): void {
  rungOn.clear();
  useJournal.subscribe(followChange);
}

export async function askToRemind(): Promise<boolean> {
  return (await services.reminders.requestPermission().catch(reportFailure)) === 'granted';
}

/** For times that arrive without the editor: by import, or by turning the switch back on. */
export async function askAndSyncReminders(): Promise<void> {
  const { habits, settings } = useJournal.getState();
  if (remindedHabits(habits, settings).length > 0) await askToRemind();
  await syncReminders();
}

export function openNotificationSettings(): void {
  services.reminders.openSystemSettings().catch(reportFailure);
}

/** "Done" logs the day that the ring was for. Any other tap goes to `open`. */
export function onReminderTap(open: (habitId: string) => void): () => void {
  return services.reminders.onTap((ring, choice) => {
    const day = noteRing(ring);
    if (choice === 'open') return open(ring.habitId);
    // Android leaves a notification showing after a press on its button.
    services.reminders.dismiss(ring.id).catch(reportFailure);
    void fillHabits([ring.habitId], day);
  });
}
