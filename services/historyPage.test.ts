import * as fc from 'fast-check';
import { packPage, unpackPage } from './historyPage';

const attempt = fc.record({
  id: fc.string(),
  assignmentId: fc.option(fc.string()),
  activityType: fc.constantFrom('find', 'spell', 'puzzle'),
  topic: fc.constantFrom('peaks', 'states'),
  region: fc.constantFrom('all', 'great-lakes'),
  peakSet: fc.constantFrom(null, 'famous'),
  coverage: fc.constantFrom('whole', 'quick', 'missed'),
  level: fc.constantFrom('easy', 'hard'),
  state: fc.constantFrom('finished', 'abandoned'),
  startedAt: fc.nat(),
  endedAt: fc.nat(),
  activeMs: fc.nat(),
  items: fc.array(
    fc.record({
      featureId: fc.string(),
      result: fc.constantFrom('correct', 'wrong', 'hinted', null),
      tries: fc.nat(120),
    }),
    { minLength: 1 },
  ),
});

test('a page unpacks to the attempts that were packed', () => {
  const roundTrips = fc.property(fc.array(attempt), (attempts) => {
    expect(unpackPage(JSON.parse(JSON.stringify(packPage(attempts))))).toEqual(attempts);
  });
  fc.assert(roundTrips, { seed: 1 });
});

test('an item that names no feature of its page is refused', () => {
  const page = packPage(fc.sample(attempt, { seed: 1, numRuns: 1 }));
  expect(() => unpackPage({ ...page, featureIds: [] })).toThrow('not an item');
});
