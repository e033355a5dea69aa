// Each SVG element is a native view, so charts join their shapes into one path per colour.

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

const HATCH_SPACING = 4.5;

const round = (value: number): number => Math.round(value * 10) / 10;

/** Boxes of one size share one outline, which is worked out once. */
export function roundedBoxes(boxes: readonly Box[], cornerRadius: number): string {
  const { width, height } = boxes[0] ?? { width: 0, height: 0 };
  const corner = round(Math.min(cornerRadius, width / 2, height / 2));
  const [across, down] = [round(width - 2 * corner), round(height - 2 * corner)];
  const turn = (dx: number, dy: number): string =>
    `a${corner} ${corner} 0 0 1 ${dx * corner} ${dy * corner}`;
  const outline = `h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
  return boxes.map(({ x, y }) => `M${round(x + corner)} ${round(y)}${outline}`).join('');
}

export const roundedBox = (box: Box, cornerRadius: number): string =>
  roundedBoxes([box], cornerRadius);

export const dots = (centres: readonly Point[], size: number): string =>
  roundedBoxes(
    centres.map(({ x, y }) => ({ x: x - size / 2, y: y - size / 2, width: size, height: size })),
    size,
  );

export const inset = ({ x, y, width, height }: Box, by: number): Box => ({
  x: x + by,
  y: y + by,
  width: width - 2 * by,
  height: height - 2 * by,
});

/** Joins points with lines, lifting the pen at each gap. */
export function polyline(points: readonly (Point | null)[]): string {
  return points
    .map((point, place) =>
      point ? `${points[place - 1] ? 'L' : 'M'}${round(point.x)} ${round(point.y)}` : '',
    )
    .join('');
}

/** Rising diagonal lines that end at the box's edges. */
export function hatchLines({ x, y, width, height }: Box): string {
  const count = Math.max(2, Math.round((width + height) / HATCH_SPACING) - 1);
  return Array.from({ length: count }, (_, line) => {
    const reach = ((line + 1) * (width + height)) / (count + 1);
    const [down, across] = [Math.min(reach, height), Math.min(reach, width)];
    return polyline([
      { x: x + reach - down, y: y + down },
      { x: x + across, y: y + reach - across },
    ]);
  }).join('');
}
