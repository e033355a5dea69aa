import { sum } from '@/domain/collections';

/** The heights of the gap above a sheet, of all of it, and of its two fixed parts. */
export interface SheetOutline {
  above: number;
  whole: number;
  header: number;
  footer: number;
}

interface Scene {
  /** Of the toasts together. */
  height: number;
  /** The part of the window that toasts may use. */
  room: { top: number; bottom: number };
  fingerY: number | undefined;
  sheet: SheetOutline | undefined;
}

interface Band {
  top: number;
  height: number;
  /** How much it matters if a toast covers any of it. Each outweighs all lesser ones together. */
  weight: number;
}

/** The finger may tap the same place again, or the row above or below it. */
const FINGER_REACH = 96;

function bandsToKeepClear({ fingerY, sheet }: Scene): Band[] {
  const finger =
    fingerY === undefined
      ? []
      : [
          { top: fingerY - FINGER_REACH / 4, height: FINGER_REACH / 2, weight: 8 },
          { top: fingerY - FINGER_REACH, height: FINGER_REACH * 2, weight: 2 },
        ];
  if (!sheet) return finger;
  const { above, whole, header, footer } = sheet;
  return [
    ...finger,
    { top: above, height: header, weight: 16 },
    { top: above + whole - footer, height: footer, weight: 4 },
    { top: above, height: whole, weight: 1 },
  ];
}

function placesFor({ height, room, sheet }: Scene): number[] {
  const edges = [room.bottom - height, room.top];
  if (!sheet) return edges;
  const [underTitle, overFooter] = [
    sheet.above + sheet.header,
    sheet.above + sheet.whole - sheet.footer - height,
  ];
  return [...edges, underTitle, Math.max(underTitle, overFooter)];
}

/** Where the toasts' top edge goes: at the bottom, unless another place hides less that matters. */
export function toastTop(scene: Scene): number {
  const bands = bandsToKeepClear(scene);
  const harmAt = (top: number): number =>
    sum(
      bands
        .filter((band) => band.top < top + scene.height && top < band.top + band.height)
        .map((band) => band.weight),
    );
  return placesFor(scene).reduce((best, top) => (harmAt(top) < harmAt(best) ? top : best));
}
