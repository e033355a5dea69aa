import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Titles } from '@/components/common/Titles';
import { Touchable } from '@/components/common/Touchable';
import { showMenu, type MenuAction } from '@/components/overlays/menu';
import { newHabitId } from '@/domain/imports/ids';
import {
  distinctlyNamed,
  type Choice,
  type Destination,
  type PlannedHabit,
} from '@/domain/imports/plan';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';
import { space } from '@/theme/metrics';

import { plannedLines, quoted } from './wording';

interface Props {
  planned: PlannedHabit;
  destination: Destination;
  onChoose(choice: Choice): void;
}

export function PlannedRow({
  planned,
  destination: { homes, viewpoint },
  onChoose,
}: Props): ReactElement {
  const {
    tracked,
    isLeftOut,
    arrival: { home },
  } = planned;
  const name = home.isNew ? home.habit.name : quoted(tracked.name);
  const lines = plannedLines(planned, viewpoint.today);
  const goesTo = home.isNew ? t('moving.asNew') : t('moving.addTo', { name: home.habit.name });

  function askWhere(): void {
    const option = (habitId: string, label: string): MenuAction => ({
      label,
      icon: habitId === home.habit.id ? 'radio-button-on' : 'radio-button-off',
      run: () => onChoose({ habitId }),
    });
    const ownId = newHabitId(tracked.key);
    const existing = distinctlyNamed(homes.map(({ habit }) => habit));
    showMenu(t('moving.whereTitle', { name }), [
      ...(existing.some(({ id }) => id === ownId) ? [] : [option(ownId, t('moving.asNew'))]),
      ...existing.map((habit) => option(habit.id, t('moving.addTo', { name: habit.name }))),
    ]);
  }

  return (
    <Card gap="none" style={styles.card}>
      <Touchable
        role="checkbox"
        label={spoken(name, ...lines)}
        aria-checked={!isLeftOut}
        onPress={() => onChoose({ isLeftOut: !isLeftOut })}
      >
        <Row gap="snug">
          <Titles title={name} subtitle={lines.join('\n')} />
          <Icon name={isLeftOut ? 'square-outline' : 'checkbox'} size={24} />
        </Row>
      </Touchable>
      {homes.length > 0 && (
        <Button
          kind="plain"
          icon="swap-horizontal"
          label={t('moving.homeOf', { home: goesTo, name })}
          caption={goesTo}
          disabled={isLeftOut}
          style={styles.where}
          onPress={askWhere}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.snug },
  where: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -space.sm },
});
