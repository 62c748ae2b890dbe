import type { PathPair } from '../../types/geography';
import { writePath } from './pathData';
import type { Line } from './plane';

export type Level = 'fine' | 'coarse' | 'sketch';

/** In map units: how far an outline may move, and the grid that its points are rounded to. */
export const DETAIL: Record<Level, { tolerance: number; grid: number }> = {
  fine: { tolerance: 0.09, grid: 0.05 },
  coarse: { tolerance: 0.48, grid: 0.1 },
  sketch: { tolerance: 2.8, grid: 1 },
};

export const atEachLevel = <Value>(make: (level: Level) => Value): Record<Level, Value> => ({
  fine: make('fine'),
  coarse: make('coarse'),
  sketch: make('sketch'),
});

export const pathPair = (linesAt: (level: Level) => Line[]): PathPair => ({
  path: writePath(linesAt('fine'), DETAIL.fine.grid),
  coarse: writePath(linesAt('coarse'), DETAIL.coarse.grid),
});
