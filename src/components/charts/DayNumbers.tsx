import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { partsOfDay, type Day } from '@/domain/calendar';
import { chunksOf } from '@/domain/collections';
import { isLogged, type Shade } from '@/domain/habits/shades';
import type { ColorRole } from '@/theme/colors';

import { CELL_GAP, type HeatmapGrid } from './heatmapGrid';
import { Text } from '../common/Text';

function toneOver(shade: Shade): ColorRole {
  if (shade === 'full') return 'onAccent';
  return isLogged(shade) ? 'text' : 'secondary';
}

interface Props {
  first: Day;
  shades: readonly Shade[];
  grid: HeatmapGrid;
}

/** Days of one tone that follow each other down a column are lines of one text, to spare views. */
export function DayNumbers({ first, shades, grid }: Props): ReactElement[] {
  return chunksOf(shades.map(toneOver), 7).flatMap((tones, column) => {
    const starts = [...tones.keys()].filter((row) => tones[row] !== tones[row - 1]);
    return starts.map((row, run) => {
      const place = column * 7 + row;
      const { x, y, width } = grid.cell(place);
      return (
        <Text
          key={place}
          variant="small"
          tone={tones[row]}
          maxScale={1}
          allowFontScaling={false}
          centered
          style={[styles.run, { left: x, top: y - CELL_GAP / 2, width, lineHeight: grid.pitch }]}
        >
          {tones
            .slice(row, starts[run + 1])
            .map((_, step) => partsOfDay(first + place + step).dayOfMonth)
            .join('\n')}
        </Text>
      );
    });
  });
}

const styles = StyleSheet.create({ run: { position: 'absolute' } });
