import { memo, type ReactElement } from 'react';

import { SwipeRowCard } from '@/components/common/SwipeRowCard';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import { timeOf } from '@/domain/datetime';
import type { MoodEntry } from '@/domain/records/types';
import { clockTime } from '@/i18n/dates';
import { inLine, spoken } from '@/i18n/phrases';
import { emotionName } from '@/screens/shared/emotions';
import { deleteAction } from '@/screens/shared/menuActions';

import { askToDeleteMood } from '../askToDeleteMood';
import { levelFace, levelName } from '../levels';
import { showMoodLog } from '../MoodLogSheet';

export const MoodRow = memo(function MoodRow({ entry }: { entry: MoodEntry }): ReactElement {
  const { id, level, timestamp, emotions, triggers, note } = entry;
  const time = clockTime(timeOf(timestamp));
  const title = inLine(levelName(level), time);
  const details = inLine(spoken(...emotions.map(emotionName)), spoken(...triggers));
  return (
    <SwipeRowCard
      title={title}
      label={spoken(levelName(level), time, details, note)}
      actions={[deleteAction(() => askToDeleteMood(id))]}
      onPress={() => showMoodLog(entry)}
    >
      <Text variant="greeting" maxScale={1.2}>
        {levelFace(level)}
      </Text>
      <Titles title={title} subtitle={details}>
        {note ? (
          <Text variant="caption" numberOfLines={3}>
            {note}
          </Text>
        ) : null}
      </Titles>
    </SwipeRowCard>
  );
});
