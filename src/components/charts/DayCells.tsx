import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { groupBy } from '@/domain/collections';
import { LOGGED_SHADES, type Shade } from '@/domain/habits/shades';
import { usePalette } from '@/theme/theme';

import { Hatch } from './Hatch';
import { roundedBoxes, type Box } from './shapes';

const FILLED = ['outside', 'none', ...LOGGED_SHADES] as const;
const OPACITY = { outside: 0.3, none: 0.75, little: 0.3, most: 0.48, full: 1 } as const;

export const cornerOf = ({ width }: Box): number => Math.min(5, width / 4);

interface Props {
  shades: readonly Shade[];
  cellAt(place: number): Box;
  color: string;
}

/** The cells of any grid of days. A rest is hatched and a weekday off is left blank. */
export function DayCells({ shades, cellAt, color }: Props): ReactElement {
  const { line } = usePalette();
  const places = groupBy([...shades.keys()], (place) => shades[place]);
  const cellsOf = (shade: Shade): Box[] => (places.get(shade) ?? []).map(cellAt);
  return (
    <>
      {FILLED.filter((shade) => places.has(shade)).map((shade) => (
        <Path
          key={shade}
          testID={`cells-${shade}`}
          d={roundedBoxes(cellsOf(shade), cornerOf(cellAt(0)))}
          fill={shade === 'outside' || shade === 'none' ? line : color}
          fillOpacity={OPACITY[shade]}
        />
      ))}
      <Hatch boxes={cellsOf('rest')} />
    </>
  );
}
