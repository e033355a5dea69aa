import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { activeHistories } from '@/application/activeHistories';
import { useJournal } from '@/application/store';
import { Gradient } from '@/components/common/Gradient';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { lastDays, type Day } from '@/domain/calendar';
import { timeOfDay } from '@/domain/timeOfDay';
import { isFinished, tallyDays } from '@/domain/today/tally';
import { t } from '@/i18n';
import { fullDay } from '@/i18n/dates';
import { radius, space, TOUCH_TARGET } from '@/theme/metrics';

import { STRIP_DAYS } from '../usePastDay';
import { tallyText } from '../wording';
import { DayFlourish } from './DayFlourish';
import { StripDay } from './StripDay';

const LEAST_STRIP_WIDTH = STRIP_DAYS * TOUCH_TARGET;
const ROOMY_STRIP_WIDTH = STRIP_DAYS * 52;

interface Props {
  width: number;
  isRoomy: boolean;
  pastDay: Day | undefined;
  onShowDay(day: Day): void;
}

export function Greeting({ width, isRoomy, pastDay, onShowDay }: Props): ReactElement {
  const today = useJournal((state) => state.today);
  const time = useJournal((state) => timeOfDay(state.hour));
  const histories = useJournal(activeHistories);
  const day = pastDay ?? today;
  const tallies = histories.length > 0 ? tallyDays(histories, lastDays(STRIP_DAYS, today)) : [];
  const shown = tallies.find((tally) => tally.day === day);
  // On the narrowest phones the card takes some of the page's margin, so that each day stays a full target.
  const spare = (width - LEAST_STRIP_WIDTH) / 2;
  const stripInset = { paddingHorizontal: Math.max(0, Math.min(spare, space.snug)) };

  return (
    <Gradient
      style={[styles.card, isRoomy && styles.roomy, spare < 0 && { marginHorizontal: spare }]}
    >
      <Column gap="xs" grow={isRoomy} style={!isRoomy && styles.wordsInLine}>
        <Column grow={!isRoomy}>
          <Text variant="title" tone="onGradient" maxScale={1.3}>
            {day === today
              ? t(`today.greeting.${time}`)
              : t('today.daysAgo', { count: today - day })}
          </Text>
          <Text variant={isRoomy ? 'body' : 'caption'} tone="onGradient">
            {fullDay(day, today)}
          </Text>
        </Column>
        {shown && (
          <Row gap="xs" style={!isRoomy && styles.progressInLine}>
            <Text
              testID="day-progress"
              style={styles.steady}
              variant="label"
              tone="onGradient"
              maxScale={1.3}
            >
              {tallyText(shown)}
            </Text>
            <DayFlourish key={day} isFinished={isFinished(shown)} />
          </Row>
        )}
      </Column>
      {shown && (
        <Row gap="none" style={isRoomy ? styles.roomyStrip : stripInset}>
          {tallies.map((tally) => (
            <StripDay
              key={tally.day}
              {...tally}
              today={today}
              isShown={tally === shown}
              onShow={onShowDay}
            />
          ))}
        </Row>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.snug, borderRadius: radius.greeting },
  roomy: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.md,
  },
  wordsInLine: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: space.md },
  progressInLine: { flexDirection: 'row-reverse', paddingTop: space.xs },
  // Digits of one width, so that a tap cannot wrap the greeting and move the chips.
  steady: { fontVariant: ['tabular-nums'] },
  roomyStrip: { width: ROOMY_STRIP_WIDTH },
});
