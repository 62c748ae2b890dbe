import { greatest } from './lookup';
import { distance, type Line, type Pair, segmentsOf } from './plane';

/** In degrees: the widest break between two parts of one river. */
const WIDEST_GAP = 0.03;
/** Crossing a gap costs more than following the river, so no bend is cut. */
const GAP_COST = 10;

export const nearestPoint = (points: Line, target: Pair) =>
  greatest(points, (point) => -distance(point, target));

/** The shortest way along parts that run in mixed directions, have gaps and include tributaries. */
export function traceCourse(parts: Line[], from: Pair, to: Pair): Line {
  const points = parts.flat();
  const links = new Map(points.map((point): [Pair, [Pair, number][]] => [point, []]));
  const link = (a: Pair, b: Pair, cost: number) => {
    links.get(a)?.push([b, distance(a, b) * cost]);
    links.get(b)?.push([a, distance(a, b) * cost]);
  };
  for (const part of parts) {
    for (const [a, b] of segmentsOf(part)) link(a, b, 1);
    for (const end of [part[0]!, part.at(-1)!]) {
      for (const point of points) if (distance(end, point) < WIDEST_GAP) link(end, point, GAP_COST);
    }
  }

  const [start, goal] = [nearestPoint(points, from), nearestPoint(points, to)];
  const cameFrom = new Map<Pair, Pair>();
  const costs = new Map([[start, 0]]);
  const open = new Set([start]);
  while (open.size > 0) {
    const here = greatest([...open], (point) => -costs.get(point)!);
    open.delete(here);
    for (const [next, step] of links.get(here) ?? []) {
      const cost = costs.get(here)! + step;
      if (cost >= (costs.get(next) ?? Infinity)) continue;
      costs.set(next, cost);
      cameFrom.set(next, here);
      open.add(next);
    }
  }
  if (!costs.has(goal)) throw new Error(`No river runs from ${from} to ${to}`);

  const course: Line = [];
  for (let point: Pair | undefined = goal; point; point = cameFrom.get(point)) course.push(point);
  return course.reverse();
}
