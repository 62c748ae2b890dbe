import { historySlot } from '@/services/learnerSlots';
import { read } from '@/services/storage';
import type { PastAttempt, Progress } from '@/types/records';
import { useRosterStore } from './rosterStore';

/** A learner's attempts, newest first, from the newest `pageCount` pages of their history. */
export async function loadHistory(
  learnerId: string,
  { unfiled, lastPage }: Progress,
  pageCount = Infinity,
): Promise<PastAttempt[]> {
  const assignmentIds = new Set(useRosterStore.getState().assignments.map(({ id }) => id));
  // By id, since a stop between two writes can leave an attempt both filed and unfiled.
  const attempts = new Map<string, PastAttempt>();
  const add = (oldestFirst: readonly PastAttempt[]) => {
    for (const attempt of [...oldestFirst].reverse()) {
      const isOrphan = attempt.assignmentId !== null && !assignmentIds.has(attempt.assignmentId);
      attempts.set(attempt.id, isOrphan ? { ...attempt, assignmentId: null } : attempt);
    }
  };
  add(unfiled);
  for (let page = lastPage; page >= 0 && page > lastPage - pageCount; page--) {
    add((await read(historySlot(learnerId, page))) ?? []);
  }
  return [...attempts.values()];
}
