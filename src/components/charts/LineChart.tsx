import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Day, DayRange } from '@/domain/calendar';
import { dayAndMonth } from '@/i18n/dates';
import { usePalette } from '@/theme/theme';

import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';
import { Plot } from './Plot';
import { polyline, roundedBox } from './shapes';

interface Props {
  /** A `null` value is a gap in the line. */
  points: readonly { day: Day; value: number | null }[];
  range: DayRange;
  today: Day;
  /** From lowest to highest; the ends set the scale. */
  ticks: readonly number[];
  width: number;
  summary: string;
}

const HEIGHT = 160;
const LEFT = 28;
const MARGIN = 8;
const DOT = 7;

export function LineChart({ points, range, today, ticks, width, summary }: Props): ReactElement {
  const colors = usePalette();
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const baseline = HEIGHT - AXIS_LABEL_HEIGHT - MARGIN;
  const days = range.last - range.first;
  const xOf = (day: Day): number =>
    LEFT + (days === 0 ? 0.5 : (day - range.first) / days) * (width - LEFT - MARGIN);
  const yOf = (value: number): number =>
    baseline - ((value - low) / (high - low)) * (baseline - MARGIN);

  const placed = points.map(({ day, value }) =>
    value === null ? null : { x: xOf(day), y: yOf(value) },
  );
  const dots = placed.map((point) =>
    point
      ? roundedBox({ x: point.x - DOT / 2, y: point.y - DOT / 2, width: DOT, height: DOT }, DOT)
      : '',
  );
  const gridLines = ticks.map((tick) =>
    polyline([
      { x: LEFT - MARGIN, y: yOf(tick) },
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
        <AxisLabel key={tick} text={String(tick)} x={0} y={yOf(tick)} />
      ))}
      {days === 0
        ? dateLabel(range.first, xOf(range.first), 'center')
        : dateLabel(range.first, LEFT - MARGIN, 'left')}
      {days > 0 && dateLabel(range.last, width, 'right')}
    </>
  );

  return (
    <Plot width={width} height={HEIGHT} summary={summary} labels={labels}>
      <Path d={gridLines.join('')} stroke={colors.track} />
      <Path
        d={polyline(placed)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={dots.join('')} fill={colors.accent} />
    </Plot>
  );
}
