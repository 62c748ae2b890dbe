import { create } from 'zustand';
import { featureById } from '@/geo/catalog';
import {
  advanceRound,
  beginRound,
  currentItem,
  type RoundEvent,
  type RoundPlan,
} from '@/rules/round';
import type { Attempt, AttemptItem } from '@/types/activity';
import type { Feature } from '@/types/geography';
import { feelAnswer } from '@/utils/haptics';
import { newId } from '@/utils/newId';
import { saveAttempt } from './attemptStore';
import { useSessionStore } from './sessionStore';

/** The round on screen, or the one whose Results are. */
export const useRoundStore = create<{ round: Attempt | null }>(() => ({ round: null }));

function commit(round: Attempt): Attempt {
  useRoundStore.setState({ round });
  saveAttempt(round);
  return round;
}

export function sendToRound(event: RoundEvent): void {
  const { round } = useRoundStore.getState();
  if (!round) return;
  const next = advanceRound(round, event, Date.now());
  if (next !== round) commit(next);
}

export function startRound(plan: RoundPlan): void {
  sendToRound({ type: 'quit' });
  const { learnerId } = useSessionStore.getState();
  commit(beginRound(plan, { id: newId(), learnerId, now: Date.now(), random: Math.random }));
}

/** Takes up a stored round. False when it had waited too long, and is now abandoned. */
export function resumeRound(stored: Attempt): boolean {
  return commit(advanceRound(stored, { type: 'return' }, Date.now())).state === 'inProgress';
}

/** Answers the open item. Returns it as it then stands, or null when no item was open. */
export function answerRound(right: boolean, typed?: string): AttemptItem | null {
  const before = useRoundStore.getState().round;
  if (before?.state !== 'inProgress' || currentItem(before).stage !== 'open') return null;
  feelAnswer(right);
  return commit(advanceRound(before, { type: 'answer', right, typed }, Date.now())).items[
    before.current
  ]!;
}

/** Read when a finger lands, so that handlers need not be made anew for each item. */
export function askedFeature(): Feature {
  return featureById(currentItem(useRoundStore.getState().round!).featureId);
}
