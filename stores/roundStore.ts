import { create } from 'zustand';
import { advanceRound, beginRound, type RoundEvent, type RoundPlan } from '@/rules/round';
import type { Attempt } from '@/types/activity';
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
