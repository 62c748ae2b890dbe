import type { Bounds, Point } from '@/types/geography';
import { boundsAround, holds, overlaps } from './bounds';

export interface LabelRequest {
  id: string;
  /** The name, then any shorter forms to fall back on. */
  texts: readonly string[];
  fontSize: number;
  /** In screen points. */
  at: Point;
  /** The radius of a marker that the label stands beside; 0 centers the label on the point. */
  beside: number;
  /** A label wider than this waits for more zoom. */
  maxWidth?: number;
  /** Covers an obstacle rather than wait, though never another label. */
  insists?: boolean;
}

export interface PlacedLabel<Request> {
  request: Request;
  text: string;
  box: Bounds;
}

/** A little over the truth for the system faces, since text cannot be measured before drawing. */
function widthOf(text: string, fontSize: number): number {
  const narrow = text.replace(/[^ fijlrtI.ʻ]/g, '').length;
  const capitals = text.replace(/[^A-Zmw]/g, '').length;
  return (text.length * 0.6 - narrow * 0.24 + capitals * 0.17) * fontSize + 2;
}

function placesFor({ at, beside, fontSize }: LabelRequest, width: number): Bounds[] {
  const halfWidth = width / 2;
  const halfHeight = fontSize * 0.66;
  const box = (dx: number, dy: number) =>
    boundsAround({ x: at.x + dx, y: at.y + dy }, halfWidth, halfHeight);
  const down = beside + halfHeight + 1;
  if (beside === 0) return [box(0, 0), box(0, down * 1.4), box(0, -down * 1.4)];
  const across = beside + halfWidth + 1;
  const lean = halfWidth - beside;
  return [
    box(0, down),
    box(0, -down),
    box(across, 0),
    box(-across, 0),
    ...[down, -down].flatMap((dy) => [box(lean, dy), box(-lean, dy)]),
  ];
}

/**
 * Places labels, most important first, so that none overlaps another or an obstacle. A label stays
 * within the first of `areas` that holds its point, and is left out when none does.
 */
export function placeLabels<Request extends LabelRequest>(
  requests: readonly Request[],
  obstacles: readonly Bounds[],
  areas: readonly Bounds[],
): PlacedLabel<Request>[] {
  const placed: PlacedLabel<Request>[] = [];
  const isOpen = (box: Bounds, area: Bounds) =>
    box[0] >= area[0] &&
    box[1] >= area[1] &&
    box[2] <= area[2] &&
    box[3] <= area[3] &&
    !placed.some((other) => overlaps(box, other.box));
  const isClear = (box: Bounds) => !obstacles.some((obstacle) => overlaps(box, obstacle));

  for (const request of requests) {
    const area = areas.find((bounds) => holds(bounds, request.at));
    if (!area) continue;
    for (const text of request.texts) {
      const width = widthOf(text, request.fontSize);
      if (width > (request.maxWidth ?? Infinity)) continue;
      const places = placesFor(request, width).filter((box) => isOpen(box, area));
      const box = places.find(isClear) ?? (request.insists ? places[0] : undefined);
      if (!box) continue;
      placed.push({ request, text, box });
      break;
    }
  }
  return placed;
}
