import type { Bounds } from '../../types/geography';
import { greatest } from './lookup';

export type Pair = [number, number];
export type Line = Pair[];
/** Closed rings, the outer one first. */
export type Polygon = Line[];
export type Area = Polygon[];

export const distance = (a: Pair, b: Pair) => Math.hypot(a[0] - b[0], a[1] - b[1]);

export const between = (a: Pair, b: Pair, share: number): Pair => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

export const segmentsOf = (line: Line) =>
  line.slice(1).map((end, index): [Pair, Pair] => [line[index]!, end]);

export function nearestOnSegment(point: Pair, a: Pair, b: Pair): Pair {
  const [dx, dy] = [b[0] - a[0], b[1] - a[1]];
  const share = ((point[0] - a[0]) * dx + (point[1] - a[1]) * dy) / (dx * dx + dy * dy || 1);
  return between(a, b, Math.max(0, Math.min(1, share)));
}

export function distanceToLines(point: Pair, lines: Line[]): number {
  let least = Infinity;
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      least = Math.min(
        least,
        distance(point, nearestOnSegment(point, line[index - 1]!, line[index]!)),
      );
    }
  }
  return least;
}

/** Where the rings cross the horizontal line at `y`, in no order. */
export function crossings(rings: Line[], y: number): number[] {
  const xs: number[] = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const a = ring[index - 1]!;
      const b = ring[index]!;
      if (a[1] > y !== b[1] > y) xs.push(a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0]));
    }
  }
  return xs;
}

export const encloses = (rings: Line[], [x, y]: Pair) =>
  crossings(rings, y).filter((crossing) => crossing > x).length % 2 === 1;

/** Zero for a point inside. */
export const distanceToArea = (point: Pair, rings: Line[]) =>
  encloses(rings, point) ? 0 : distanceToLines(point, rings);

const cross = ([a, b]: [Pair, Pair]) => a[0] * b[1] - b[0] * a[1];

export const ringSize = (ring: Line) =>
  Math.abs(segmentsOf(ring).reduce((sum, segment) => sum + cross(segment), 0)) / 2;

export const areaSize = (area: Area) =>
  area.reduce((sum, [outer = []]) => sum + ringSize(outer), 0);

export const largestPolygon = (area: Area) => greatest(area, (polygon) => areaSize([polygon]));

export const withoutHoles = (area: Area): Area => area.map((polygon) => polygon.slice(0, 1));

export function centroid(area: Area): Pair {
  let [x, y, total] = [0, 0, 0];
  for (const [a, b] of withoutHoles(area).flat().flatMap(segmentsOf)) {
    const weight = cross([a, b]);
    x += (a[0] + b[0]) * weight;
    y += (a[1] + b[1]) * weight;
    total += 3 * weight;
  }
  return [x / total, y / total];
}

export function boundsOf(lines: Line[]): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of lines.flat()) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  return [left, top, right, bottom];
}

export function spanOf(lines: Line[]): number {
  const [left, top, right, bottom] = boundsOf(lines);
  return Math.max(right - left, bottom - top);
}

export const grow = ([left, top, right, bottom]: Bounds, by: number): Bounds => [
  left - by,
  top - by,
  right + by,
  bottom + by,
];

export const within = ([left, top, right, bottom]: Bounds, [x, y]: Pair) =>
  x >= left && x <= right && y >= top && y <= bottom;

export const overlap = (a: Bounds, b: Bounds) =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export const rectangle = ([left, top, right, bottom]: Bounds): Area => [
  [
    [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
      [left, top],
    ],
  ],
];

export const mapPoints = (area: Area, move: (point: Pair) => Pair): Area =>
  area.map((polygon) => polygon.map((ring) => ring.map(move)));

/** Whether two sets of rings overlap or come within `gap` of each other. */
export function comeWithin(a: Line[], b: Line[], gap: number): boolean {
  const reaches = (from: Line[], to: Line[]) => {
    const reach = grow(boundsOf(to), gap);
    return from.flat().some((point) => within(reach, point) && distanceToArea(point, to) <= gap);
  };
  return reaches(a, b) || reaches(b, a);
}
