import type { ReactElement } from 'react';

import { restsOf } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Titles } from '@/components/common/Titles';
import { Touchable } from '@/components/common/Touchable';
import { toDay, type Day } from '@/domain/calendar';
import { daysOfRest } from '@/domain/habits/restDays';
import type { Habit, HabitRest } from '@/domain/records/types';
import { t } from '@/i18n';
import { restDates } from '@/i18n/habitPhrases';
import { spoken } from '@/i18n/phrases';

import { RecentCard, useRecentLimit } from '../components/RecentCard';
import { breakAction } from '../habitActions';
import { restLengthText } from '../wording';
import { showRest } from './RestSheet';

function RestRow({ rest, today }: { rest: HabitRest; today: Day }): ReactElement {
  const days = daysOfRest(rest);
  const dates = restDates(days, today);
  const length = restLengthText(rest);
  const timing = days.last >= today && t(days.first > today ? 'rests.planned' : 'rests.now');
  return (
    <Touchable
      label={spoken(dates, length, timing)}
      accessibilityHint={t('rests.changeHint')}
      onPress={() => showRest(rest)}
    >
      <Row>
        <Titles title={dates} subtitle={length} />
        {timing && <Badge text={timing} />}
        <Icon name="chevron-forward" size={16} tone="secondary" />
      </Row>
    </Touchable>
  );
}

export function RestsCard({ habit }: { habit: Habit }): ReactElement | null {
  const today = useJournal((state) => state.today);
  const rests = useJournal((state) => restsOf(state, habit.id));
  const [limit, showMore] = useRecentLimit();
  if (habit.archived && rests.length === 0) return null;
  const latestFirst = [...rests].sort((a, b) => toDay(b.from) - toDay(a.from));
  return (
    <RecentCard
      title={t('rests.title')}
      action={habit.archived ? undefined : breakAction(habit)}
      emptyText={rests.length === 0 && t('rests.none')}
      more={rests.length > limit && { label: t('rests.showMore'), run: showMore }}
    >
      {latestFirst.slice(0, limit).map((rest) => (
        <RestRow key={rest.id} rest={rest} today={today} />
      ))}
    </RecentCard>
  );
}
