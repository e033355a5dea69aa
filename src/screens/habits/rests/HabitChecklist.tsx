import type { ReactElement } from 'react';

import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { toggled } from '@/domain/collections';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';

import { HabitRing } from '../components/HabitRing';
import { SectionHeading } from '../components/SectionHeading';

const EMPTY_RING = { progress: 0, target: 1, isMet: false };

interface Props {
  habits: Habit[];
  chosen: string[];
  onChange(chosen: string[]): void;
}

export function HabitChecklist({ habits, chosen, onChange }: Props): ReactElement {
  const hasAll = habits.every(({ id }) => chosen.includes(id));
  const allOrNone = {
    label: t(hasAll ? 'rests.selectNone' : 'rests.selectAll'),
    run: () => onChange(hasAll ? [] : habits.map(({ id }) => id)),
  };
  return (
    <Column gap="sm" role="group" aria-label={t('rests.habits')}>
      <SectionHeading
        title={t('rests.habits')}
        action={habits.length > 1 ? allOrNone : undefined}
      />
      {habits.map((habit) => {
        const isChosen = chosen.includes(habit.id);
        return (
          <Touchable
            key={habit.id}
            role="checkbox"
            label={habit.name}
            aria-checked={isChosen}
            onPress={() => onChange(toggled(chosen, habit.id))}
          >
            <Row gap="snug">
              <HabitRing habit={habit} standing={EMPTY_RING} />
              <Column grow>
                <Text>{habit.name}</Text>
              </Column>
              <Icon name={isChosen ? 'checkbox' : 'square-outline'} size={24} />
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}
