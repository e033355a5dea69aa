import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { Shade } from '@/domain/habits/shades';

import { DayCells } from './DayCells';

interface Props {
  shade: Shade;
  color: string;
  size: number;
}

/** One cell on its own, drawn as the grids draw it. */
export function Swatch({ shade, color, size }: Props): ReactElement {
  const sides = { width: size, height: size };
  return (
    <Svg {...sides}>
      <DayCells shades={[shade]} cellAt={() => ({ x: 0, y: 0, ...sides })} color={color} />
    </Svg>
  );
}
