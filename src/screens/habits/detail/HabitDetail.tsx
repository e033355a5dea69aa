import type { ReactElement } from 'react';

import { restoreHabit } from '@/application/habits';
import { findValue, useHistory } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { CardPair } from '@/components/charts/CardPair';
import { Page } from '@/components/layout/Page';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { inLine } from '@/i18n/phrases';
import { editRecord } from '@/navigation/actions';
import { ArchivedNote } from '@/screens/shared/ArchivedNote';
import { BlockedRemindersNote } from '@/screens/shared/BlockedRemindersNote';
import { RecordActions } from '@/screens/shared/RecordActions';
import { useReminderText } from '@/screens/shared/reminderWording';
import { usePaneBack } from '@/screens/shared/usePaneBack';
import { useHabitColor } from '@/theme/theme';

import { habitActions } from '../habitActions';
import { goalText } from '../wording';
import { CalendarCard } from './CalendarCard';
import { CompletionsCard } from './CompletionsCard';
import { MilestoneCard } from './MilestoneCard';
import { MoodLinkCard } from './MoodLinkCard';
import { ProgressCard } from './ProgressCard';
import { RateCard } from './RateCard';
import { RunsCard } from './RunsCard';
import { StreakTiles } from './StreakTiles';
import { WeekdayCard } from './WeekdayCard';
import { NotesCard } from '../notes/NotesCard';
import { RestsCard } from '../rests/RestsCard';

export function HabitDetail({ habit }: { habit: Habit }): ReactElement {
  const { id, name, period, reminderTime, archived } = habit;
  const history = useHistory(habit);
  const color = useHabitColor(habit.color);
  const valueName = useJournal((state) => findValue(state, habit.valueId)?.name);
  const header = {
    title: name,
    subtitle: inLine(goalText(habit, history.weekStart), valueName, useReminderText(habit)),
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
      <CardPair>
        <MilestoneCard history={history} color={color} />
        <WeekdayCard history={history} color={color} />
      </CardPair>
      <RateCard history={history} color={color} />
      <CardPair>
        <MoodLinkCard history={history} color={color} />
        <RunsCard history={history} color={color} />
      </CardPair>
      <RestsCard habit={habit} />
      <NotesCard habit={habit} />
    </Page>
  );
}
