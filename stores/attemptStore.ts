import { useIsFocused } from '@react-navigation/native';
import type { LastSeen } from '@/rules/plans';
import { pastAttemptOf, withEarlier, withStart } from '@/rules/progress';
import { featuresInScope } from '@/rules/scope';
import type { Activity, Attempt } from '@/types/activity';
import { historyBatches } from './history';
import {
  closeAttempt,
  setProgress,
  setUnfinishedRound,
  useProgressStore,
  useUnfinishedRounds,
} from './progressStore';
import { useRosterStore } from './rosterStore';
import { reportToSchool } from './schoolStore';
import { useSessionStore } from './sessionStore';

/** Called on every change of a round. Between its first and last, it only queues one write. */
export function saveAttempt(attempt: Attempt): void {
  const { learnerId } = attempt;
  if (learnerId === null) return keepForGuest(attempt);

  const progress = useProgressStore.getState()[learnerId];
  if (!progress || progress.lastAttemptId === attempt.id) return;
  const unfinished = useUnfinishedRounds.getState()[learnerId];
  if (unfinished && unfinished.id !== attempt.id) {
    closeAttempt(learnerId, unfinished);
    return saveAttempt(attempt);
  }
  if (attempt.state !== 'inProgress') {
    closeAttempt(learnerId, attempt);
    return reportToSchool(learnerId, attempt);
  }
  if (!unfinished) {
    setProgress(learnerId, withStart(progress, attempt, useRosterStore.getState().assignments));
  }
  setUnfinishedRound(learnerId, attempt);
}

function keepForGuest(attempt: Attempt): void {
  if (attempt.state === 'inProgress') return;
  useSessionStore.setState(({ guestAttempts }) => ({
    guestAttempts: [pastAttemptOf(attempt), ...guestAttempts],
  }));
}

/** Null while the calling screen is covered, so that answering does not render it again. */
export function useResumableAttempt(): Attempt | null {
  const isFocused = useIsFocused();
  const learnerId = useSessionStore((session) => session.learnerId);
  return useUnfinishedRounds(
    (rounds) => (isFocused && learnerId ? rounds[learnerId] : null) ?? null,
  );
}

/** Reads back only until every feature of the activity has turned up. */
export async function loadLastSeen(activity: Activity): Promise<LastSeen> {
  const { learnerId, guestAttempts } = useSessionStore.getState();
  const progress = learnerId ? useProgressStore.getState()[learnerId] : undefined;
  if (!learnerId || !progress) return withEarlier(new Map(), guestAttempts, activity);
  const unfinished = useUnfinishedRounds.getState()[learnerId];
  const features = featuresInScope(activity);
  let lastSeen = withEarlier(new Map(), unfinished ? [pastAttemptOf(unfinished)] : [], activity);
  for await (const batch of historyBatches(learnerId, progress)) {
    lastSeen = withEarlier(lastSeen, batch, activity);
    if (features.every(({ id }) => lastSeen.has(id))) break;
  }
  return lastSeen;
}
