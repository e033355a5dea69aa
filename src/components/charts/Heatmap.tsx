import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { partsOfDay, sequence, weekdayOf, type Day, type DayRange } from '@/domain/calendar';
import type { Shade } from '@/domain/habits/shades';
import { monthName, weekdayName } from '@/i18n/dates';
import { usePalette } from '@/theme/theme';

import { AxisLabel } from './AxisLabel';
import { cornerOf, DayCells } from './DayCells';
import { DayNumbers } from './DayNumbers';
import { CELL_GAP, GRID_LEFT, GRID_TOP, heatmapGrid } from './heatmapGrid';
import { Plot } from './Plot';
import { dots, inset, roundedBox, roundedBoxes, type Point } from './shapes';

const MARK_HEIGHT = 4;
const NOTE_DOT = 7;
const HATCH_AROUND_NUMBER = 4;
const COLUMNS_PER_MONTH_LABEL = 2;

interface Props {
  /** The first day of a week. */
  first: Day;
  /** One a day from `first`, through today at the latest. */
  shades: readonly Shade[];
  metRanges: readonly DayRange[];
  noteDays: readonly Day[];
  today: Day;
  width: number;
  color: string;
  summary: string;
  hint: string;
  onPressDay(day: Day): void;
}

export function Heatmap({
  first,
  shades,
  metRanges,
  noteDays,
  today,
  color,
  onPressDay,
  ...plot
}: Props): ReactElement {
  const colors = usePalette();
  const last = first + shades.length - 1;
  const grid = heatmapGrid(plot.width);

  const metMarks = metRanges.map((range) => {
    const x = GRID_LEFT + ((range.first - first) / 7) * grid.pitch;
    const markWidth = Math.max(2, ((range.last - range.first + 1) / 7) * grid.pitch - CELL_GAP);
    return roundedBox({ x, y: grid.bottom + 1, width: markWidth, height: MARK_HEIGHT }, 2);
  });
  const noteCorners = noteDays.map((day) => {
    const { x, y, width } = grid.cell(day - first);
    return { x: x + width - 3, y: y + 2 };
  });
  const restingNumbers = shades.flatMap((shade, place) =>
    shade === 'rest' ? [inset(grid.cell(place), HATCH_AROUND_NUMBER)] : [],
  );
  const todayCell = grid.cell(today - first);

  // A month is named over the first week that starts in it.
  const columns = sequence(0, Math.floor((last - first) / 7)).map((column) => first + column * 7);
  const monthStarts = columns.filter((day) => partsOfDay(day).dayOfMonth <= 7);
  const hasRoomAtStart = (monthStarts[0] ?? Infinity) - first >= COLUMNS_PER_MONTH_LABEL * 7;

  const labels = (
    <>
      {(hasRoomAtStart ? [first, ...monthStarts] : monthStarts).map((day) => (
        <AxisLabel
          key={day}
          text={monthName(day, 'short')}
          x={grid.cell(day - first).x}
          y={GRID_TOP / 2 - 2}
        />
      ))}
      {sequence(0, 6)
        .filter((row) => weekdayOf(first + row) % 2 === 1 || (row === 6 && weekdayOf(first) === 1))
        .map((row) => (
          <AxisLabel
            key={`row ${row}`}
            text={weekdayName(weekdayOf(first + row), 'short')}
            x={0}
            y={grid.cell(row).y + todayCell.height / 2}
          />
        ))}
      <DayNumbers first={first} shades={shades} grid={grid} />
    </>
  );

  function press(point: Point | undefined): void {
    const place = point ? grid.placeAt(point) : last - first;
    if (place !== undefined && first + place <= last) onPressDay(first + place);
  }

  return (
    <Plot {...plot} height={grid.bottom + MARK_HEIGHT + 2} labels={labels} onPress={press}>
      <DayCells shades={shades} cellAt={grid.cell} color={color} />
      <Path d={roundedBoxes(restingNumbers, 4)} fill={colors.card} fillOpacity={0.8} />
      <Path d={metMarks.join('')} fill={color} />
      {last === today && (
        <Path
          d={roundedBox(inset(todayCell, 0.75), cornerOf(todayCell))}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.5}
        />
      )}
      <Path
        testID="note-marks"
        d={dots(noteCorners, NOTE_DOT)}
        fill={colors.text}
        stroke={colors.card}
        strokeWidth={1.5}
      />
    </Plot>
  );
}
