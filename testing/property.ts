import * as fc from 'fast-check';

/** Seeded, so that a failure comes back on every run. */
export function forAll(...arbitrariesThenCheck) {
  fc.assert(fc.property(...arbitrariesThenCheck), { seed: 20270106, numRuns: 200 });
}

export const between = (min, max) => fc.double({ min, max, noNaN: true });
