import data from '@/assets/map/sketches.json';
import type { Bounds, Feature, MapSketches } from '@/types/geography';
import { boundsAround, centerOf, grown, unionOf } from './bounds';

const { shapes } = data as unknown as MapSketches;

export function sketchOf(id: string): MapSketches['shapes'][string] | undefined {
  return shapes[id];
}

/** The feature, or the state that it stands in, with a little around it. */
export function sketchBounds(feature: Feature): Bounds {
  const own = (shapes[feature.id] ?? shapes[feature.stateId!]!).bounds;
  return unionOf([grown(own, 5), boundsAround(centerOf(own), 14)]);
}
