import type { ReactElement } from 'react';

import { restoreHabit } from '@/application/habits';
import { findValue, useHistory } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { Page } from '@/components/layout/Page';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { inLine } from '@/i18n/phrases';
import { editRecord } from '@/navigation/actions';
import { ArchivedNote } from '@/screens/shared/ArchivedNote';
import { BlockedRemindersNote } from '@/screens/shared/BlockedRemindersNote';
import { RecordActions } from '@/screens/shared/RecordActions';
import { usePaneBack } from '@/screens/shared/usePaneBack';
import { useHabitColor } from '@/theme/theme';

import { habitActions } from '../habitActions';
import { goalText } from '../wording';
import { CalendarCard } from './CalendarCard';
import { CompletionsCard } from './CompletionsCard';
import { MilestoneCard } from './MilestoneCard';
import { ProgressCard } from './ProgressCard';
import { RunsCard } from './RunsCard';
import { StreakTiles } from './StreakTiles';
import { WeekdayCard } from './WeekdayCard';

export function HabitDetail({ habit }: { habit: Habit }): ReactElement {
  const { id, name, period, reminderTime, archived } = habit;
  const history = useHistory(habit);
  const color = useHabitColor(habit.color);
  const valueName = useJournal((state) => findValue(state, habit.valueId)?.name);
  const header = {
    title: name,
    subtitle: inLine(
      goalText(habit),
      valueName,
      reminderTime && t('habits.reminderAt', { time: reminderTime }),
    ),
    onBack: usePaneBack(),
    actions: (
      <RecordActions
        title={name}
        onEdit={() => editRecord('habits', id)}
        actions={habitActions(habit)}
      />
    ),
  };
  return (
    <Page header={header}>
      {archived ? (
        <ArchivedNote text={t('habits.archivedNote')} onRestore={() => restoreHabit(id)} />
      ) : (
        <ProgressCard habit={habit} history={history} />
      )}
      {reminderTime && !archived && <BlockedRemindersNote />}
      <StreakTiles history={history} />
      <CalendarCard habit={habit} history={history} color={color} />
      <CompletionsCard key={period} history={history} color={color} />
      <MilestoneCard history={history} color={color} />
      <RunsCard history={history} color={color} />
      <WeekdayCard history={history} color={color} />
    </Page>
  );
}
