import type { AttemptItem } from '@/types/activity';

interface Score {
  correct: number;
  wrong: number;
  hinted: number;
  total: number;
}

export function scoreOf(items: readonly Pick<AttemptItem, 'result'>[]): Score {
  const score = { correct: 0, wrong: 0, hinted: 0, total: items.length };
  for (const { result } of items) if (result) score[result] += 1;
  return score;
}

/** Multiplies first: dividing first would round 23 of 40 down. */
export function accuracyOf({ correct, total }: Pick<Score, 'correct' | 'total'>): number {
  return total === 0 ? 0 : Math.round((correct * 100) / total);
}

export function isMissed({ result }: Pick<AttemptItem, 'result'>): boolean {
  return result === 'wrong' || result === 'hinted';
}

/** Every wrong answer, where `scoreOf` counts only an item's first. */
export function missCount(items: readonly AttemptItem[]): number {
  return items.reduce((sum, item) => sum + item.tries - (item.stage === 'solved' ? 1 : 0), 0);
}

export function doneCount(items: readonly AttemptItem[]): number {
  return items.filter((item) => item.stage !== 'open').length;
}
