import type { Land } from './land';
import { required } from './lookup';
import { distance, distanceToLines, encloses, type Pair } from './plane';
import { listIn, pointIn, tables } from './tables';

const METERS_PER_FOOT = 0.3048;
/** Above 1, slopes are gentle at the shore and steeper toward the top. */
const STEEPENING = 1.5;

/**
 * ETOPO5's cells flatten the smaller Hawaiian islands. This estimates the height at a map point,
 * in meters, as a slope from the shore up to each listed summit.
 */
export function volcanoSlopes(land: Land): (point: Pair) => number {
  const shore = required(land.fine.states.get('HI'), 'Hawaii').flat();
  const volcanoes = tables.peaks
    .filter(({ states }) => listIn(states).includes('HI'))
    .map(({ lat, lon, elevation_ft }) => ({
      summit: land.layout.hawaii.point(pointIn(`${lat} ${lon}`)),
      meters: Number(elevation_ft) * METERS_PER_FOOT,
    }));

  return (point) => {
    if (!encloses(shore, point)) return 0;
    const inland = distanceToLines(point, shore);
    return Math.max(
      ...volcanoes.map(
        ({ summit, meters }) =>
          meters * (inland / (inland + distance(point, summit))) ** STEEPENING,
      ),
    );
  };
}
