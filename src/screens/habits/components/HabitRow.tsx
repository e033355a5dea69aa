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

import { tapHabit } from '../dayLog/tapHabit';
import { habitActions } from '../habitActions';
import { lengthText, progressText, statusSpoken } from '../wording';
import { HabitRing } from './HabitRing';
import { ProgressLine } from './ProgressLine';

const BADGE_FROM_ROOM = 310;

interface Props {
  habit: Habit;
  isSelected: boolean;
}

export const HabitRow = memo(function HabitRow({ habit, isSelected }: Props): ReactElement {
  const status = statusOf(useHistory(habit));
  const hasBadge = useTextRoom() >= BADGE_FROM_ROOM;
  const { id, name, period, archived } = habit;
  const ring = (
    <Touchable
      label={t(status.isLoggedToday ? 'habits.openLog' : 'habits.checkIn', { name })}
      disabled={archived}
      onPress={() => tapHabit(habit)}
    >
      <HabitRing habit={habit} standing={status} />
    </Touchable>
  );
  return (
    <SwipeRowCard
      testID={`habit-row-${id}`}
      title={name}
      label={statusSpoken(habit, status)}
      isCurrent={isSelected}
      leading={ring}
      actions={habitActions(habit)}
      onPress={() => showRecord('habits', id)}
    >
      <Titles title={name}>
        <ProgressLine text={progressText(period, status)} streak={hasBadge ? 0 : status.streak} />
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
