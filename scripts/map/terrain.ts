import type { PathPair } from '../../types/geography';
import { intersect } from './clip';
import { DETAIL, type Level, pathPair } from './detail';
import type { Elevation } from './elevation';
import { type Land, landOf } from './land';
import { type PanelName, panelOf } from './layout';
import { type Area, boundsOf, grow, type Pair, ringSize } from './plane';
import { Raster } from './raster';
import { simplifyArea } from './simplify';

const BAND_METERS = [300, 700, 1400, 2100, 2800];
const CELL_SIZE = 0.5;

/** `shift` corrects ETOPO5's offset, in its cells east and south. `blur` and `speck` are in map units. */
const PANELS: { panel: PanelName; shift: Pair; blur: number; speck: number }[] = [
  { panel: 'mainland', shift: [1.5, 0.5], blur: 1.3, speck: 9 },
  { panel: 'alaska', shift: [2, 1], blur: 0.7, speck: 3 },
  { panel: 'hawaii', shift: [2, 1], blur: 0.5, speck: 1 },
];

const largerThan = (size: number, area: Area): Area =>
  area
    .filter(([outer = []]) => ringSize(outer) > size)
    .map((polygon) => polygon.filter((ring) => ringSize(ring) > size));

export function buildTerrain(land: Land, elevation: Elevation): PathPair[] {
  const panels = PANELS.map(({ panel, shift, blur, speck }) => {
    const shore = (level: Level) => landOf(land[level], (code) => panelOf(code) === panel);
    const heights = new Raster(grow(boundsOf(shore('fine').flat()), 5), CELL_SIZE)
      .sample((point) => elevation(land.layout[panel].place(point), shift))
      .blur(blur);
    return { heights, shore, speck };
  });

  return BAND_METERS.map((meters) =>
    pathPair((level) =>
      panels.flatMap(({ heights, shore, speck }) => {
        const band = simplifyArea(
          largerThan(speck, heights.above(meters)),
          () => DETAIL[level].tolerance * 1.3,
        );
        return intersect(band, shore(level))
          .filter(([outer = []]) => ringSize(outer) > speck / 3)
          .flat();
      }),
    ),
  );
}
