import { createHash } from 'node:crypto';
import { AVATAR_COLORS } from '../constants/avatars';
import { OPEN_TARGET } from '../rules/assignments';
import { NO_PROGRESS, withEnd } from '../rules/progress';
import { seededRandom, shuffled } from '../rules/random';
import { activityTitle, defaultScope, featuresInScope } from '../rules/scope';
import { assignmentsSlot, learnersSlot, settingsSlot } from '../services/deviceSlots';
import { seal } from '../services/envelope';
import { PAGE_SIZE } from '../services/historyPage';
import { historySlot, progressSlot } from '../services/learnerSlots';
import type { Activity } from '../types/activity';
import type { PastAttempt, Progress } from '../types/records';

const FIRST_DAY = Date.UTC(2025, 8, 1, 15);
const HOUR_MS = 3_600_000;
const ITEM_COUNT = 20;
const PIN_SALT = '000102030405060708090a0b0c0d0e0f';

const ACTIVITIES: Activity[] = (['find', 'spell'] as const).flatMap((activityType) =>
  (['peaks', 'rivers', 'states', 'capitals'] as const).map((topic) => ({
    activityType,
    ...defaultScope(topic, 'all'),
  })),
);

/** As long as the app's own ids, so that sizes are true. */
const idOf = (kind: string, number: number) => kind + String(number).padStart(13, '0');

const ASSIGNMENTS = ACTIVITIES.slice(0, 5).map((activity, index) => ({
  id: idOf('a', index),
  ...activity,
  title: activityTitle(activity),
  targetAccuracy: 80,
  dueAt: index % 2 ? FIRST_DAY + 240 * HOUR_MS : null,
  createdAt: FIRST_DAY,
}));

function attemptsOf(learnerId: string, count: number): PastAttempt[] {
  const random = seededRandom(learnerId);
  const scopes = ACTIVITIES.map(featuresInScope);
  return Array.from({ length: count }, (_, index) => {
    const kind = index % ACTIVITIES.length;
    const startedAt = FIRST_DAY + index * HOUR_MS;
    return {
      ...ACTIVITIES[kind],
      id: idOf('t', index),
      assignmentId: ASSIGNMENTS[kind]?.id ?? null,
      coverage: scopes[kind].length === ITEM_COUNT ? 'whole' : 'missed',
      level: 'medium',
      state: 'finished',
      startedAt,
      endedAt: startedAt + 180_000,
      activeMs: 180_000,
      items: shuffled(scopes[kind], random)
        .slice(0, ITEM_COUNT)
        .map(({ id }) =>
          random() < 0.75
            ? { featureId: id, result: 'correct', tries: 1 }
            : { featureId: id, result: 'wrong', tries: 2 },
        ),
    };
  });
}

function learnerValues(learnerId: string, attemptCount: number) {
  const attempts = attemptsOf(learnerId, attemptCount);
  const pages = Array.from({ length: Math.ceil(attemptCount / PAGE_SIZE) }, (_, page) =>
    seal(historySlot(learnerId, page), attempts.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE)),
  );
  let progress: Progress = {
    ...NO_PROGRESS,
    targets: Object.fromEntries(ASSIGNMENTS.map(({ id }) => [id, OPEN_TARGET])),
    lastPage: Math.max(0, pages.length - 1),
  };
  for (const attempt of attempts)
    progress = { ...withEnd(progress, attempt, ASSIGNMENTS), unfiled: [] };
  return [seal(progressSlot(learnerId), progress), ...pages];
}

/** What a class leaves in storage: Adult-Guided mode on, PIN 1234, five assignments for all. */
export function classroomStorage(
  learners: number,
  attemptsEach: number,
): [key: string, value: string][] {
  const roster = Array.from({ length: learners }, (_, index) => ({
    id: idOf('l', index + 1),
    name: `Learner ${index + 1}`,
    color: AVATAR_COLORS[index % AVATAR_COLORS.length],
    createdAt: FIRST_DAY,
    archived: false,
  }));
  return [
    seal(settingsSlot, {
      adultMode: true,
      reduceMotion: false,
      pinHash: createHash('sha256').update(`${PIN_SALT}1234`).digest('hex'),
      pinSalt: PIN_SALT,
      failedPins: 0,
      lockUntil: null,
      schoolLearnerId: null,
    }),
    seal(learnersSlot, roster),
    seal(assignmentsSlot, ASSIGNMENTS),
    ...roster.flatMap(({ id }) => learnerValues(id, attemptsEach)),
  ].map(({ key, text }) => [key, text]);
}
