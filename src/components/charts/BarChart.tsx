import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { usePalette } from '@/theme/theme';

import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';
import { Plot } from './Plot';
import { polyline, roundedBox } from './shapes';

interface Bar {
  value: number;
  target?: number;
  /** Solid, outlined, or outlined with dashes: never told apart by colour alone. */
  state: 'met' | 'unmet' | 'open';
  label?: string;
}

interface Props {
  bars: readonly Bar[];
  width: number;
  height: number;
  color: string;
  summary: string;
  hint?: string;
  selected?: number;
  onSelect?: (place: number) => void;
}

const TOP = 8;
const AXIS_WIDTH = 26;
const LEAST_PITCH = 42;
const MAX_BAR_WIDTH = 28;
/** A period with nothing logged still shows a sliver, so that it reads as a miss and not as no data. */
const LEAST_HEIGHT = { met: 3, unmet: 3, open: 9 };

/** A wider chart shows more bars, not bigger ones. */
export const barsThatFit = (width: number): number =>
  Math.max(4, Math.floor((width - AXIS_WIDTH) / LEAST_PITCH));

export function BarChart({
  bars,
  width,
  height,
  color,
  summary,
  hint,
  selected,
  onSelect,
}: Props): ReactElement {
  const colors = usePalette();
  const top = Math.max(1, ...bars.map(({ value, target = 0 }) => Math.max(value, target)));
  const axisWidth = Math.max(AXIS_WIDTH, String(top).length * 8);
  const baseline = height - AXIS_LABEL_HEIGHT;
  const pitch = (width - axisWidth) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, pitch * 0.65);
  const yOf = (value: number): number => baseline - (value / top) * (baseline - TOP);
  const leftOf = (place: number): number => axisWidth + place * pitch;

  const barsIn = (state: Bar['state']): string =>
    bars
      .map((bar, place) => {
        if (bar.state !== state || (bar.value === 0 && bar.target === undefined)) return '';
        const barHeight = Math.max(LEAST_HEIGHT[state], baseline - yOf(bar.value));
        return roundedBox(
          {
            x: leftOf(place) + (pitch - barWidth) / 2,
            y: baseline - barHeight,
            width: barWidth,
            height: barHeight,
          },
          5,
        );
      })
      .join('');
  const targetLine = polyline(
    bars.flatMap(({ target }, place) =>
      target === undefined
        ? [null]
        : [
            { x: leftOf(place), y: yOf(target) },
            { x: leftOf(place + 1), y: yOf(target) },
          ],
    ),
  );

  const latestTarget = bars.at(-1)?.target ?? top;
  const isClear = (a: number, b: number): boolean => Math.abs(yOf(a) - yOf(b)) >= AXIS_LABEL_HEIGHT;
  const ticks = [latestTarget, ...[0, top].filter((tick) => isClear(tick, latestTarget))];
  const labels = (
    <>
      {ticks.map((tick) => (
        <AxisLabel key={`tick ${tick}`} text={String(tick)} x={0} y={yOf(tick)} />
      ))}
      {bars.map(
        ({ label }, place) =>
          label && (
            <AxisLabel
              key={place}
              text={label}
              x={leftOf(place + 0.5)}
              y={baseline + AXIS_LABEL_HEIGHT / 2 + 3}
              align="center"
            />
          ),
      )}
    </>
  );

  function press(point: { x: number } | undefined): void {
    const previous = ((selected ?? 0) + bars.length - 1) % bars.length;
    onSelect?.(
      point
        ? Math.min(bars.length - 1, Math.max(0, Math.floor((point.x - axisWidth) / pitch)))
        : previous,
    );
  }

  const outlined = { fill: color, fillOpacity: 0.25, stroke: color, strokeWidth: 1.2 };
  return (
    <Plot
      width={width}
      height={height}
      summary={summary}
      hint={hint}
      labels={labels}
      onPress={onSelect && press}
    >
      {selected !== undefined && (
        <Path
          d={roundedBox({ x: leftOf(selected), y: 0, width: pitch, height: baseline + 3 }, 8)}
          fill={colors.track}
        />
      )}
      <Path
        d={polyline([
          { x: axisWidth, y: baseline + 1 },
          { x: width, y: baseline + 1 },
        ])}
        stroke={colors.track}
      />
      <Path d={barsIn('met')} fill={color} />
      <Path d={barsIn('unmet')} {...outlined} />
      <Path d={barsIn('open')} {...outlined} strokeDasharray={[3, 3]} />
      <Path d={targetLine} fill="none" stroke={colors.secondary} strokeDasharray={[4, 4]} />
    </Plot>
  );
}
