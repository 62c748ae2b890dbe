import type { ColorName } from './colors';

/** Each tone pairs its color with an icon, so that no meaning rests on color alone. */
export const TONES = {
  correct: { ink: 'correct', fill: 'correctTint', icon: 'checkmark-circle' },
  wrong: { ink: 'wrong', fill: 'wrongTint', icon: 'close-circle' },
  hinted: { ink: 'hinted', fill: 'hintedTint', icon: 'key' },
  accent: { ink: 'accentText', fill: 'accentTint', icon: 'star' },
  neutral: { ink: 'secondaryText', fill: 'well', icon: 'information-circle' },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName; icon: string }>;

export type Tone = keyof typeof TONES;
