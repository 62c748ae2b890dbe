import { plain } from './names';

export interface ComparedLetter {
  letter: string;
  /** Not in the other spelling at this place. */
  differs: boolean;
}

/** The letters of `text`, marking those outside its longest common sequence with `other`. */
export function compareLetters(text: string, other: string): ComparedLetter[] {
  const letters = [...text];
  const ours = letters.map(plain);
  const theirs = [...plain(other)];
  // common[i][j]: how many letters the two tails from i and from j share.
  const common = Array.from({ length: ours.length + 1 }, () => Array(theirs.length + 1).fill(0));
  const shared = (i: number, j: number): number => common[i]![j];
  for (let i = ours.length - 1; i >= 0; i--) {
    for (let j = theirs.length - 1; j >= 0; j--) {
      common[i]![j] =
        ours[i] === theirs[j]
          ? shared(i + 1, j + 1) + 1
          : Math.max(shared(i + 1, j), shared(i, j + 1));
    }
  }
  let j = 0;
  return letters.map((letter, i) => {
    if (ours[i] === '') return { letter, differs: false };
    while (j < theirs.length && ours[i] !== theirs[j] && shared(i, j + 1) > shared(i + 1, j)) j++;
    const differs = ours[i] !== theirs[j];
    if (!differs) j++;
    return { letter, differs };
  });
}
