import { historySlot } from '@/services/learnerSlots';
import { read } from '@/services/storage';
import type { PastAttempt, Progress } from '@/types/records';
import { useRosterStore } from './rosterStore';

/** A learner's attempts, newest first: the unfiled ones, then one page at a time as it is asked for. */
export async function* historyBatches(
  learnerId: string,
  { unfiled, lastPage }: Progress,
  pageCount = Infinity,
): AsyncGenerator<PastAttempt[]> {
  yield [...unfiled].reverse();
  for (let page = lastPage; page >= 0 && page > lastPage - pageCount; page--) {
    yield ((await read(historySlot(learnerId, page))) ?? []).reverse();
  }
}

/** A learner's attempts, newest first, from the newest `pageCount` pages of their history. */
export async function loadHistory(
  learnerId: string,
  progress: Progress,
  pageCount?: number,
): Promise<PastAttempt[]> {
  const assignmentIds = new Set(useRosterStore.getState().assignments.map(({ id }) => id));
  // By id, since a stop between two writes can leave an attempt both filed and unfiled.
  const attempts = new Map<string, PastAttempt>();
  for await (const batch of historyBatches(learnerId, progress, pageCount)) {
    for (const attempt of batch) {
      const isOrphan = attempt.assignmentId !== null && !assignmentIds.has(attempt.assignmentId);
      attempts.set(attempt.id, isOrphan ? { ...attempt, assignmentId: null } : attempt);
    }
  }
  return [...attempts.values()];
}
