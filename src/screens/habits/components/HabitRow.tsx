import { memo, type ReactElement } from 'react';

import { useHistory } from '@/application/selectors';
import { Badge } from '@/components/common/Badge';
import { SwipeRowCard } from '@/components/common/SwipeRowCard';
import { Titles } from '@/components/common/Titles';
import { Touchable } from '@/components/common/Touchable';
import { useTextRoom } from '@/components/layout/pane';
import { statusOf } from '@/domain/habits/figures';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { showRecord } from '@/navigation/actions';

import { opensDayLog, tapHabit } from '../dayLog/tapHabit';
import { habitActions } from '../habitActions';
import { habitSpoken, lengthText, statusText } from '../wording';
import { HabitRing } from './HabitRing';
import { StatusLine } from './StatusLine';

const BADGE_FROM_ROOM = 310;

interface Props {
  habit: Habit;
  isSelected: boolean;
}

export const HabitRow = memo(function HabitRow({ habit, isSelected }: Props): ReactElement {
  const history = useHistory(habit);
  const status = statusOf(history);
  const hasBadge = useTextRoom() >= BADGE_FROM_ROOM;
  const { id, name, period, archived } = habit;
  const ring = (
    <Touchable
      label={t(status.isLoggedToday ? 'habits.openLog' : 'habits.checkIn', { name })}
      disabled={archived}
      onPress={() => tapHabit(habit)}
      {...opensDayLog(habit)}
    >
      <HabitRing habit={habit} standing={status} />
    </Touchable>
  );
  return (
    <SwipeRowCard
      testID={`habit-row-${id}`}
      title={name}
      label={habitSpoken(habit, history)}
      isCurrent={isSelected}
      leading={ring}
      actions={habitActions(habit)}
      onPress={() => showRecord('habits', id)}
    >
      <Titles title={name} subtitle={hasBadge ? statusText(habit, history) : undefined}>
        {!hasBadge && <StatusLine habit={habit} history={history} />}
      </Titles>
      {hasBadge && (
        <Badge
          icon={status.streak > 0 ? 'flame' : 'flame-outline'}
          text={lengthText(period, status.streak)}
        />
      )}
    </SwipeRowCard>
  );
});
