import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { usePalette } from '@/theme/theme';

import { hatchLines, type Box } from './shapes';

/** How every chart draws a rest: neither filled like a success nor empty like a miss. */
export function Hatch({ boxes }: { boxes: readonly Box[] }): ReactElement | null {
  const { outline } = usePalette();
  if (boxes.length === 0) return null;
  return <Path testID="hatch" d={boxes.map(hatchLines).join('')} fill="none" stroke={outline} />;
}
