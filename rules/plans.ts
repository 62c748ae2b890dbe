import type { Activity, Attempt, SpellingLevel } from '@/types/activity';
import { shuffled, type Random } from './random';
import type { RoundPlan } from './round';
import { activityOf, featuresInScope } from './scope';
import { isMissed } from './score';

export const QUICK_COUNT = 10;

/** What a learner last did with each feature, by feature id. */
export type LastSeen = ReadonlyMap<string, { at: number; missed: boolean }>;

export function wholePlan(
  activity: Activity,
  {
    level = 'medium',
    assignmentId = null,
  }: Partial<Pick<RoundPlan, 'level' | 'assignmentId'>> = {},
): RoundPlan {
  const featureIds = featuresInScope(activity).map(({ id }) => id);
  return { ...activityOf(activity), level, assignmentId, coverage: 'whole', featureIds };
}

/** The ten most needed: last missed or hinted, then never asked, then least recently asked. */
export function quickPlan(
  activity: Activity,
  level: SpellingLevel,
  lastSeen: LastSeen,
  random: Random,
): RoundPlan {
  const plan = wholePlan(activity, { level });
  const rank = (id: string) => (lastSeen.has(id) ? (lastSeen.get(id)?.missed ? 0 : 2) : 1);
  const askedAt = (id: string) => lastSeen.get(id)?.at ?? 0;
  const featureIds = shuffled(plan.featureIds, random)
    .sort((a, b) => rank(a) - rank(b) || askedAt(a) - askedAt(b))
    .slice(0, QUICK_COUNT);
  return { ...plan, coverage: 'quick', featureIds };
}

export function retryPlan(attempt: Attempt): RoundPlan {
  const { level, assignmentId, coverage, items } = attempt;
  const featureIds = items.map(({ featureId }) => featureId);
  return { ...activityOf(attempt), level, assignmentId, coverage, featureIds };
}

export function missedPlan(attempt: Attempt): RoundPlan {
  const missed = { ...attempt, items: attempt.items.filter(isMissed) };
  return { ...retryPlan(missed), coverage: 'missed', assignmentId: null };
}
