import * as z from 'zod/mini';

import { toDay } from '../calendar';
import { groupBy, indexById } from '../collections';
import { instantOf, stampAt } from '../datetime';
import { orRefuse, refuse } from './faults';
import { scoreDays, scoringOf, tickingFrom, withEarlierGoals, type Scoring } from './measures';
import {
  addUp,
  enter,
  type Remark,
  type ScoredHistory,
  type TrackedHabit,
  type Tracker,
} from './tracker';
import { dateTime } from '../records/fields';
import { MAX_TARGET } from '../records/vocabulary';

const MINUTES_PER_DAY = 1440;
const PERIOD_OF = { none: 'daily', day: 'daily', week: 'weekly', month: 'monthly' } as const;

const required = z.nullish(z.int().check(z.gte(0)));

const intervalSchema = z.object({
  habitId: z.string(),
  endDate: z.nullish(z.string()),
  type: z.enum(['none', 'day', 'week', 'month']),
  requiredNumberOfCompletions: required,
  requiredNumberOfCompletionsPerDay: required,
});

const completionSchema = z.object({
  habitId: z.string(),
  date: dateTime,
  timezoneOffsetInMinutes: z.int().check(z.gt(-MINUTES_PER_DAY), z.lt(MINUTES_PER_DAY)),
  // Early releases wrote one completion for each tap, with no amount.
  amountOfCompletions: z._default(z.number().check(z.gte(0)), 1),
  note: z.nullish(z.string()),
});

const exportSchema = z.object({
  habits: z.array(
    z.object({
      id: z.string(),
      name: z.string().check(z.trim(), z.minLength(1)),
      archived: z.nullish(z.boolean()),
      isInverse: z.nullish(z.boolean()),
      orderIndex: z.catch(z.number(), 0),
    }),
  ),
  completions: z.array(completionSchema),
  intervals: z._default(z.array(intervalSchema), []),
});

type Interval = z.output<typeof intervalSchema>;
type Completion = z.output<typeof completionSchema>;

function parse(text: string): z.output<typeof exportSchema> {
  const json: unknown = orRefuse(
    () => JSON.parse(text),
    (detail) => ({ kind: 'notJson', detail }),
  );
  const { data, error } = exportSchema.safeParse(json);
  if (data) return data;
  const paths = error.issues.map(({ path }) => path);
  const [list, place, field] = paths[0] ?? [];
  if (paths.some((path) => path.length < 3)) refuse({ kind: 'otherJson' });
  return refuse({
    kind: 'entry',
    list: String(list),
    place: Number(place) + 1,
    field: String(field),
  });
}

function scoringFor(interval: Interval | undefined): Scoring {
  const period = PERIOD_OF[interval?.type ?? 'none'];
  const perDay = interval?.requiredNumberOfCompletionsPerDay || 1;
  const asked = period === 'daily' ? perDay : interval?.requiredNumberOfCompletions || 1;
  const target = Math.min(asked, MAX_TARGET);
  const lowered: Remark[] =
    asked > target ? [{ kind: 'targetLowered', amount: String(asked) }] : [];
  if (period === 'daily') return { ...scoringOf({ period, target }), remarks: lowered };

  const days = tickingFrom(perDay);
  return {
    ...days,
    goal: { period, target },
    remarks: [...lowered, ...(perDay > 1 ? days.remarks : [])],
  };
}

function historyFrom(completions: Completion[], intervals: Interval[]): ScoredHistory {
  const amounts: TrackedHabit['days'] = new Map();
  for (const { date, timezoneOffsetInMinutes, amountOfCompletions: count, note } of completions) {
    const zone = (): number => timezoneOffsetInMinutes;
    enter(
      amounts,
      toDay(stampAt(instantOf(date, zone), zone)),
      { count, note: note?.trim() },
      addUp,
    );
  }
  const scoring = scoringFor(intervals.find(({ endDate }) => !endDate) ?? intervals.at(-1));
  const goals = intervals.map((interval) => scoringFor(interval).goal);
  return withEarlierGoals(scoreDays(scoring, amounts), scoring.goal, goals);
}

export function readHabitKit(text: string): Tracker {
  const file = parse(text);
  const completions = groupBy(file.completions, ({ habitId }) => habitId);
  const intervals = groupBy(file.intervals, ({ habitId }) => habitId);
  const habits = [...indexById(file.habits).values()].sort((a, b) => a.orderIndex - b.orderIndex);
  return {
    source: 'habitKit',
    habits: habits
      .filter(({ isInverse }) => !isInverse)
      .map(({ id, name, archived }) => ({
        key: `habitKit ${id}`,
        name,
        archived: Boolean(archived),
        ...historyFrom(completions.get(id) ?? [], intervals.get(id) ?? []),
      })),
    leftOut: habits
      .filter(({ isInverse }) => isInverse)
      .map(({ name }) => ({ name, why: 'lapses' })),
  };
}
