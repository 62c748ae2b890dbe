import type { Line, Pair } from './plane';

/** Positions are counted in whole hundredths, so steps add up exactly. */
const HUNDREDTHS = 100;

const inHundredths = (value: number, grid: number) =>
  Math.round(value / grid) * Math.round(grid * HUNDREDTHS);

export const snap = (value: number, grid: number) => inHundredths(value, grid) / HUNDREDTHS + 0;

const same = (a?: Pair, b?: Pair) => a?.[0] === b?.[0] && a?.[1] === b?.[1];

function writeNumbers(hundredths: number[]): string {
  const numbers = hundredths.map((value) => String(value / HUNDREDTHS).replace(/^(-?)0\./, '$1.'));
  return numbers
    .map((text, index) => {
      const previous = numbers[index - 1];
      const standsApart = text.startsWith('-') || (text.startsWith('.') && previous?.includes('.'));
      return previous === undefined || standsApart ? text : ` ${text}`;
    })
    .join('');
}

function writeLine(line: Line, grid: number): string {
  const closed = same(line[0], line.at(-1));
  const points = line
    .map(([x, y]): Pair => [inHundredths(x, grid), inHundredths(y, grid)])
    .filter((point, index, all) => !same(point, all[index - 1]));
  if (closed) points.pop();
  if (points.length < (closed ? 3 : 2)) return '';
  const steps = points
    .slice(1)
    .flatMap(([x, y], index) => [x - points[index]![0], y - points[index]![1]]);
  return `M${writeNumbers(points[0]!)}l${writeNumbers(steps)}${closed ? 'z' : ''}`;
}

export const writePath = (lines: Line[], grid: number) =>
  lines.map((line) => writeLine(line, grid)).join('');

/** A ring comes back with its first point repeated at the end. */
export function readPath(path: string): Line[] {
  return path
    .split('M')
    .slice(1)
    .map((part) => {
      const numbers = (part.match(/-?(\d*\.\d+|\d+)/g) ?? []).map((text) =>
        Math.round(Number(text) * HUNDREDTHS),
      );
      const line: Line = [];
      let [x, y] = [0, 0];
      for (let index = 0; index < numbers.length; index += 2) {
        x += numbers[index]!;
        y += numbers[index + 1]!;
        line.push([x / HUNDREDTHS, y / HUNDREDTHS]);
      }
      return part.endsWith('z') ? [...line, line[0]!] : line;
    });
}
