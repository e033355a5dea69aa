import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Day, DayRange } from '@/domain/calendar';
import { dayAndMonth } from '@/i18n/dates';
import { usePalette } from '@/theme/theme';

import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';
import { Plot } from './Plot';
import { dots, polyline } from './shapes';

interface Props {
  /** A `null` value is a gap in the line. */
  points: readonly { day: Day; value: number | null }[];
  range: DayRange;
  today: Day;
  /** From lowest to highest; the ends set the scale. */
  ticks: readonly number[];
  tickText?: (tick: number) => string;
  width: number;
  /** In place of the accent. */
  color?: string;
  summary: string;
}

const HEIGHT = 160;
const LEAST_LEFT = 28;
const WIDTH_PER_LETTER = 12;
const MARGIN = 8;
const DOT = 7;

export function LineChart({
  points,
  range,
  today,
  ticks,
  tickText = String,
  width,
  color,
  summary,
}: Props): ReactElement {
  const colors = usePalette();
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const left = Math.max(LEAST_LEFT, tickText(high).length * WIDTH_PER_LETTER);
  const baseline = HEIGHT - AXIS_LABEL_HEIGHT - MARGIN;
  const days = range.last - range.first;
  const xOf = (day: Day): number =>
    left + (days === 0 ? 0.5 : (day - range.first) / days) * (width - left - MARGIN);
  const yOf = (value: number): number =>
    baseline - ((value - low) / (high - low)) * (baseline - MARGIN);

  const placed = points.map(({ day, value }) =>
    value === null ? null : { x: xOf(day), y: yOf(value) },
  );
  const gridLines = ticks.map((tick) =>
    polyline([
      { x: left - MARGIN, y: yOf(tick) },
      { x: width, y: yOf(tick) },
    ]),
  );

  const dateLabel = (day: Day, x: number, align: 'left' | 'center' | 'right'): ReactElement => (
    <AxisLabel
      text={dayAndMonth(day, today, 'short')}
      x={x}
      y={HEIGHT - AXIS_LABEL_HEIGHT / 2}
      align={align}
    />
  );
  const labels = (
    <>
      {ticks.map((tick) => (
        <AxisLabel key={tick} text={tickText(tick)} x={0} y={yOf(tick)} />
      ))}
      {days === 0
        ? dateLabel(range.first, xOf(range.first), 'center')
        : dateLabel(range.first, left - MARGIN, 'left')}
      {days > 0 && dateLabel(range.last, width, 'right')}
    </>
  );

  return (
    <Plot width={width} height={HEIGHT} summary={summary} labels={labels}>
      <Path d={gridLines.join('')} stroke={colors.track} />
      <Path
        d={polyline(placed)}
        fill="none"
        stroke={color ?? colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d={dots(
          placed.filter((point) => point !== null),
          DOT,
        )}
        fill={color ?? colors.accent}
      />
    </Plot>
  );
}
