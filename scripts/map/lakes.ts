import { commonFacts, drawings, type Entry, roomiestSpot } from './entry';
import type { Land } from './land';
import { panelOf } from './layout';
import { required } from './lookup';
import type { NaturalEarth } from './naturalEarth';
import { type Area, centroid } from './plane';
import { simplifyAlone } from './simplify';
import { listIn, tables } from './tables';

function findLake(name: string, source: NaturalEarth): Area {
  return required(
    [...source.lakes, ...source.bays].find(({ field }) => field('name') === name),
    name,
  ).area;
}

export function buildLakes(land: Land, source: NaturalEarth): Entry[] {
  return tables.lakes.map(({ name, states, description }) => {
    const codes = listIn(states);
    const degrees = findLake(name, source);
    const area = land.layout[panelOf(codes[0])].area(degrees);
    const { labelPoint, room } = roomiestSpot(area);
    return {
      feature: { ...commonFacts('lake', name, codes), labelPoint, description },
      longitude: centroid(degrees)[0],
      ...drawings((level) => simplifyAlone(area, level).flat(), { room }),
    };
  });
}
