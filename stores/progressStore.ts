import { create } from 'zustand';
import { NO_PROGRESS, pastAttemptOf, withEnd } from '@/rules/progress';
import { isTooOldToResume } from '@/rules/round';
import { PAGE_SIZE } from '@/services/historyPage';
import { historySlot, progressSlot, roundSlot } from '@/services/learnerSlots';
import { isUnreadable, read, write } from '@/services/storage';
import type { Attempt } from '@/types/activity';
import type { Progress } from '@/types/records';
import { useRosterStore } from './rosterStore';

type ByLearner<Value> = Record<string, Value | undefined>;

/** Holds a learner once `openProgress` has read them. */
export const useProgressStore = create<ByLearner<Progress>>(() => ({}));

/** Apart from progress, because it changes with every answer. */
export const useUnfinishedRounds = create<ByLearner<Attempt>>(() => ({}));

export function setProgress(learnerId: string, progress: Progress): void {
  useProgressStore.setState({ [learnerId]: progress });
  write(progressSlot(learnerId), progress);
}

export function setUnfinishedRound(learnerId: string, round: Attempt | undefined): void {
  useUnfinishedRounds.setState({ [learnerId]: round });
  write(roundSlot(learnerId), round ?? null);
}

const isOpen = (learnerId: string) => useProgressStore.getState()[learnerId] !== undefined;

/** Reads a learner's progress unless that is done, and abandons a round left too long. */
export async function openProgress(learnerId: string): Promise<void> {
  if (!isOpen(learnerId)) {
    const [progress, round] = await Promise.all([
      read(progressSlot(learnerId)),
      read(roundSlot(learnerId)),
    ]);
    const exists = useRosterStore.getState().learners.some(({ id }) => id === learnerId);
    if (isOpen(learnerId) || !exists) return;
    useProgressStore.setState({ [learnerId]: progress ?? NO_PROGRESS });
    if (round && round.id !== progress?.lastAttemptId)
      useUnfinishedRounds.setState({ [learnerId]: round });
  }
  const round = useUnfinishedRounds.getState()[learnerId];
  if (round && isTooOldToResume(round, Date.now())) closeAttempt(learnerId, round);
}

export async function openEveryProgress(): Promise<void> {
  await Promise.all(useRosterStore.getState().learners.map(({ id }) => openProgress(id)));
}

/** One write both keeps the attempt and counts it, so neither can happen without the other. */
export function closeAttempt(learnerId: string, attempt: Attempt): void {
  const progress = useProgressStore.getState()[learnerId];
  if (!progress) return;
  const { assignments } = useRosterStore.getState();
  setProgress(learnerId, withEnd(progress, pastAttemptOf(attempt), assignments));
  setUnfinishedRound(learnerId, undefined);
  void fileAttempts(learnerId);
}

/** Moves unfiled attempts into the history. Safe to stop at any point, and to run again. */
async function fileAttempts(learnerId: string): Promise<void> {
  const progress = useProgressStore.getState()[learnerId];
  if (!progress?.unfiled.length) return;
  let { unfiled } = progress;
  for (let lastPage = progress.lastPage; ; lastPage++) {
    const slot = historySlot(learnerId, lastPage);
    const page = (await read(slot)) ?? [];
    if (useProgressStore.getState()[learnerId] !== progress) return fileAttempts(learnerId);
    // The attempts wait in `unfiled` if storage refuses even a page that is new.
    if (isUnreadable(slot) && lastPage > progress.lastPage) return;
    unfiled = unfiled.filter(({ id }) => !page.some((filed) => filed.id === id));
    if (isUnreadable(slot) || (page.length >= PAGE_SIZE && unfiled.length > 0)) continue;
    write(slot, [...page, ...unfiled]);
    return setProgress(learnerId, { ...progress, unfiled: [], lastPage });
  }
}
