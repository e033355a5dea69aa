import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { activeHistories } from '@/application/activeHistories';
import { fillHabits } from '@/application/logs';
import { restHabits } from '@/application/rests';
import { changeSettings } from '@/application/settings';
import { useJournal } from '@/application/store';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { Titles } from '@/components/common/Titles';
import { toIsoDate, type Day } from '@/domain/calendar';
import type { Habit } from '@/domain/records/types';
import { streakEndedYesterday } from '@/domain/today/misses';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';
import { space } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';

const MOST_NAMED = 4;
const LEAST_WORDS_ROOM = 220;

interface Miss extends Habit {
  streak: number;
}

function missWords(misses: Miss[]): { title: string; subtitle: string } {
  const [only] = misses;
  if (only && misses.length === 1) {
    return {
      title: t('today.miss.title', { name: only.name }),
      subtitle: t(`today.miss.keeps.${only.period}`, { streak: only.streak }),
    };
  }
  const unnamed = misses.length - MOST_NAMED;
  const names = spoken(
    ...misses.slice(0, MOST_NAMED).map(({ name }) => name),
    unnamed > 0 && t('today.miss.more', { unnamed }),
  );
  return {
    title: t('today.miss.titleOfSeveral', { habits: misses.length }),
    subtitle: t('today.miss.keepsSeveral', { names }),
  };
}

/** Offers to save the streaks that yesterday ended. */
export function MissCard({ onShowDay }: { onShowDay(day: Day): void }): ReactElement | null {
  const today = useJournal((state) => state.today);
  const dismissedOn = useJournal((state) => state.settings.missDismissedOn);
  const histories = useJournal(activeHistories);
  const scale = useTextScale();
  if (dismissedOn === toIsoDate(today)) return null;
  const misses = histories.flatMap((history) => {
    const streak = streakEndedYesterday(history);
    return streak ? [{ ...history.habit, streak }] : [];
  });
  if (misses.length === 0) return null;

  const [ids, yesterday] = [misses.map(({ id }) => id), today - 1];
  return (
    <Card testID="miss-card" gap="xs" style={styles.card}>
      <Row grow wrap>
        <Row style={[styles.words, { flexBasis: LEAST_WORDS_ROOM * scale }]}>
          <Titles {...missWords(misses)} />
        </Row>
        <Row wrap style={styles.grows}>
          {ids.length > 1 && (
            <Button
              kind="plain"
              label={t('today.miss.choose')}
              onPress={() => onShowDay(yesterday)}
            />
          )}
          <Button
            kind="secondary"
            label={t('today.miss.rest')}
            style={styles.grows}
            onPress={() => restHabits(ids, yesterday, yesterday)}
          />
          <Button
            label={t(ids.length > 1 ? 'today.miss.logAll' : 'today.miss.log')}
            style={styles.grows}
            onPress={() => fillHabits(ids, yesterday)}
          />
        </Row>
      </Row>
      <IconButton
        bare
        icon="close"
        label={t('today.miss.dismiss')}
        onPress={() => changeSettings({ missDismissedOn: toIsoDate(today) })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: space.snug, paddingRight: space.xs },
  // Beside the answers the words take the spare room; on a line of their own the answers do.
  words: { flexGrow: 1000, flexShrink: 1 },
  grows: { flexGrow: 1, flexShrink: 1 },
});
