import type { Box, Point } from './shapes';

export const GRID_LEFT = 30;
export const GRID_TOP = 18;
export const CELL_GAP = 3;
const LEAST_PITCH = 24;

/** A wider chart shows more weeks, not bigger cells. */
export const weeksThatFit = (width: number): number =>
  Math.max(1, Math.floor((width - GRID_LEFT + CELL_GAP) / LEAST_PITCH));

interface Spacing {
  pitch: number;
  gap: number;
  left?: number;
  top?: number;
}

/** Lays days out in a column for each week. `place` counts days from the top-left cell. */
export const weekColumns =
  ({ pitch, gap, left = 0, top = 0 }: Spacing) =>
  (place: number): Box => ({
    x: left + Math.floor(place / 7) * pitch,
    y: top + (place % 7) * pitch,
    width: pitch - gap,
    height: pitch - gap,
  });

export interface HeatmapGrid {
  pitch: number;
  bottom: number;
  cell(place: number): Box;
  placeAt(point: Point): number | undefined;
}

export function heatmapGrid(width: number): HeatmapGrid {
  const pitch = (width - GRID_LEFT + CELL_GAP) / weeksThatFit(width);
  return {
    pitch,
    bottom: GRID_TOP + 7 * pitch,
    cell: weekColumns({ pitch, gap: CELL_GAP, left: GRID_LEFT, top: GRID_TOP }),
    placeAt({ x, y }) {
      const column = Math.floor((x - GRID_LEFT + CELL_GAP / 2) / pitch);
      const row = Math.floor((y - GRID_TOP + CELL_GAP / 2) / pitch);
      return column >= 0 && row >= 0 && row < 7 ? column * 7 + row : undefined;
    },
  };
}
