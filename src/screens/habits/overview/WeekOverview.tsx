import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { activeHabits, historyIn, useViewpoint } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { usePaging } from '@/components/charts/usePaging';
import { EmptyState } from '@/components/common/EmptyState';
import { Pager } from '@/components/common/Pager';
import { ListPage } from '@/components/layout/Page';
import { rangeOf, scaleOf } from '@/domain/periods';
import { t } from '@/i18n';
import { daySpan } from '@/i18n/dates';
import { usePaneBack } from '@/screens/shared/usePaneBack';

import { useWeekGrid } from './useWeekGrid';
import { WeekdayHeadings } from './WeekdayHeadings';
import { WeekRow } from './WeekRow';

const TITLES = ['overview.thisWeek', 'overview.lastWeek'] as const;

export function WeekOverview(): ReactElement {
  const habits = useJournal(useShallow(activeHabits));
  const { today, weekStart } = useViewpoint();
  const startDay = useJournal((state) =>
    Math.min(today, ...activeHabits(state).map((habit) => historyIn(state, habit).startDay)),
  );
  const weeks = scaleOf('weekly', weekStart);
  const thisWeek = weeks.indexOf(today);
  // Last week is always within reach, for a habit begun before it was entered here.
  const paging = usePaging(Math.min(weeks.indexOf(startDay), thisWeek - 1), thisWeek, 1);
  const week = rangeOf(weeks, paging.last);
  const { gutters } = useWeekGrid();
  const hasHabits = habits.length > 0;

  const header = {
    title: t(TITLES[thisWeek - paging.last] ?? 'overview.earlierWeek'),
    subtitle: daySpan(week, today),
    onBack: usePaneBack(),
    actions: hasHabits && <Pager subject={t('overview.week')} {...paging} />,
  };
  return (
    <ListPage
      header={header}
      toolbar={hasHabits && <WeekdayHeadings firstDay={week.first} today={today} />}
      gutters={gutters}
      data={habits}
      initialNumToRender={10}
      renderItem={({ item }) => <WeekRow habit={item} firstDay={week.first} />}
      ListEmptyComponent={<EmptyState icon="calendar" body={t('overview.placeholder')} />}
    />
  );
}
