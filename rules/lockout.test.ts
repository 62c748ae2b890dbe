import * as fc from 'fast-check';
import { afterWrongPin, lockoutAt, NO_LOCKOUT } from './lockout';

test('the fifth wrong entry locks for 30 s', () => {
  expect(afterWrongPin({ failedPins: 3, lockUntil: null }, 1000)).toEqual({
    failedPins: 4,
    lockUntil: null,
  });
  const locked = afterWrongPin({ failedPins: 4, lockUntil: null }, 1000);
  expect(lockoutAt(locked, 30_999).lockUntil).toBe(31_000);
  expect(lockoutAt(locked, 31_000)).toEqual(NO_LOCKOUT);
});

test('whatever the clock is set to, at most 30 s are left', () => {
  const isBounded = fc.property(fc.nat(), fc.nat(), (lockUntil, now) => {
    return (lockoutAt({ failedPins: 5, lockUntil }, now).lockUntil ?? now) - now <= 30_000;
  });
  fc.assert(isBounded, { seed: 1 });
});
