import type { Activity, Attempt } from '@/types/activity';
import type { Assignment, PastAttempt, Progress, Targets } from '@/types/records';
import { assignedTo, settleTarget, type Assigned } from './assignments';
import type { LastSeen } from './plans';
import { activityOf, isSameActivity } from './scope';
import { accuracyOf, isMissed, scoreOf } from './score';

export const NO_PROGRESS: Progress = {
  targets: {},
  topics: {},
  lastActiveAt: null,
  lastAttemptId: null,
  unfiled: [],
  lastPage: 0,
};

/** A round that is still in progress becomes abandoned, as of its last activity. */
export function pastAttemptOf(attempt: Attempt): PastAttempt {
  const { id, assignmentId, coverage, level, startedAt, activeMs } = attempt;
  return {
    ...activityOf(attempt),
    ...{ id, assignmentId, coverage, level, startedAt, activeMs },
    state: attempt.state === 'finished' ? 'finished' : 'abandoned',
    endedAt: attempt.endedAt ?? attempt.lastActiveAt,
    items: attempt.items.map(({ featureId, result, tries }) => ({ featureId, result, tries })),
  };
}

/** A round of the whole scope counts toward every matching assignment, wherever it began. */
export function assignmentsServed(
  attempt: Attempt | PastAttempt,
  targets: Targets,
  assignments: readonly Assignment[],
): Assigned[] {
  if (attempt.coverage !== 'whole') return [];
  return assignedTo(
    targets,
    assignments.filter((it) => isSameActivity(it, attempt)),
  );
}

export function withStart(
  progress: Progress,
  attempt: Attempt,
  assignments: readonly Assignment[],
): Progress {
  const targets = { ...progress.targets };
  for (const { assignment, target } of assignmentsServed(attempt, targets, assignments)) {
    if (target.status === 'open') targets[assignment.id] = { ...target, status: 'inProgress' };
  }
  return { ...progress, targets, lastActiveAt: attempt.lastActiveAt };
}

export function withEnd(
  progress: Progress,
  attempt: PastAttempt,
  assignments: readonly Assignment[],
): Progress {
  const ended = {
    ...progress,
    lastActiveAt: attempt.endedAt,
    lastAttemptId: attempt.id,
    unfiled: [...progress.unfiled, attempt],
  };
  if (attempt.state !== 'finished' || attempt.coverage !== 'whole') return ended;

  const score = scoreOf(attempt.items);
  const targets = { ...progress.targets };
  for (const { assignment, target } of assignmentsServed(attempt, targets, assignments)) {
    const status = target.status === 'done' ? 'done' : 'inProgress';
    const bestAccuracy = Math.max(target.bestAccuracy ?? 0, accuracyOf(score));
    targets[assignment.id] = settleTarget(
      { assignment, target: { ...target, status, bestAccuracy } },
      attempt.endedAt,
    );
  }
  const { correct, total } = progress.topics[attempt.topic] ?? { correct: 0, total: 0 };
  const sums = { correct: correct + score.correct, total: total + score.total };
  return { ...ended, targets, topics: { ...progress.topics, [attempt.topic]: sums } };
}

/** Adds what earlier attempts, newest first, tell of the features that are not yet `known`. */
export function withEarlier(
  known: LastSeen,
  attempts: readonly PastAttempt[],
  { activityType, topic }: Activity,
): LastSeen {
  const lastSeen = new Map(known);
  for (const attempt of attempts) {
    if (attempt.activityType !== activityType || attempt.topic !== topic) continue;
    for (const item of attempt.items) {
      if (!item.result || lastSeen.has(item.featureId)) continue;
      lastSeen.set(item.featureId, { at: attempt.endedAt, missed: isMissed(item) });
    }
  }
  return lastSeen;
}
