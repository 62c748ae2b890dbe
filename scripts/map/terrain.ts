import type { PathPair } from '../../types/geography';
import { intersect } from './clip';
import { DETAIL, type Level, pathPair } from './detail';
import type { Elevation } from './elevation';
import { type Land, landOf } from './land';
import { type PanelName, panelOf } from './layout';
import { type Area, boundsOf, grow, type Pair, ringSize } from './plane';
import { Raster } from './raster';
import { simplifyArea } from './simplify';
import { volcanoSlopes } from './volcanoes';

const BAND_METERS = [275, 550, 1300, 2100, 2800];
const CELL_SIZE = 0.5;

/** `shift` corrects ETOPO5's offset, in its cells east and south. `blur` and `speck` are in map units. */
const PANELS: { panel: PanelName; shift: Pair; blur: number; speck: number }[] = [
  { panel: 'mainland', shift: [1.5, 0.5], blur: 1.3, speck: 9 },
  { panel: 'alaska', shift: [2, 1], blur: 0.7, speck: 3 },
  { panel: 'hawaii', shift: [2, 1], blur: 0.45, speck: 0.6 },
];

const largerThan = (size: number, area: Area): Area =>
  area
    .filter(([outer = []]) => ringSize(outer) > size)
    .map((polygon) => polygon.filter((ring) => ringSize(ring) > size));

export function buildTerrain(land: Land, elevation: Elevation): PathPair[] {
  const volcanoHeight = volcanoSlopes(land);
  const panels = PANELS.map(({ panel, shift, blur, speck }) => {
    const shore = (level: Level) => landOf(land[level], (code) => panelOf(code) === panel);
    const heights = new Raster(grow(boundsOf(shore('fine').flat()), 5), CELL_SIZE)
      .sample((point) => {
        const place = land.layout[panel].place(point);
        return Math.max(elevation(place, shift), panel === 'hawaii' ? volcanoHeight(point) : 0);
      })
      .blur(blur);
    return { heights, shore, speck };
  });

  return BAND_METERS.map((meters) =>
    pathPair((level) =>
      panels.flatMap(({ heights, shore, speck }) => {
        // Where small patches are kept, they need finer outlines to stay round.
        const tolerance = DETAIL[level].tolerance * Math.min(1.3, Math.sqrt(speck) / 2);
        const band = simplifyArea(largerThan(speck, heights.above(meters)), () => tolerance);
        return intersect(band, shore(level))
          .filter(([outer = []]) => ringSize(outer) > speck / 3)
          .flat();
      }),
    ),
  );
}
