import type { Feature } from '@/types/geography';
import { missingLetters, type Slot } from './blanks';
import { compareLetters } from './letterDiff';
import { isGenericWord, plain, plainWords } from './names';

type SpellingVerdict = { type: 'right' | 'wrong' } | { type: 'unscored'; message: string };

/** Longer than any name, with room for stray spaces. */
export const LONGEST_ANSWER = 60;

export function checkSpelling(feature: Feature, slots: Slot[], typed: string): SpellingVerdict {
  const unscored = (message: string) => ({ type: 'unscored', message }) as const;
  if (typed.length > LONGEST_ANSWER) return unscored('That is too long for a name. Try again.');
  const answer = plainWords(typed).join(' ');
  if (!answer) return unscored('Type the name first.');

  const isWholeName = answer === plainWords(feature.name).join(' ');
  if (isWholeName || lettersOf(typed) === missingLetters(slots)) return { type: 'right' };

  if (feature.otherNames?.some((other) => plainWords(other).join(' ') === answer)) {
    return unscored('That is another name for it. Spell the one shown.');
  }
  const leftOut = genericWordsLeftOut(feature.name, answer);
  if (leftOut) return unscored(`Type the whole name, with ${leftOut}.`);

  return { type: 'wrong' };
}

/** The whole name that a wrong answer makes: as typed, or in the blanks if that comes closer. */
export function attemptedName({ name }: Feature, slots: Slot[], typed: string): string {
  // An abbreviation is not a mistake, so it must not be marked as one.
  const whole = typed
    .split(/\s+/)
    .map((word) => asWrittenIn(name, word))
    .join(' ');
  const letters = [...lettersOf(typed)];
  const filled = slots.map(({ letter, blank }) => (blank ? (letters.shift() ?? '') : letter));
  const inBlanks = [...filled, ...letters].join('');
  const faults = (text: string) =>
    [...compareLetters(name, text), ...compareLetters(text, name)].filter((it) => it.differs)
      .length;
  return faults(inBlanks) < faults(whole) ? inBlanks : whole;
}

function asWrittenIn(name: string, word: string): string {
  return name.split(' ').find((written) => plainWords(written)[0] === plainWords(word)[0]) ?? word;
}

/** Missing letters may be typed with spaces or commas between them. */
function lettersOf(text: string): string {
  return plain(text).replace(/[\s,]/g, '');
}

/** "Mount", when the answer is the name without it. */
function genericWordsLeftOut(name: string, answer: string): string | null {
  const words = name.split(' ');
  const rest = words.filter((word) => !isGenericWord(word)).join(' ');
  return plainWords(rest).join(' ') === answer ? words.filter(isGenericWord).join(' ') : null;
}
