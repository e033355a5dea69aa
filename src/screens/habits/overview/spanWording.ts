import { partsOfDay, type Day, type DayRange } from '@/domain/calendar';
import { completionsBetween } from '@/domain/habits/figures';
import type { History } from '@/domain/habits/history';
import type { Habit } from '@/domain/records/types';
import { targetsMet } from '@/domain/review/figures';
import type { Span } from '@/domain/review/spans';
import { t } from '@/i18n';
import { daySpan, monthAndYear, monthName } from '@/i18n/dates';
import { inLine } from '@/i18n/phrases';

import { metText } from '../chartWording';
import { amountText } from '../wording';

const WEEK_TITLES = ['overview.thisWeek', 'overview.lastWeek'] as const;

const weeksAgo = ({ first }: DayRange, today: Day): number => Math.floor((today - first) / 7);

export function spanTitles(
  span: Span,
  range: DayRange,
  today: Day,
): { title: string; subtitle?: string } {
  if (span === 'year') return { title: String(partsOfDay(range.first).year) };
  if (span === 'month') return { title: monthAndYear(range.first, 'long') };
  return {
    title: t(WEEK_TITLES[weeksAgo(range, today)] ?? 'overview.earlierWeek'),
    subtitle: daySpan(range, today),
  };
}

/** Names the span that another is compared with: "last week", "in October", "in 2025". */
export function whenText(span: Span, range: DayRange, today: Day): string {
  if (span === 'week')
    return t(weeksAgo(range, today) === 1 ? 'overview.when.lastWeek' : 'overview.when.weekBefore');
  return t('overview.when.named', {
    name: span === 'year' ? partsOfDay(range.first).year : monthName(range.first, 'long'),
  });
}

/** "up from 76% in 2025" */
export function shareAgainst(percent: number, before: number, when: string): string {
  if (percent === before) return t('overview.change.same', { when });
  return t(percent > before ? 'overview.change.up' : 'overview.change.down', { before, when });
}

/** "38 glasses", "3 times" */
export function totalText(habit: Habit, history: History, { first, last }: DayRange): string {
  const count = completionsBetween(history, first, last);
  return habit.unit && count > 0 ? amountText(habit, count) : t('overview.times', { count });
}

/** "5 of 7 days · 38 glasses", "3 times · target met" */
export function weekTotalText(habit: Habit, history: History, week: DayRange): string {
  const rate = targetsMet([history], week);
  const total = totalText(habit, history, week);
  if (!rate || habit.period === 'monthly') return total;
  if (habit.period === 'weekly') return inLine(total, rate.met > 0 && t('overview.targetMet'));
  const addsNothing = completionsBetween(history, week.first, week.last) === rate.met;
  return inLine(metText('daily', rate), !addsNothing && total);
}
