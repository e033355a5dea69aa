import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { PeriodBar } from '@/domain/habits/series';
import { usePalette } from '@/theme/theme';

import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';
import { BAR_CORNER, barColumns, BarPlot, type BarPlotProps } from './BarPlot';
import { Hatch } from './Hatch';
import { polyline, roundedBox } from './shapes';

type State = PeriodBar['state'];

interface Props extends BarPlotProps {
  bars: readonly (PeriodBar & { label?: string })[];
  color: string;
}

const TOP = 8;
const AXIS_WIDTH = 26;
const LEAST_PITCH = 42;
/** A period with nothing logged still shows a sliver, so that it reads as a miss and not as no data. */
const LEAST_HEIGHT: Partial<Record<State, number>> = { met: 3, missed: 3, open: 9 };

/** A wider chart shows more bars, not bigger ones. */
export const barsThatFit = (width: number): number =>
  Math.max(4, Math.floor((width - AXIS_WIDTH) / LEAST_PITCH));

/** Counts against a target. Bars are solid, outlined, dashed or hatched: never told apart by colour alone. */
export function BarChart({ bars, color, ...plot }: Props): ReactElement {
  const colors = usePalette();
  const top = Math.max(1, ...bars.map(({ value, target }) => Math.max(value, target)));
  const columns = barColumns(plot, bars.length, Math.max(AXIS_WIDTH, String(top).length * 8));
  const heightOf = (value: number): number => (value / top) * (columns.baseline - TOP);
  const yOf = (value: number): number => columns.baseline - heightOf(value);

  const barsIn = (...states: State[]): string =>
    bars
      .map(({ state, value }, place) => {
        const height = Math.max(LEAST_HEIGHT[state] ?? 0, heightOf(value));
        const isDrawn = states.includes(state) && height > 0;
        return isDrawn ? roundedBox(columns.barAt(place, height), BAR_CORNER) : '';
      })
      .join('');
  const rests = bars.flatMap(({ state, value, target }, place) =>
    state === 'rest'
      ? [{ ...columns.barAt(place, heightOf(target)), height: heightOf(target - value) }]
      : [],
  );
  const targetLine = polyline(
    bars.flatMap(({ state, target }, place) =>
      state === 'unstarted' || state === 'off'
        ? [null]
        : [place, place + 1].map((edge) => ({ x: columns.leftOf(edge), y: yOf(target) })),
    ),
  );

  const latestTarget = bars.at(-1)?.target ?? top;
  const isClear = (tick: number): boolean =>
    Math.abs(heightOf(tick - latestTarget)) >= AXIS_LABEL_HEIGHT;
  const ticks = [latestTarget, ...[0, top].filter(isClear)].map((tick) => (
    <AxisLabel key={tick} text={String(tick)} x={0} y={yOf(tick)} />
  ));

  const outlined = { fill: color, fillOpacity: 0.25, stroke: color, strokeWidth: 1.2 };
  return (
    <BarPlot {...plot} bars={bars} columns={columns} labels={ticks}>
      <Path d={barsIn('met')} fill={color} />
      <Path d={barsIn('rest', 'off')} fill={color} fillOpacity={0.5} />
      <Path d={barsIn('missed')} {...outlined} />
      <Path d={barsIn('open')} {...outlined} strokeDasharray={[3, 3]} />
      <Hatch boxes={rests} />
      <Path d={targetLine} fill="none" stroke={colors.secondary} strokeDasharray={[4, 4]} />
    </BarPlot>
  );
}
