import type { Tone } from '@/constants/tones';
import { directionBetween, milesBetween } from '@/geo/compass';
import type { Attempt, AttemptItem } from '@/types/activity';
import type { Feature } from '@/types/geography';
import { withCommas } from '@/utils/words';
import { peakLine, spokenName } from './facts';
import { currentItem, positionOf } from './round';
import { missCount, scoreOf } from './score';

export interface Feedback {
  tone: Tone;
  text: string;
  detail?: string;
}

/** Says why a right answer did not raise the correct count. */
function rightAnswerFeedback(item: AttemptItem, rest = ''): Feedback {
  if (item.result === 'correct') return { tone: 'correct', text: `Correct! ${rest}`.trim() };
  const how = item.result === 'hinted' ? 'with a hint' : 'this time';
  return { tone: 'correct', text: `Correct, ${how}. ${rest}`.trim() };
}

/** `item` is the asked item as it stands after the answer. `isCloseUp` is for a zoomed map. */
export function findFeedback(
  item: AttemptItem,
  asked: Feature,
  chosen: Feature,
  isCloseUp = false,
): Feedback {
  const named = `That is ${spokenName(chosen)}.`;
  if (item.stage === 'solved') return rightAnswerFeedback(item, named);
  const wrong = { tone: 'wrong', text: `Wrong. ${named}` } as const;
  if (item.stage === 'revealed') return { ...wrong, detail: `Here is ${spokenName(asked)}.` };
  if (item.tries < 2 || !asked.peak || !chosen.peak) {
    return { ...wrong, detail: isCloseUp ? 'Try again, here or zoomed out.' : 'Try again.' };
  }

  const miles = milesBetween(chosen.peak, asked.peak);
  const rounded = withCommas(miles < 100 ? miles : Math.round(miles / 10) * 10);
  const direction = directionBetween(chosen.peak, asked.peak);
  return { ...wrong, detail: `Look about ${rounded} miles ${direction} of it.` };
}

export function spellFeedback(item: AttemptItem, feature: Feature): Feedback {
  const detail = feature.peak ? peakLine(feature, feature.peak) : `${feature.description}.`;
  if (item.stage === 'solved') return { ...rightAnswerFeedback(item), detail };
  return { tone: 'wrong', text: 'Wrong. It is spelled:', detail };
}

export function puzzleFeedback(item: AttemptItem, piece: Feature): Feedback {
  if (item.stage === 'solved') return rightAnswerFeedback(item, `${piece.name} fits.`);
  return { tone: 'wrong', text: `Miss. ${piece.name} does not go there.` };
}

/** What a screen reader hears after an event: the feedback, the score, then the next prompt. */
export function spokenUpdate(round: Attempt, feedback: Feedback | null, prompt: string): string {
  const { correct, wrong } = scoreOf(round.items);
  const misses = round.activityType === 'puzzle' ? missCount(round.items) : wrong;
  const answer = feedback && [
    feedback.text,
    feedback.detail,
    `${correct} correct, ${misses} wrong.`,
  ];
  const question =
    currentItem(round).stage === 'open' &&
    `${positionOf(round)} of ${round.items.length}. ${prompt}`;
  return [...(answer ?? []), question].filter(Boolean).join(' ');
}
