import { commonFacts, drawings, type Entry, roomiestSpot, stateId } from './entry';
import { type Land, simplifyIslands } from './land';
import { required } from './lookup';
import { type Area, centroid, encloses } from './plane';
import { listIn, pointIn, tables } from './tables';

/** Each row of the table with its outline in `[lon, lat]`. */
export function findIslands(land: Land) {
  const hawaii = required(land.degrees.get('HI'), 'Hawaii');
  return tables.islands.map((row) => {
    const degrees: Area = [
      required(
        hawaii.find((polygon) => encloses(polygon, pointIn(row.inside))),
        row.name,
      ),
    ];
    return { ...row, degrees };
  });
}

export function buildIslands(land: Land): Entry[] {
  return findIslands(land).map(({ name, other_names, description, degrees }) => {
    const area = land.layout.hawaii.area(degrees);
    const { labelPoint, room } = roomiestSpot(area);
    return {
      feature: {
        ...commonFacts('island', name, ['HI'], listIn(other_names)),
        stateId: stateId('HI'),
        labelPoint,
        description,
      },
      longitude: centroid(degrees)[0],
      ...drawings((level) => simplifyIslands(area, level).flat(), { room }),
    };
  });
}
