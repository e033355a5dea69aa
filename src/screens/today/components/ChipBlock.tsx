import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { idleOutOfView } from '@/components/platform/outOfView';
import type { Day } from '@/domain/calendar';
import type { HabitHistory } from '@/domain/habits/habitHistory';

import { HabitChip } from './HabitChip';

const USUAL_ROW_HEIGHT = 70;

interface Props {
  histories: HabitHistory[];
  pastDay: Day | undefined;
  columns: number;
  isFarDown: boolean;
}

/** A run of chips. A tap redraws and lays out only its own block, however many habits there are. */
export const ChipBlock = memo(
  function ChipBlock({ histories, pastDay, columns, isFarDown }: Props): ReactElement {
    const height = Math.ceil(histories.length / columns) * USUAL_ROW_HEIGHT;
    return (
      <View style={[styles.block, isFarDown && idleOutOfView(height)]}>
        {histories.map((history) => (
          <HabitChip key={history.habit.id} history={history} pastDay={pastDay} columns={columns} />
        ))}
      </View>
    );
  },
  ({ histories: before, ...others }, { histories, ...next }) =>
    shallow(before, histories) && shallow(others, next),
);

const styles = StyleSheet.create({ block: { flexDirection: 'row', flexWrap: 'wrap' } });
