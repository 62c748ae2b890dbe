import { readPath, writePath } from './pathData';
import type { Line } from './plane';

test('writes a ring compactly', () => {
  expect(
    writePath(
      [
        [
          [10, 20],
          [10.5, 19.75],
          [11, 20.25],
          [10, 20],
        ],
      ],
      0.05,
    ),
  ).toBe('M10 20l.5-.25.5.5z');
});

test('rounding does not drift along a line', () => {
  const line: Line = Array.from({ length: 1001 }, (_, step) => [step * 0.14, -step * 0.26]);
  expect(readPath(writePath([line], 0.1))[0]!.at(-1)).toEqual([140, -260]);
});

test('leaves out a ring that rounds away to nothing', () => {
  expect(
    writePath(
      [
        [
          [0, 0],
          [0.2, 0],
          [0.2, 0.2],
          [0, 0],
        ],
      ],
      1,
    ),
  ).toBe('');
});
