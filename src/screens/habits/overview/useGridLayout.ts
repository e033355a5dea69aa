import { useIsWide } from '@/components/charts/CardPair';
import { useChartWidth } from '@/components/charts/ChartCard';
import { usePane, type Pane } from '@/components/layout/pane';
import type { Span } from '@/domain/review/spans';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';

const CARD_BORDERS = 2;
const LEAST_NAME_WIDTH = { week: 180, month: 190, year: 136 };
const MOST_DAYS_WIDTH = { week: 7 * 54, month: 31 * 24, year: 53 * 14 };

interface GridLayout {
  /** Names are beside their days, and not above them. */
  isWide: boolean;
  /** Of the days in a row, and of the headings above them. */
  daysWidth: number;
  gutters: Pane['gutters'];
}

export function useGridLayout(span: Span): GridLayout {
  const { width, gutters } = usePane();
  const isWide = useIsWide();
  const inside = useChartWidth();
  const besideNames = inside - LEAST_NAME_WIDTH[span] * useTextScale();
  if (isWide) return { isWide, gutters, daysWidth: Math.min(MOST_DAYS_WIDTH[span], besideNames) };
  if (span !== 'week') return { isWide, gutters, daysWidth: inside };

  // On the narrowest phones the margins give way, so that seven cells keep their full targets.
  const spare = Math.max(0, (width - 7 * TOUCH_TARGET - CARD_BORDERS) / 2);
  const paddingLeft = Math.min(spare, gutters.paddingLeft);
  const paddingRight = Math.min(spare, gutters.paddingRight);
  return {
    isWide,
    gutters: { paddingLeft, paddingRight },
    daysWidth: width - paddingLeft - paddingRight - CARD_BORDERS,
  };
}
