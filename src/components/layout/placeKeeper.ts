interface Size {
  width: number;
  height: number;
}

/** A mounted view, measured afresh at each read. */
interface Frame {
  offsetTop: number;
  offsetHeight: number;
}

interface ListRow {
  key: string;
  index: number;
}

type DrawnRow = ListRow & { frame: Frame };

/** The top of the view, as a distance into a row, or without `key` into whatever is above the rows. */
interface Place {
  key?: string;
  into: number;
  /** What that row measured then. */
  size: Size;
}

export interface PlaceKeeper {
  /** Returns the function that forgets the row. */
  addRow(key: string, index: number, frame: Frame): () => void;
  rowMeasured(key: string, index: number): void;
  scrolled(offset: number, view: Size, contentHeight: number): void;
  viewResized(view: Size): void;
  contentResized(height: number): void;
  /** Brings a row into view, and keeps it there until the user scrolls. */
  reveal(row: ListRow | undefined): void;
  goToTop(): void;
  /** The user is at work in the list, so its changes must not move it. */
  letGo(): void;
}

const NO_SIZE: Size = { width: 0, height: 0 };
const TOP: Place = { into: 0, size: NO_SIZE };

/** A list must draw every row on the way, so a longer journey would keep it busy for seconds. */
const FURTHEST_ROW = 500;

// Layout and scroll events round differently.
const isNear = (a: number, b: number): boolean => Math.abs(a - b) <= 1;

/**
 * Remembers the row that the user scrolled to, and returns to it whenever the view changes size.
 * Only the user's own scrolling changes that row: a taller window that pulls the list up does not.
 */
export function createPlaceKeeper(scrollTo: (offset: number) => void): PlaceKeeper {
  const rows = new Map<string, DrawnRow>();
  const measured = new Set<string>();
  let lastMeasured = 0;
  let view = NO_SIZE;
  let contentHeight = 0;
  let offset = 0;
  // A device reports our own scrolls late, when the next may already be under way.
  let unreported: number[] = [];
  let place = TOP;
  let wanted: ListRow | undefined;
  let isOnItsWay = false;
  // Rows take several frames to settle after a resize, so the hold lasts until the user acts.
  let isHolding = false;

  const rowsInOrder = (): DrawnRow[] => [...rows.values()].sort((a, b) => a.index - b.index);

  function frameOf(key: string | undefined): Frame | undefined {
    if (key !== undefined) return rows.get(key)?.frame;
    return { offsetTop: 0, offsetHeight: rowsInOrder()[0]?.frame.offsetTop ?? contentHeight };
  }

  function rememberPlace(): void {
    const key = rowsInOrder().findLast(({ frame }) => frame.offsetTop < offset)?.key;
    const { offsetTop = 0, offsetHeight = 0 } = frameOf(key) ?? {};
    place = { key, into: offset - offsetTop, size: { width: view.width, height: offsetHeight } };
  }

  function offsetOfPlace(): number {
    const { key, into, size } = place;
    const frame = frameOf(key);
    if (!frame) return offset;
    const hasReflowed = size.height > 0 && !isNear(size.width, view.width);
    return frame.offsetTop + into * (hasReflowed ? frame.offsetHeight / size.height : 1);
  }

  /** A long list draws only the rows near the view, and collapses if scrolled past those it has measured. */
  function offsetTowards({ key, index }: ListRow): number {
    const stop = Math.min(index, lastMeasured);
    const [nearest] = rowsInOrder().sort(
      (a, b) => Math.abs(a.index - stop) - Math.abs(b.index - stop),
    );
    if (!nearest || rows.has(key) || index - stop > FURTHEST_ROW) return offset;
    const { offsetTop, offsetHeight } = nearest.frame;
    return offsetTop + (stop + 1 - nearest.index) * offsetHeight - view.height;
  }

  function offsetShowing(row: ListRow, from: number): number {
    const frame = measured.has(row.key) && frameOf(row.key);
    isOnItsWay = !frame;
    if (!frame) return offsetTowards(row);
    const atTop = frame.offsetTop;
    const atBottom = atTop + frame.offsetHeight - view.height;
    const nudged = Math.min(atTop, Math.max(atBottom, from));
    return Math.abs(nudged - from) < frame.offsetHeight ? nudged : (atTop + atBottom) / 2;
  }

  function hold(): void {
    isHolding = true;
    if (view.height === 0) return;
    const held = wanted ? offsetShowing(wanted, offsetOfPlace()) : offsetOfPlace();
    const target = Math.round(Math.max(0, Math.min(held, contentHeight - view.height)));
    if (Math.abs(target - offset) < 1) return;
    offset = target;
    unreported.push(target);
    scrollTo(target);
  }

  return {
    addRow(key, index, frame) {
      rows.set(key, { key, index, frame });
      if (isHolding && (key === wanted?.key || key === place.key)) hold();
      return () => void rows.delete(key);
    },
    rowMeasured(key, index) {
      measured.add(key);
      lastMeasured = Math.max(lastMeasured, index);
      if (isHolding && wanted) hold();
    },
    scrolled(to, size, height) {
      // A browser reports a covered screen as empty.
      if (size.height === 0) return;
      // The user may scroll before the view's first size is reported.
      const isResized =
        view.height > 0 && (!isNear(size.width, view.width) || !isNear(size.height, view.height));
      const isMovedByRows = isHolding && offset > 0 && !isNear(height, contentHeight);
      const isOurs = isHolding && [offset, ...unreported].some((sent) => isNear(sent, to));
      if (!isOurs || isNear(to, offset)) unreported = [];
      view = { width: size.width, height: size.height };
      contentHeight = height;
      if (isResized || isMovedByRows) {
        offset = to;
        hold();
      } else if (!isOurs) {
        offset = to;
        isHolding = false;
        wanted = undefined;
        rememberPlace();
      }
    },
    viewResized({ width, height }) {
      if (height === 0) return;
      view = { width, height };
      hold();
    },
    contentResized(height) {
      if (height === 0) return;
      contentHeight = height;
      if (isHolding) hold();
    },
    reveal(row) {
      // Going back to the list at once must not strand it halfway to the row.
      if (!row && wanted && isOnItsWay) return;
      if (wanted) rememberPlace();
      wanted = row;
      if (row) hold();
    },
    goToTop() {
      place = TOP;
      wanted = undefined;
      hold();
    },
    letGo() {
      isHolding = false;
    },
  };
}
