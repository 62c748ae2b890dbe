import { create } from 'zustand';
import type { PastAttempt } from '@/types/records';
import { openProgress } from './progressStore';

interface Session {
  /** Who is playing. Null is Guest. */
  learnerId: string | null;
  /** Newest first. Never stored. */
  guestAttempts: PastAttempt[];
}

export const useSessionStore = create<Session>(() => ({ learnerId: null, guestAttempts: [] }));

/** Opens the learner's records first, so that their rounds can be saved without a read. */
export async function chooseLearner(learnerId: string | null): Promise<void> {
  if (learnerId !== null) await openProgress(learnerId);
  useSessionStore.setState({ learnerId });
}
