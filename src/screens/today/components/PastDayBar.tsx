import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { activeHistories } from '@/application/activeHistories';
import { fillHabits } from '@/application/logs';
import { useJournal } from '@/application/store';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import type { Day } from '@/domain/calendar';
import { unfinishedOn } from '@/domain/today/groups';
import { t } from '@/i18n';

interface Props {
  day: Day;
  onShowDay(day: Day): void;
}

export function PastDayBar({ day, onShowDay }: Props): ReactElement {
  const today = useJournal((state) => state.today);
  const unfinished = unfinishedOn(useJournal(activeHistories), day);
  return (
    <Row>
      <Button
        kind="secondary"
        label={t('today.backToToday')}
        style={styles.half}
        onPress={() => onShowDay(today)}
      />
      <Button
        label={t('today.markAllDone')}
        disabled={unfinished.length === 0}
        style={styles.half}
        onPress={() => fillHabits(unfinished, day)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, alignSelf: 'stretch' } });
