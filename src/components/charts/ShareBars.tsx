import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { t } from '@/i18n';
import { usePalette } from '@/theme/theme';

import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';
import { BAR_CORNER, barColumns, BarPlot, type BarPlotProps } from './BarPlot';
import { Hatch } from './Hatch';
import { polyline, roundedBox, roundedBoxes, type Box } from './shapes';

interface ShareBar {
  /** Absent when there was nothing to do, which leaves the column blank. */
  percent: number | undefined;
  /** Hatches a column that would be blank. */
  hasRest?: boolean;
  /** Another percent to compare with, drawn as a line across the bar. */
  mark?: number;
  label?: string;
}

interface Props extends BarPlotProps {
  bars: readonly ShareBar[];
  color: string;
}

const FIGURES_FROM_PITCH = 36;
const MARK_THICKNESS = 2;
const MARK_OVERHANG = 2.5;

/** Each bar fills its track as far as its share, so that nearly all looks like nearly all. */
export function ShareBars({ bars, color, ...plot }: Props): ReactElement {
  const colors = usePalette();
  const columns = barColumns(plot, bars.length);
  const hasFigures = columns.pitch >= FIGURES_FROM_PITCH;
  const fullHeight = columns.baseline - (hasFigures ? AXIS_LABEL_HEIGHT : MARK_THICKNESS);

  const boxesUpTo = (percentOf: (bar: ShareBar) => number | undefined): Box[] =>
    bars.flatMap((bar, place) => {
      const percent = percentOf(bar);
      return percent === undefined ? [] : [columns.barAt(place, (percent / 100) * fullHeight)];
    });
  const tracks = boxesUpTo(({ percent }) => (percent === undefined ? undefined : 100));
  const rests = boxesUpTo((bar) => (bar.percent === undefined && bar.hasRest ? 100 : undefined));
  const fills = boxesUpTo(({ percent }) => percent).map((box) => roundedBox(box, BAR_CORNER));
  const linesAt = (percentOf: (bar: ShareBar) => number | undefined, overhang: number): string =>
    boxesUpTo(percentOf)
      .map(({ x, y, width }) =>
        polyline([
          { x: x - overhang, y },
          { x: x + width + overhang, y },
        ]),
      )
      .join('');
  const marks = linesAt(({ mark }) => mark, MARK_OVERHANG);
  const marksOnBars = linesAt(
    ({ mark = 100, percent = 0 }) => (mark < percent ? mark : undefined),
    0,
  );

  const figures = bars.map(
    ({ percent }, place) =>
      percent !== undefined && (
        <AxisLabel
          key={place}
          text={t('common.percent', { percent })}
          x={columns.leftOf(place + 0.5)}
          y={AXIS_LABEL_HEIGHT / 2}
          align="center"
        />
      ),
  );
  return (
    <BarPlot {...plot} bars={bars} columns={columns} labels={hasFigures && figures}>
      <Path d={roundedBoxes(tracks, BAR_CORNER)} fill={colors.track} />
      <Path d={fills.join('')} fill={color} />
      <Hatch boxes={rests} />
      <Path d={marks} stroke={colors.text} strokeWidth={MARK_THICKNESS} />
      {/* A dark mark would be lost on a dark bar. */}
      <Path d={marksOnBars} stroke={colors.onGradient} strokeWidth={MARK_THICKNESS} />
    </BarPlot>
  );
}
