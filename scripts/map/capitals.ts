import { commonFacts, type Entry, stateId, stateName, toPoint } from './entry';
import { type Layout, panelOf } from './layout';
import { pointIn, tables } from './tables';

export function buildCapitals(layout: Layout): Entry[] {
  return tables.capitals.map(({ name, state, lat, lon }) => {
    const place = pointIn(`${lat} ${lon}`);
    return {
      feature: {
        ...commonFacts('capital', name, [state]),
        stateId: stateId(state),
        labelPoint: toPoint(layout[panelOf(state)].point(place)),
        description: `Capital of ${stateName(state)}`,
      },
      longitude: place[0],
    };
  });
}
