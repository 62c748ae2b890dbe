import type { SpellingLevel } from '@/types/activity';
import { isGenericWord, plain } from './names';
import { seededRandom, shuffled } from './random';

/** One character of a name. */
export interface Slot {
  letter: string;
  blank: boolean;
}

const BLANK_SHARE: Record<SpellingLevel, number> = { easy: 1 / 3, medium: 1 / 2, hard: 1 };

/** The same seed gives the same blanks, so a resumed round shows what it showed before. */
export function blanksFor(name: string, level: SpellingLevel, seed: string): Slot[] {
  const slots: Slot[] = [];
  const hideable: Slot[] = [];
  let letterCount = 0;
  for (const word of name.split(/( )/)) {
    const wordSlots = [...word].map((letter) => ({ letter, blank: false }));
    slots.push(...wordSlots);
    if (isGenericWord(word)) continue;
    const letters = wordSlots.filter(({ letter }) => /[a-z]/.test(plain(letter)));
    letterCount += letters.length;
    hideable.push(...letters.slice(1));
  }
  const count = Math.max(1, Math.round(letterCount * BLANK_SHARE[level]));
  for (const slot of shuffled(hideable, seededRandom(seed)).slice(0, count)) slot.blank = true;
  return slots;
}

export function missingLetters(slots: readonly Slot[]): string {
  return plain(slots.map(({ letter, blank }) => (blank ? letter : '')).join(''));
}

export function blanksText(slots: readonly Slot[]): string {
  return slots.map(({ letter, blank }) => (blank ? '_' : letter)).join('');
}

/** Letter by letter, since a screen reader would otherwise guess at the word. */
export function spokenLetters(slots: readonly Slot[]): string {
  const spoken = ({ letter, blank }: Slot) => {
    if (blank) return 'blank';
    return letter === ' ' ? 'space' : plain(letter).toUpperCase();
  };
  return slots.map(spoken).filter(Boolean).join(', ');
}
