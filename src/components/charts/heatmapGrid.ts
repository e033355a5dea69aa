import type { Box } from './shapes';

export const GRID_LEFT = 30;
export const GRID_TOP = 18;
export const CELL_GAP = 3;
const LEAST_PITCH = 24;

/** A wider chart shows more weeks, not bigger cells. */
export const weeksThatFit = (width: number): number =>
  Math.max(1, Math.floor((width - GRID_LEFT + CELL_GAP) / LEAST_PITCH));

export interface HeatmapGrid {
  pitch: number;
  bottom: number;
  /** `place` counts days from the top-left cell. */
  cell(place: number): Box;
  placeAt(point: { x: number; y: number }): number | undefined;
}

export function heatmapGrid(width: number): HeatmapGrid {
  const pitch = (width - GRID_LEFT + CELL_GAP) / weeksThatFit(width);
  const side = pitch - CELL_GAP;
  return {
    pitch,
    bottom: GRID_TOP + 7 * pitch,
    cell: (place) => ({
      x: GRID_LEFT + Math.floor(place / 7) * pitch,
      y: GRID_TOP + (place % 7) * pitch,
      width: side,
      height: side,
    }),
    placeAt({ x, y }) {
      const column = Math.floor((x - GRID_LEFT + CELL_GAP / 2) / pitch);
      const row = Math.floor((y - GRID_TOP + CELL_GAP / 2) / pitch);
      return column >= 0 && row >= 0 && row < 7 ? column * 7 + row : undefined;
    },
  };
}
