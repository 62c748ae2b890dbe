import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type {
  Activity,
  ActivityType,
  Attempt,
  AttemptItem,
  Coverage,
  SpellingLevel,
} from '@/types/activity';
import { shuffled, type Random } from './random';
import { activityOf } from './scope';
import { doneCount } from './score';

const TRIES_BEFORE_REVEAL: Record<ActivityType, number> = { find: 3, spell: 1, puzzle: Infinity };
const LONGEST_ABSENCE_MS = minutesToMilliseconds(30);

export interface RoundPlan extends Activity {
  assignmentId: string | null;
  coverage: Coverage;
  level: SpellingLevel;
  featureIds: readonly string[];
}

export type RoundEvent =
  | { type: 'answer'; right: boolean; typed?: string }
  /** The Answer Key was opened. */
  | { type: 'hint' }
  /** Moves on from an answer that is on show. */
  | { type: 'next' }
  /** Takes up a puzzle piece. */
  | { type: 'choose'; featureId: string }
  | { type: 'quit' }
  /** The app went to the background. */
  | { type: 'leave' }
  /** The app came back, or was started again. */
  | { type: 'return' };

export function beginRound(
  plan: RoundPlan,
  start: { id: string; learnerId: string | null; now: number; random: Random },
): Attempt {
  return {
    ...activityOf(plan),
    id: start.id,
    learnerId: start.learnerId,
    assignmentId: plan.assignmentId,
    coverage: plan.coverage,
    level: plan.level,
    items: shuffled(plan.featureIds, start.random).map((featureId) => ({
      featureId,
      result: null,
      tries: 0,
      stage: 'open',
    })),
    current: 0,
    state: 'inProgress',
    startedAt: start.now,
    lastActiveAt: start.now,
    endedAt: null,
    activeMs: 0,
  };
}

export function currentItem(round: Attempt): AttemptItem {
  return round.items[round.current]!;
}

/** The 7 of "7/12". */
export function positionOf(round: Attempt): number {
  return doneCount(round.items) + (currentItem(round).stage === 'open' ? 1 : 0);
}

/** Time played by `now`, for a round that is on screen. A clock set back adds nothing. */
export function elapsedMs(round: Attempt, now: number): number {
  if (round.state !== 'inProgress') return round.activeMs;
  return round.activeMs + Math.max(0, now - round.lastActiveAt);
}

export function isTooOldToResume(round: Attempt, now: number): boolean {
  return differenceInMilliseconds(now, round.lastActiveAt) > LONGEST_ABSENCE_MS;
}

/** Returns the same object when the event changes nothing. */
export function advanceRound(round: Attempt, event: RoundEvent, now: number): Attempt {
  if (round.state !== 'inProgress') return round;
  if (event.type === 'return') {
    return isTooOldToResume(round, now)
      ? { ...round, state: 'abandoned', endedAt: round.lastActiveAt }
      : { ...round, lastActiveAt: now };
  }
  const changes = changesFor(round, event);
  if (!changes) return round;
  const next = { ...round, ...changes, activeMs: elapsedMs(round, now), lastActiveAt: now };
  // A round is over with its last answer, so closing the app before Next cannot lose it.
  if (next.items.every((item) => item.stage !== 'open')) next.state = 'finished';
  if (next.state !== 'inProgress') next.endedAt = now;
  return next;
}

function changesFor(
  round: Attempt,
  event: Exclude<RoundEvent, { type: 'return' }>,
): Partial<Attempt> | null {
  const item = currentItem(round);
  const isOpen = item.stage === 'open';
  const itemsWith = (changed: AttemptItem) => round.items.map((it) => (it === item ? changed : it));

  switch (event.type) {
    case 'answer': {
      if (!isOpen) return null;
      const answered = answerItem(item, event, TRIES_BEFORE_REVEAL[round.activityType]);
      const items = itemsWith(answered);
      const movesOn = answered.stage === 'solved' && round.activityType !== 'spell';
      return { items, current: movesOn ? nextOpen(items, round.current) : round.current };
    }
    case 'hint':
      return item.result ? null : { items: itemsWith({ ...item, result: 'hinted' }) };
    case 'next':
      return isOpen ? null : { current: nextOpen(round.items, round.current) };
    case 'choose': {
      const current = round.items.findIndex(({ featureId }) => featureId === event.featureId);
      const isFree = round.activityType === 'puzzle' && round.items[current]?.stage === 'open';
      return isFree && current !== round.current ? { current } : null;
    }
    case 'quit':
      return { state: 'abandoned' };
    case 'leave':
      return {};
  }
}

function answerItem(
  item: AttemptItem,
  { right, typed }: { right: boolean; typed?: string },
  triesAllowed: number,
): AttemptItem {
  const tries = item.tries + 1;
  if (right) return { ...item, tries, result: item.result ?? 'correct', stage: 'solved' };
  return {
    ...item,
    tries,
    result: item.result ?? 'wrong',
    stage: tries >= triesAllowed ? 'revealed' : 'open',
    ...(typed === undefined ? {} : { typed }),
  };
}

function nextOpen(items: readonly AttemptItem[], current: number): number {
  for (let step = 1; step < items.length; step++) {
    const index = (current + step) % items.length;
    if (items[index]!.stage === 'open') return index;
  }
  return current;
}
