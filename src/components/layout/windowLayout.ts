export const RAIL_WIDTH = 88;

const SPLIT_FROM_WIDTH = 720;
const RAIL_FROM_WIDTH = 1000;
const SHORT_BELOW_HEIGHT = 500;
/** What two panes need at normal text size. */
const LEAST_SPLIT_WIDTH = 600;

export interface WindowLayout {
  hasRail: boolean;
  isSplit: boolean;
  /** A phone on its side. */
  isShort: boolean;
  usesDialogs: boolean;
  /** Beside the rail and inside the insets. */
  contentWidth: number;
  listWidth: number;
  /** Without the bottom inset; 0 with a rail. */
  tabBarHeight: number;
}

interface Window {
  width: number;
  height: number;
  sideInsets: number;
  textScale: number;
}

const clamp = (value: number, low: number, high: number): number =>
  Math.round(Math.min(high, Math.max(low, value)));

export function layoutFor({ width, height, sideInsets, textScale }: Window): WindowLayout {
  const isShort = height < SHORT_BELOW_HEIGHT;
  const hasRail = width >= RAIL_FROM_WIDTH && !isShort;
  const contentWidth = width - sideInsets - (hasRail ? RAIL_WIDTH : 0);
  const isSplit =
    width >= SPLIT_FROM_WIDTH && !isShort && contentWidth >= LEAST_SPLIT_WIDTH * textScale;
  const splitListWidth = hasRail
    ? clamp(width * 0.29 * textScale, 350, 400)
    : clamp(width * 0.41 * textScale, 300, 340);
  const barHeight = isShort ? 52 : 72;
  return {
    hasRail,
    isSplit,
    isShort,
    usesDialogs: width >= SPLIT_FROM_WIDTH,
    contentWidth,
    listWidth: isSplit ? splitListWidth : contentWidth,
    tabBarHeight: hasRail ? 0 : barHeight,
  };
}
