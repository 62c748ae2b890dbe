import { type Area, areaSize, boundsOf, centroid, crossings, type Pair } from './plane';

/** Offsets run from 0 at the area's center to 1 at its farthest edge on that side. */
const CENTRAL = 0.3;
/** The lesser offset is named too when it is at least this, and half the greater. */
const DIAGONAL = 0.35;
/** Smaller shares of the area, such as the Aleutians, do not stretch its edges. */
const MAIN_PART = 0.05;

/** Which part of an area a place is in, such as "Northwestern". Both are in `[lon, lat]`. */
export function compassPart([lon, lat]: Pair, area: Area): string {
  const [west, south, east, north] = boundsOf(
    area.filter((polygon) => areaSize([polygon]) > areaSize(area) * MAIN_PART).flat(),
  );
  const [midLon, midLat] = centroid(area);
  const across = (lon - midLon) / ((lon > midLon ? east : west) - midLon);
  const along = (lat - midLat) / ((lat > midLat ? north : south) - midLat);
  // In a slanted state like California, the north is all west of center without being its west side.
  const edges = crossings(area.flat(), lat);
  const [westHere, eastHere] = [Math.min(...edges), Math.max(...edges)];
  const acrossHere =
    (Math.sign(lon - midLon) * (2 * lon - westHere - eastHere)) / (eastHere - westHere);
  const [lesser, greater] = [Math.min(across, along), Math.max(across, along)];
  const northOrSouth = lat > midLat ? 'North' : 'South';

  if (greater < CENTRAL) return 'Central';
  if (lesser >= Math.max(DIAGONAL, greater / 2) && acrossHere > CENTRAL)
    return `${northOrSouth}${lon > midLon ? 'eastern' : 'western'}`;
  if (along > across) return `${northOrSouth}ern`;
  return lon > midLon ? 'Eastern' : 'Western';
}
