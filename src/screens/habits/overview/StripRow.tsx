import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AXIS_LABEL_HEIGHT } from '@/components/charts/AxisLabel';
import { useIsWide } from '@/components/charts/CardPair';
import { DayCells } from '@/components/charts/DayCells';
import type { Box } from '@/components/charts/shapes';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { DayRange } from '@/domain/calendar';
import type { History } from '@/domain/habits/history';
import { shadesOver } from '@/domain/habits/shades';
import type { Habit } from '@/domain/records/types';
import { targetsMet } from '@/domain/review/figures';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';
import { showRecord } from '@/navigation/actions';
import { space } from '@/theme/metrics';
import { useHabitColor } from '@/theme/theme';

import { daysSpoken, metText, percentText } from '../chartWording';
import { totalText } from './spanWording';

/** Where a span's days go in a drawing. */
export interface Strip {
  width: number;
  height: number;
  cellAt(place: number): Box;
}

interface Props {
  habit: Habit;
  history: History;
  range: DayRange;
  strip: Strip;
  /** The strip leaves room beside it for three lines of words. */
  isTall?: boolean;
  /** Drawn over the cells. */
  children?: ReactNode;
}

/** A habit's month or year. Its cells are too small to press, so the whole row opens the habit. */
export function StripRow({ habit, history, range, strip, isTall, children }: Props): ReactElement {
  const isWide = useIsWide();
  const color = useHabitColor(habit.color);
  const shades = shadesOver(history, range);
  const rate = targetsMet([history], range);
  const percent = rate && percentText(rate.percent);
  // "1 of 1 month" would only repeat the percent.
  const caption =
    rate && rate.of > 1 ? metText(habit.period, rate) : totalText(habit, history, range);
  const isStacked = isWide && isTall;
  return (
    <Touchable
      testID={`review-row-${habit.id}`}
      label={spoken(
        habit.name,
        isStacked ? spoken(percent, caption) : spoken(caption, percent),
        daysSpoken(shades.slice(0, history.today - range.first + 1)),
      )}
      accessibilityHint={t('overview.opensHabit')}
      style={[styles.row, isWide && styles.wide]}
      onPress={() => showRecord('habits', habit.id)}
    >
      <Row grow={isWide}>
        <Column grow>
          <Text variant="label" numberOfLines={2}>
            {habit.name}
          </Text>
          {isStacked && percent && <Text variant="heading">{percent}</Text>}
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        </Column>
        {!isStacked && percent && <Text variant="label">{percent}</Text>}
      </Row>
      <View aria-hidden style={styles.drawing}>
        <Svg width={strip.width} height={strip.height}>
          <DayCells shades={shades} cellAt={strip.cellAt} color={color} />
          {children}
        </Svg>
      </View>
    </Touchable>
  );
}

/** Holds axis labels over the strips. */
export function StripHeadings({
  strip,
  children,
}: Pick<Props, 'strip' | 'children'>): ReactElement {
  return <View style={[styles.headings, { width: strip.width }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.snug / 2 },
  wide: { flexDirection: 'row', alignItems: 'center', gap: space.snug },
  drawing: { pointerEvents: 'none' },
  headings: { height: AXIS_LABEL_HEIGHT, marginRight: space.md },
});
