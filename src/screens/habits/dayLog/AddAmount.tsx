import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { addLog } from '@/application/logs';
import { Button } from '@/components/common/Button';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { Day } from '@/domain/calendar';
import { standingOn } from '@/domain/habits/figures';
import { typedCount } from '@/domain/habits/form';
import type { History } from '@/domain/habits/history';
import { isOneTick, MAX_AMOUNT, presetAmount, roomOn } from '@/domain/habits/logging';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';

import { CountStepper } from '../components/CountStepper';
import { amountText } from '../wording';

interface Props {
  habit: Habit;
  history: History;
  day: Day;
}

function AnyAmount({ habit, history, day }: Props): ReactElement {
  const [typed, setTyped] = useState<string>();
  const room = roomOn(history, day);
  const left = Math.min(presetAmount(history, day), room);
  const wanted = typed === undefined ? left : typedCount(typed);
  const isMistyped = typed !== undefined && !(wanted >= 1 && wanted <= MAX_AMOUNT);
  const amount = isMistyped ? 0 : Math.min(wanted, room);

  function guidance(): string {
    if (isMistyped) return t('log.badAmount', { most: Math.min(room, MAX_AMOUNT) });
    if (standingOn(history, day).isMet) return t('log.targetMet');
    return t(wanted > room ? 'log.overCap' : 'log.toTarget', { left });
  }

  async function add(): Promise<void> {
    if (amount === 0) return;
    Keyboard.dismiss();
    if (await addLog(habit.id, day, amount)) setTyped(undefined);
  }

  return (
    <Column gap="sm">
      <Row wrap>
        <CountStepper
          label={t('log.amount')}
          most={Math.min(room, MAX_AMOUNT)}
          value={typed ?? String(left)}
          error={isMistyped ? guidance() : undefined}
          onChange={setTyped}
          onSubmit={add}
        />
        <Button
          label={amount > 0 ? t('log.add', { amount: amountText(habit, amount) }) : t('log.addAny')}
          disabled={amount === 0}
          style={styles.add}
          onPress={add}
        />
      </Row>
      <Text
        variant="caption"
        tone={isMistyped ? 'danger' : 'secondary'}
        role={isMistyped ? 'alert' : undefined}
      >
        {guidance()}
      </Text>
    </Column>
  );
}

/** It stays in place at the daily cap, so that one tap too many does nothing. */
export function AddAmount(props: Props): ReactElement {
  const { habit, history, day } = props;
  if (!isOneTick(habit)) return <AnyAmount {...props} />;
  const isDone = roomOn(history, day) === 0;
  return (
    <Button
      icon={isDone ? 'checkmark' : 'add'}
      label={t(isDone ? 'log.done' : 'log.addFirst')}
      disabled={isDone}
      onPress={() => addLog(habit.id, day)}
    />
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1, flexBasis: 150 } });
