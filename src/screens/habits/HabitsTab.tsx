import type { ReactElement } from 'react';

import { findHabit } from '@/application/selectors';
import { useJournal } from '@/application/store';
import type { Habit } from '@/domain/records/types';
import { ListTabStack } from '@/navigation/ListTabStack';
import type { PaneProps } from '@/navigation/routes';
import { IfPresent } from '@/screens/shared/IfPresent';

import { HabitDetail } from './detail/HabitDetail';
import { HabitEditor } from './editor/HabitEditor';
import { HabitList } from './HabitList';
import { Review } from './overview/Review';

const useHabit = (id: string): Habit | null => useJournal((state) => findHabit(state, id) ?? null);

function Detail({ route }: PaneProps<'Detail'>): ReactElement {
  return (
    <IfPresent record={useHabit(route.params.id)}>
      {(habit) => <HabitDetail habit={habit} />}
    </IfPresent>
  );
}

function Edit({ route }: PaneProps<'Edit'>): ReactElement {
  return (
    <IfPresent record={useHabit(route.params.id)}>
      {(habit) => <HabitEditor habit={habit} />}
    </IfPresent>
  );
}

function New(): ReactElement {
  return <HabitEditor />;
}

export function HabitsTab(): ReactElement {
  return (
    <ListTabStack tab="habits" List={HabitList} Overview={Review} screens={{ Detail, Edit, New }} />
  );
}
