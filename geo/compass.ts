interface Place {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_MILES = 3958.8;
const RADIANS = Math.PI / 180;
const DIRECTIONS = 'north northeast east southeast south southwest west northwest'.split(' ');

/** Over the globe, so it is true for Alaska and Hawaii too, wherever their insets are drawn. */
export function milesBetween(from: Place, to: Place): number {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  const chord = haversine(to.lat - from.lat) + narrowing * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(chord));
}

/** The steady compass heading, which matches the map better than a great circle's first leg. */
export function directionBetween(from: Place, to: Place): string {
  const east = (to.lon - from.lon) * Math.cos(((from.lat + to.lat) / 2) * RADIANS);
  const eighths = Math.round(Math.atan2(east, to.lat - from.lat) / (Math.PI / 4));
  return DIRECTIONS[(eighths + 8) % 8]!;
}
