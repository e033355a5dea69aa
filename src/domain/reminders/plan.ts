import { toIsoDate, type Day } from '../calendar';
import { MS_PER_MINUTE, type Zone } from '../datetime';
import { isSameTrigger, ringInstant, type Trigger } from './triggers';
import { isAlwaysWanted, isWantedOn, MOST_TRIGGERS, nextWantedDays, type Reminded } from './wanted';

const MOST_DATED = 30;
/** Android can hold a ring back for this long. */
const LATEST_RING = 60 * MS_PER_MINUTE;

interface Device {
  now: number;
  zone: Zone;
  scheduled: readonly Trigger[];
  /** Whether a repeating trigger's ring of that day is known to have come. */
  hasRung(habitId: string, day: Day): boolean;
}

interface Plan {
  cancel: string[];
  schedule: Trigger[];
  /** Re-arming one of the triggers would have skipped a late ring, so a later sync must do it. */
  isRearmOwed: boolean;
}

/** What one habit would take if there were room. */
interface Claim {
  reminded: Reminded;
  repeating?: Trigger;
  days: Day[];
  /** The day of a late ring that needs a dated trigger. */
  lateDay?: Day;
  /** A late ring that the repeating trigger may still owe. Re-arming it skips that ring. */
  owes?: 'wanted' | 'unwanted';
}

function triggerOf({ habit }: Reminded, from: Day, zone: Zone): Trigger {
  const { id, name: title, reminderTime: time } = habit;
  return { id, habitId: id, title, time, at: ringInstant(from, time, zone) };
}

function datedTrigger(reminded: Reminded, day: Day, zone: Zone): Trigger {
  return { ...triggerOf(reminded, day, zone), id: `${reminded.habit.id}@${toIsoDate(day)}`, day };
}

/** The device's trigger whose ring of `day` fell due in the last hour and may yet come. */
function lateTrigger(reminded: Reminded, day: Day, device: Device): Trigger | undefined {
  const { habitId, time, at } = triggerOf(reminded, day, device.zone);
  if (device.now - at > LATEST_RING) return undefined;
  return device.scheduled
    .filter((held) => held.habitId === habitId && held.time === time)
    .find((held) =>
      held.day === undefined ? held.at <= at && !device.hasRung(habitId, day) : held.day === day,
    );
}

function claimOf(reminded: Reminded, device: Device): Claim {
  const { today } = reminded.history;
  const from = triggerOf(reminded, today, device.zone).at > device.now ? today : today + 1;
  const repeating = isAlwaysWanted(reminded, from)
    ? triggerOf(reminded, from, device.zone)
    : undefined;
  const late = lateTrigger(reminded, from - 1, device);
  const isLateWanted = late && isWantedOn(reminded, from - 1);
  const keepsRepeating = late && repeating && isSameTrigger(late, repeating);
  return {
    reminded,
    repeating,
    // The day past the limit tells whether more are wanted.
    days: repeating ? [] : nextWantedDays(reminded, from, MOST_DATED + 1),
    lateDay: isLateWanted && !keepsRepeating ? from - 1 : undefined,
    owes: keepsRepeating ? (isLateWanted ? 'wanted' : 'unwanted') : undefined,
  };
}

/** Every habit's next ring comes first, then late rings, then one more for each in turn. */
function shareOut(claims: readonly Claim[], zone: Zone): Trigger[] {
  const repeating = claims.flatMap((claim) => claim.repeating ?? []);
  const granted = claims
    .flatMap((claim) => [
      ...claim.days.slice(0, MOST_DATED).map((day, turn) => ({ claim, day, turn })),
      ...(claim.lateDay === undefined ? [] : [{ claim, day: claim.lateDay, turn: 0.5 }]),
    ])
    .sort((a, b) => a.turn - b.turn)
    .slice(0, MOST_TRIGGERS - repeating.length);
  const dated = granted.map(({ claim, day }) => ({
    ...datedTrigger(claim.reminded, day, zone),
    isLast:
      claim.days.some((wanted) => wanted > day) &&
      !granted.some((other) => other.claim === claim && other.day > day),
  }));
  return [...repeating, ...dated];
}

/** What to change on the device so that it rings on the wanted days, even if the app is never opened again. */
export function planReminders(habits: readonly Reminded[], device: Device, rearm: boolean): Plan {
  const claims = habits.slice(0, MOST_TRIGGERS).map((reminded) => claimOf(reminded, device));
  const wanted = shareOut(claims, device.zone);
  const needsArming = (trigger: Trigger): boolean => {
    const owes = claims.find(({ repeating }) => repeating === trigger)?.owes;
    if (owes) return owes === 'unwanted';
    return rearm || !device.scheduled.some((held) => isSameTrigger(held, trigger));
  };
  return {
    cancel: device.scheduled
      .map(({ id }) => id)
      .filter((id) => !wanted.some((trigger) => trigger.id === id)),
    schedule: wanted.filter(needsArming),
    isRearmOwed: rearm && claims.some(({ owes }) => owes === 'wanted'),
  };
}
