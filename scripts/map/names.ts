import type { FeatureKind } from '../../types/geography';

/** Words that say what sort of thing a feature is, or a direction, and so give nothing away. */
const PLAIN_WORDS = new Set(
  'mount mountain mountains peak range ranges river lake island of the north south east west'.split(
    ' ',
  ),
);

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036fʻʼ'’]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g) ?? [];

export const featureId = (kind: FeatureKind, name: string) => [kind, ...wordsOf(name)].join('-');

/** Whether the text holds a distinctive word of any of the names. */
export function givesAway(text: string, names: string[]): boolean {
  const distinctive = (phrase: string) => wordsOf(phrase).filter((word) => !PLAIN_WORDS.has(word));
  const secrets = names.flatMap(distinctive);
  return distinctive(text).some((word) => secrets.includes(word));
}
