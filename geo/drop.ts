import type { Feature, Point } from '@/types/geography';
import type { Atlas } from './atlas';
import { featuresOfKind } from './catalog';
import { FINGER, reachesOf } from './reach';

/** States with less room than this, in map units, are too thin to be hit exactly on any phone. */
const THIN_STATE = 16;

/** Whether a puzzle piece whose center lands on `at` (map units) snaps into its slot. */
export function snaps(atlas: Atlas, piece: Feature, at: Point, zoom: number): boolean {
  const reaches = reachesOf(atlas, featuresOfKind('state'), at, zoom, FINGER);
  const own = reaches.find(({ feature }) => feature.id === piece.id);
  if (!own) return false;
  // On a small screen even Utah is under a finger wide, yet over Nevada it must be a miss.
  return own.inside || own.room < THIN_STATE || !reaches.some(({ inside }) => inside);
}
