import data from '@/assets/map/sketches.json';
import type { Bounds, Feature, MapSketches, RegionId } from '@/types/geography';
import { boundsAround, centerOf, grown, sizeOf, unionOf } from './bounds';
import { featuresOfKind } from './catalog';
import { inRegion } from './framing';

const shapes = data as unknown as MapSketches;

export function sketchOf(id: string): MapSketches[string] | undefined {
  return shapes[id];
}

/** The feature, or the state that it stands in, with a little around it. */
export function sketchBounds(feature: Feature): Bounds {
  const own = (shapes[feature.id] ?? shapes[feature.stateId!]!).bounds;
  return unionOf([grown(own, 5), boundsAround(centerOf(own), 14)]);
}

export function regionSketchBounds(region: RegionId): Bounds {
  const states = featuresOfKind('state').filter((state) => inRegion(state, region));
  const bounds = unionOf(states.map(({ id }) => shapes[id]!.bounds));
  return grown(bounds, sizeOf(bounds).height * 0.06);
}
