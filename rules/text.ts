// Hermes has no Intl.Segmenter. This keeps marks, skin tones, flags and joined emoji together.
const CHARACTER =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|[^])(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200C|\u200D[^]?)*/gu;
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u2028\u2029]+/gu;
const VISIBLE = /[^\s\p{Cf}\p{M}\u3164]/u;

/** The characters that a reader would count. */
export function charactersOf(text: string): string[] {
  return text.normalize('NFC').match(CHARACTER) ?? [];
}

/** Text as typed, on one line and trimmed. Empty when nothing in it would show. */
export function tidyText(typed: string): string {
  const text = typed.replace(UNPRINTABLE, ' ').trim();
  return VISIBLE.test(text) ? text : '';
}
