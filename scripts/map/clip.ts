import clipping from 'polygon-clipping';
import { type Area, boundsOf, overlap } from './plane';

/** The clipper is slow, so polygons that cannot matter never reach it. */
function near(area: Area, other: Area): Area {
  const bounds = boundsOf(other.flat());
  return area.filter((polygon) => overlap(bounds, boundsOf(polygon)));
}

export const intersect = (a: Area, b: Area): Area => clipping.intersection(near(a, b), near(b, a));

export const subtract = (a: Area, b: Area): Area => clipping.difference(a, near(b, a));

export const unite = (area: Area): Area => clipping.union(area);
