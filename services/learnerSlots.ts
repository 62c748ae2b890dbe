import * as v from 'valibot';
import { isFeatureId } from '@/geo/catalog';
import type { Attempt } from '@/types/activity';
import type { PastAttempt, Progress } from '@/types/records';
import { KEY_PREFIX, type Slot } from './envelope';
import { activity, attempt, count, endedState, id, item, percent, time } from './fields';
import { packPage, unpackPage } from './historyPage';

// The values that each learner has. docs/storage.md describes them.

const target = v.object({
  status: v.picklist(['open', 'inProgress', 'done']),
  bestAccuracy: v.nullable(percent),
  completedAt: v.nullable(time),
});

const decodeProgress = v.parser(
  v.object({
    targets: v.record(id, target),
    topics: v.record(activity.topic, v.object({ correct: count, total: count })),
    lastActiveAt: v.nullable(time),
    lastAttemptId: v.nullable(id),
    unfiled: v.array(
      v.object({ ...attempt, state: endedState, endedAt: time, items: v.array(v.object(item)) }),
    ),
    lastPage: v.pipe(count, v.maxValue(10_000)),
  }),
);

const roundItem = v.object({
  ...item,
  featureId: v.pipe(id, v.check(isFeatureId)),
  stage: v.picklist(['open', 'solved', 'revealed']),
  typed: v.optional(v.string()),
});

const decodeRound = v.parser(
  v.nullable(
    v.pipe(
      v.object({
        ...attempt,
        learnerId: id,
        state: v.literal('inProgress'),
        items: v.array(roundItem),
        current: count,
        lastActiveAt: time,
        endedAt: v.null(),
      }),
      v.check(({ current, items }) => current < items.length),
    ),
  ),
);

export const EVERY_LEARNER_PREFIX = `${KEY_PREFIX}learner:`;

export const learnerPrefix = (learnerId: string) => `${EVERY_LEARNER_PREFIX}${learnerId}:`;

export function progressSlot(learnerId: string): Slot<Progress> {
  return { key: `${learnerPrefix(learnerId)}progress`, decode: decodeProgress };
}

export function roundSlot(learnerId: string): Slot<Attempt | null> {
  return { key: `${learnerPrefix(learnerId)}round`, decode: decodeRound };
}

export function historySlot(learnerId: string, page: number): Slot<PastAttempt[]> {
  return {
    key: `${learnerPrefix(learnerId)}history:${page}`,
    decode: unpackPage,
    encode: packPage,
  };
}
