import type { Feature } from '@/types/geography';

// Accents, periods, every apostrophe form, the ʻokina and invisible joiners.
const IGNORED = /[\u0300-\u036f.'`´‘’‛′ʹʻʼʽ\u00ad\u200b-\u200d\u2060\ufeff]/g;
const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['mt', 'mount'],
]);
const GENERIC_WORD = /^(Mount|Peak|Mountains?|River|Lake|Ranges?)$/;

/** Lowercase, without the marks that spelling ignores. */
export function plain(text: string): string {
  return text.replace(IGNORED, '').normalize('NFKD').replace(IGNORED, '').toLowerCase();
}

/** The words that spelling compares. */
export function plainWords(text: string, { expand = true } = {}): string[] {
  const words = plain(text).split(/\s+/).filter(Boolean);
  return expand ? words.map((word) => ABBREVIATIONS.get(word) ?? word) : words;
}

/** Words that are shown whole and never blanked. */
export function isGenericWord(word: string): boolean {
  return GENERIC_WORD.test(word);
}

/** Search as forgiving as spelling: any name that holds every word typed so far. */
export function matchesSearch(feature: Feature, query: string): boolean {
  const typed = plainWords(query, { expand: false });
  const expanded = plainWords(query);
  return [feature.name, ...(feature.otherNames ?? [])].some((name) => {
    const text = `${plain(name)} ${plainWords(name).join(' ')}`;
    return typed.every((word, index) => text.includes(word) || text.includes(expanded[index]!));
  });
}
