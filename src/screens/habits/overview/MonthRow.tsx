import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useHistory, useViewpoint } from '@/application/selectors';
import { AXIS_LABEL_HEIGHT, AxisLabel } from '@/components/charts/AxisLabel';
import { roundedBox } from '@/components/charts/shapes';
import { sequence, type DayRange } from '@/domain/calendar';
import { metRangesIn } from '@/domain/habits/shades';
import { placeInWeek } from '@/domain/periods';
import { useHabitColor } from '@/theme/theme';

import type { RowProps } from './gridProps';
import { StripHeadings, StripRow, type Strip } from './StripRow';
import { useGridLayout } from './useGridLayout';

const CELL_HEIGHT = 22;
const CELL_GAP = 2;
const MARK_HEIGHT = 3;
const EVERY_DATE_FROM_PITCH = 19;

function useMonthStrip({ first, last }: DayRange): Strip & { pitch: number } {
  const width = useGridLayout('month').daysWidth;
  const pitch = (width + CELL_GAP) / (last - first + 1);
  return {
    width,
    pitch,
    height: CELL_HEIGHT + CELL_GAP + MARK_HEIGHT,
    cellAt: (place) => ({ x: place * pitch, y: 0, width: pitch - CELL_GAP, height: CELL_HEIGHT }),
  };
}

/** Every date where there is room, and otherwise those that start a week. */
export function MonthHeadings(month: DayRange): ReactElement {
  const strip = useMonthStrip(month);
  const { weekStart } = useViewpoint();
  const places = sequence(0, month.last - month.first).filter(
    (place) =>
      strip.pitch >= EVERY_DATE_FROM_PITCH || placeInWeek(month.first + place, weekStart) === 0,
  );
  return (
    <StripHeadings strip={strip}>
      {places.map((place) => (
        <AxisLabel
          key={place}
          text={String(place + 1)}
          x={(place + 0.5) * strip.pitch - CELL_GAP / 2}
          y={AXIS_LABEL_HEIGHT / 2}
          align="center"
        />
      ))}
    </StripHeadings>
  );
}

export const MonthRow = memo(function MonthRow({ habit, first, last }: RowProps): ReactElement {
  const month = { first, last };
  const history = useHistory(habit);
  const strip = useMonthStrip(month);
  const metMarks = metRangesIn(history, month).map((range) => {
    const width = (range.last - range.first + 1) * strip.pitch - CELL_GAP;
    const { x } = strip.cellAt(range.first - first);
    return roundedBox({ x, y: CELL_HEIGHT + CELL_GAP, width, height: MARK_HEIGHT }, MARK_HEIGHT);
  });
  return (
    <StripRow habit={habit} history={history} range={month} strip={strip}>
      <Path d={metMarks.join('')} fill={useHabitColor(habit.color)} />
    </StripRow>
  );
});
