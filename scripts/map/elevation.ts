import { readFileSync } from 'node:fs';
import { NetCDFReader } from 'netcdfjs';
import type { Pair } from './plane';

const CELLS_PER_DEGREE = 12;
const COLUMNS = 360 * CELLS_PER_DEGREE;

/** Meters above the sea at a `[lon, lat]`, with the grid moved east and south by some cells. */
export type Elevation = (place: Pair, shift: Pair) => number;

export function readElevation(etopo5File: string): Elevation {
  const meters = new NetCDFReader(readFileSync(etopo5File)).getDataVariable('ROSE') as number[];
  // Ocean depths would drag down the coast's heights.
  const cell = (column: number, row: number) =>
    Math.max(0, meters[row * COLUMNS + (column % COLUMNS)] ?? 0);

  return ([lon, lat], [east, south]) => {
    const x = (lon + 360) * CELLS_PER_DEGREE - east;
    const y = (lat + 90) * CELLS_PER_DEGREE + south;
    const [column, row] = [Math.floor(x), Math.floor(y)];
    const along = (at: number) =>
      cell(column, at) * (column + 1 - x) + cell(column + 1, at) * (x - column);
    return along(row) * (row + 1 - y) + along(row + 1) * (y - row);
  };
}
