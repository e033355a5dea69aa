// Each SVG element is a native view, so charts join their shapes into one path per colour.

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const round = (value: number): number => Math.round(value * 10) / 10;

export function roundedBox({ x, y, width, height }: Box, cornerRadius: number): string {
  const corner = round(Math.min(cornerRadius, width / 2, height / 2));
  const [across, down] = [round(width - 2 * corner), round(height - 2 * corner)];
  const turn = (dx: number, dy: number): string =>
    `a${corner} ${corner} 0 0 1 ${dx * corner} ${dy * corner}`;
  return `M${round(x + corner)} ${round(y)}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

/** Joins points with lines, lifting the pen at each gap. */
export function polyline(points: readonly ({ x: number; y: number } | null)[]): string {
  return points
    .map((point, place) =>
      point ? `${points[place - 1] ? 'L' : 'M'}${round(point.x)} ${round(point.y)}` : '',
    )
    .join('');
}
