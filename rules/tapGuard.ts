import { distanceBetween } from '@/geo/bounds';
import type { Point } from '@/types/geography';

const REPEAT_MS = 400;
const SAME_SPOT = 12;

export interface TapRecord {
  time: number;
  /** In screen points. */
  at: Point;
  /** Null when the tap zoomed in. */
  featureId: string | null;
}

/** The second half of a double tap, which would otherwise answer the next item or a moved map. */
export function isRepeatTap(previous: TapRecord | null, tap: TapRecord): boolean {
  if (!previous || Math.abs(tap.time - previous.time) >= REPEAT_MS) return false;
  if (previous.featureId !== null && previous.featureId === tap.featureId) return true;
  return distanceBetween(previous.at, tap.at) <= SAME_SPOT;
}
