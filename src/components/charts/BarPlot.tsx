import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { usePalette } from '@/theme/theme';

import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';
import { Plot } from './Plot';
import { polyline, roundedBox, type Box, type Point } from './shapes';

export const BAR_CORNER = 5;
const MAX_BAR_WIDTH = 28;

export interface BarPlotProps {
  width: number;
  height: number;
  summary: string;
  hint?: string;
  selected?: number;
  onSelect?: (place: number) => void;
}

interface Columns {
  pitch: number;
  baseline: number;
  leftOf(place: number): number;
  barAt(place: number, height: number): Box;
}

/** `count` columns that share the width beside an axis. */
export function barColumns(plot: BarPlotProps, count: number, axisWidth = 0): Columns {
  const baseline = plot.height - AXIS_LABEL_HEIGHT;
  const pitch = (plot.width - axisWidth) / count;
  const width = Math.min(MAX_BAR_WIDTH, pitch * 0.7);
  const leftOf = (place: number): number => axisWidth + place * pitch;
  return {
    pitch,
    baseline,
    leftOf,
    barAt: (place, height) => ({
      x: leftOf(place + 0.5) - width / 2,
      y: baseline - height,
      width,
      height,
    }),
  };
}

interface Props extends BarPlotProps {
  bars: readonly { label?: string }[];
  columns: Columns;
  labels: ReactNode;
  children: ReactNode;
}

/** What every bar chart has: a baseline, labels under it, and a column that a press selects. */
export function BarPlot({
  bars,
  columns: { pitch, baseline, leftOf },
  selected,
  onSelect,
  labels,
  children,
  ...plot
}: Props): ReactElement {
  const { tint, track } = usePalette();

  function press(point: Point | undefined): void {
    const previous = ((selected ?? 0) + bars.length - 1) % bars.length;
    onSelect?.(
      point
        ? Math.min(bars.length - 1, Math.max(0, Math.floor((point.x - leftOf(0)) / pitch)))
        : previous,
    );
  }

  const allLabels = (
    <>
      {labels}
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
  return (
    <Plot {...plot} labels={allLabels} onPress={onSelect && press}>
      {selected !== undefined && (
        <Path
          d={roundedBox({ x: leftOf(selected), y: 0, width: pitch, height: baseline + 3 }, 8)}
          fill={tint}
        />
      )}
      <Path
        d={polyline([0, bars.length].map((place) => ({ x: leftOf(place), y: baseline + 1 })))}
        stroke={track}
      />
      {children}
    </Plot>
  );
}
