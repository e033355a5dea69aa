import type { Day } from '@/domain/calendar';
import { groupBy, sum } from '@/domain/collections';
import type { TrackerFault } from '@/domain/imports/faults';
import { shortened } from '@/domain/imports/names';
import { loggedDaysOf, remarksFor } from '@/domain/imports/newHabit';
import type { PlannedHabit } from '@/domain/imports/plan';
import type { LeftOut } from '@/domain/imports/tracker';
import { t } from '@/i18n';
import { daySpan } from '@/i18n/dates';
import { inLine, spoken } from '@/i18n/phrases';
import { goalText, lengthText } from '@/screens/habits/wording';

// These are the file's own words, and could be of any length.
const CHARACTERS_QUOTED = 60;
export const quoted = (text: string): string => shortened(text, CHARACTERS_QUOTED);

function reason(fault: TrackerFault): string {
  if (fault.kind !== 'cell' && fault.kind !== 'openQuote')
    return t(`moving.faults.${fault.kind}`, {
      limit: 0,
      detail: '',
      list: '',
      place: 0,
      field: '',
      ...fault,
    });
  const row = spoken(fault.file && quoted(fault.file), t('moving.row', { row: fault.row }));
  if (fault.kind === 'openQuote') return t('moving.faults.openQuote', { where: row });
  return t('moving.faults.cell', {
    where: spoken(row, t('moving.column', { column: quoted(fault.column) })),
    cell: fault.text ? t('moving.cell', { text: quoted(fault.text) }) : t('moving.emptyCell'),
    problem: t(`moving.expected.${fault.expected}`),
  });
}

export const trackerFaultText = (fault: TrackerFault): string =>
  t('refusals.refused', { reason: reason(fault) });

export function leftOutTexts(leftOut: readonly LeftOut[]): string[] {
  return [...groupBy(leftOut, ({ why }) => why)].map(([why, group]) =>
    t(`moving.leftOut.${why}`, { names: spoken(...group.map(({ name }) => quoted(name))) }),
  );
}

const counted = (what: 'habits' | 'newDays' | 'rests' | 'notes', count: number): string | false =>
  count > 0 && t(`moving.${what}`, { count });

/** A habit's goal, days and range; what it adds; then whatever could not be kept exactly. */
export function plannedLines({ tracked, arrival }: PlannedHabit, today: Day): string[] {
  const { habit, isNew } = arrival.home;
  const [goal, logged] = [goalText(habit), loggedDaysOf(tracked, today)];
  return [
    inLine(
      goal,
      logged ? t('moving.logged', { count: logged.count }) : t('moving.neverLogged'),
      logged && daySpan(logged, today),
      habit.archived && t('moving.archived'),
    ),
    inLine(
      t('moving.bestStreak', { length: lengthText(habit.period, arrival.bestStreak) }),
      !isNew && t('moving.newDays', { count: arrival.logs.length }),
      counted('rests', arrival.rests.length),
      counted('notes', arrival.notes.length),
    ),
    ...remarksFor(tracked, isNew, today).map((remark) =>
      t(`moving.remarks.${remark.kind}`, {
        goal,
        times: 0,
        days: 0,
        amount: '',
        count: 0,
        ...remark,
      }),
    ),
  ];
}

export function resultText(plan: readonly PlannedHabit[]): string {
  const arrivals = plan.filter(({ isLeftOut }) => !isLeftOut).map(({ arrival }) => arrival);
  const total = (part: 'logs' | 'rests' | 'notes'): number =>
    sum(arrivals.map((arrival) => arrival[part].length));
  const added = spoken(
    counted('habits', arrivals.filter(({ home }) => home.isNew).length),
    counted('newDays', total('logs')),
    counted('rests', total('rests')),
    counted('notes', total('notes')),
  );
  return added ? t('moving.done', { added }) : t('moving.nothingNew');
}
