import { memo, type ReactElement } from 'react';

import { useHistory, useViewpoint } from '@/application/selectors';
import { AXIS_LABEL_HEIGHT, AxisLabel } from '@/components/charts/AxisLabel';
import { weekColumns } from '@/components/charts/heatmapGrid';
import type { DayRange } from '@/domain/calendar';
import { monthsOf, placeInWeek } from '@/domain/periods';

import { monthLabel } from '../chartWording';
import type { RowProps } from './gridProps';
import { StripHeadings, StripRow, type Strip } from './StripRow';
import { useGridLayout } from './useGridLayout';

const GAP_SHARE = 0.2;

function useYearStrip({ first, last }: DayRange): Strip {
  const width = useGridLayout('year').daysWidth;
  const lead = placeInWeek(first, useViewpoint().weekStart);
  const pitch = width / (Math.ceil((lead + last - first + 1) / 7) - GAP_SHARE);
  const cellAt = weekColumns({ pitch, gap: pitch * GAP_SHARE });
  return {
    width,
    height: Math.ceil((7 - GAP_SHARE) * pitch),
    cellAt: (place) => cellAt(lead + place),
  };
}

export function YearHeadings(year: DayRange): ReactElement {
  const strip = useYearStrip(year);
  return (
    <StripHeadings strip={strip}>
      {monthsOf(year).map(({ first }, month) => (
        <AxisLabel
          key={month}
          text={monthLabel(first, strip.width)}
          x={(month / 12) * strip.width}
          y={AXIS_LABEL_HEIGHT / 2}
        />
      ))}
    </StripHeadings>
  );
}

export const YearRow = memo(function YearRow({ habit, first, last }: RowProps): ReactElement {
  const year = { first, last };
  return (
    <StripRow
      isTall
      habit={habit}
      history={useHistory(habit)}
      range={year}
      strip={useYearStrip(year)}
    />
  );
});
