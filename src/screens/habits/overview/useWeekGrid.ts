import type { ViewStyle } from 'react-native';

import { usePane, useTextRoom, type Pane } from '@/components/layout/pane';
import { TOUCH_TARGET } from '@/theme/metrics';

const NAMES_BESIDE_FROM_ROOM = 600;
const WIDE_CELL = 54;
const CARD_BORDERS = 2;

interface WeekGrid {
  hasNamesBeside: boolean;
  /** For the strip of seven cells, in a row or in the headings above. */
  days: ViewStyle;
  gutters: Pane['gutters'];
}

export function useWeekGrid(): WeekGrid {
  const { width, gutters } = usePane();
  const hasNamesBeside = useTextRoom() >= NAMES_BESIDE_FROM_ROOM;
  // On the narrowest phones the margins give way, so that seven cells keep their full targets.
  const spare = Math.max(0, (width - 7 * TOUCH_TARGET - CARD_BORDERS) / 2);
  return {
    hasNamesBeside,
    days: {
      flexDirection: 'row',
      width: hasNamesBeside ? 7 * WIDE_CELL : '100%',
      marginLeft: 'auto',
    },
    gutters: {
      paddingLeft: Math.min(spare, gutters.paddingLeft),
      paddingRight: Math.min(spare, gutters.paddingRight),
    },
  };
}
