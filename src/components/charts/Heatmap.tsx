import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { partsOfDay, sequence, weekdayOf, type Day } from '@/domain/calendar';
import type { HeatmapSeries, Shade } from '@/domain/habits/series';
import { monthName, weekdayName } from '@/i18n/dates';
import { usePalette } from '@/theme/theme';

import { AxisLabel } from './AxisLabel';
import { CELL_GAP, GRID_LEFT, GRID_TOP, heatmapGrid } from './heatmapGrid';
import { Plot } from './Plot';
import { roundedBox } from './shapes';

export const SHADE_OPACITY = { 1: 0.3, 2: 0.6, 3: 1 } as const;

const CORNER = 5;
const MARK_HEIGHT = 4;
const COLUMNS_PER_MONTH_LABEL = 2;

interface Props {
  series: HeatmapSeries;
  today: Day;
  width: number;
  color: string;
  summary: string;
  hint: string;
  onPressDay(day: Day): void;
}

export function Heatmap({
  series,
  today,
  width,
  color,
  summary,
  hint,
  onPressDay,
}: Props): ReactElement {
  const colors = usePalette();
  const { first, last, shades, metRanges } = series;
  const grid = heatmapGrid(width);

  const cellsWith = (keep: (shade: Shade) => boolean): string =>
    shades
      .map((shade, place) => (keep(shade) ? roundedBox(grid.cell(place), CORNER) : ''))
      .join('');
  const metMarks = metRanges.map((range) => {
    const x = GRID_LEFT + ((range.first - first) / 7) * grid.pitch;
    const markWidth = Math.max(2, ((range.last - range.first + 1) / 7) * grid.pitch - CELL_GAP);
    return roundedBox({ x, y: grid.bottom + 1, width: markWidth, height: MARK_HEIGHT }, 2);
  });
  const todayCell = grid.cell(today - first);
  const todayRing = {
    x: todayCell.x + 0.5,
    y: todayCell.y + 0.5,
    width: todayCell.width - 1.5,
    height: todayCell.height - 1,
  };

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
    </>
  );

  function press(point: { x: number; y: number } | undefined): void {
    const place = point ? grid.placeAt(point) : last - first;
    if (place !== undefined && first + place <= last) onPressDay(first + place);
  }

  return (
    <Plot
      width={width}
      height={grid.bottom + MARK_HEIGHT + 2}
      summary={summary}
      hint={hint}
      labels={labels}
      onPress={press}
    >
      <Path d={cellsWith((shade) => shade < 3)} fill={colors.track} />
      {([1, 2, 3] as const).map((shade) => (
        <Path
          key={shade}
          testID={`heatmap-shade-${shade}`}
          d={cellsWith((other) => other === shade)}
          fill={color}
          fillOpacity={SHADE_OPACITY[shade]}
        />
      ))}
      <Path d={metMarks.join('')} fill={color} />
      {last === today && (
        <Path d={roundedBox(todayRing, CORNER)} fill="none" stroke={colors.text} strokeWidth={2} />
      )}
    </Plot>
  );
}
