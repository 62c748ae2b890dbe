import type { MultiPolygon } from 'geojson';
import { merge } from 'topojson-client';
import { topology } from 'topojson-server';
import type { MultiPolygon as ArcPolygons } from 'topojson-specification';
import type { Area } from './plane';

/** Removes the borders between polygons that share their points, and moves no other point. */
export function dissolve(area: Area): Area {
  const shape: MultiPolygon = { type: 'MultiPolygon', coordinates: area };
  const shared = topology({ shape });
  return merge(shared, [shared.objects.shape as ArcPolygons]).coordinates as Area;
}
