import type { RegionId } from './geography';

export type ActivityType = 'find' | 'spell' | 'puzzle';
export type TopicId = 'states' | 'capitals' | 'rivers' | 'lakes' | 'peaks' | 'ranges' | 'islands';
export type PeakSetId = 'famous' | 'high-points' | 'every';
export type SpellingLevel = 'easy' | 'medium' | 'hard';

/** Which features are in play. */
export interface Scope {
  topic: TopicId;
  region: RegionId;
  /** Null for every topic but peaks. */
  peakSet: PeakSetId | null;
}

export interface Activity extends Scope {
  activityType: ActivityType;
}

/** How much of the scope a round asks. Only `whole` counts toward assignments and accuracy. */
export type Coverage = 'whole' | 'quick' | 'missed';

export type ItemResult = 'correct' | 'wrong' | 'hinted';

export interface AttemptItem {
  featureId: string;
  /** Set by the first thing that happens to the item, and never changed. */
  result: ItemResult | null;
  /** Answers given, the right one included. */
  tries: number;
  /** `solved` once answered rightly, `revealed` once the app showed the answer instead. */
  stage: 'open' | 'solved' | 'revealed';
  /** A misspelling, as it was typed. */
  typed?: string;
}

/** One round of Find, Spell or Puzzle. Its counts come from its items: see `rules/score.ts`. */
export interface Attempt extends Activity {
  id: string;
  /** Null for Guest. */
  learnerId: string | null;
  assignmentId: string | null;
  coverage: Coverage;
  level: SpellingLevel;
  items: AttemptItem[];
  /** Index of the item being asked, or whose answer is on show. */
  current: number;
  state: 'inProgress' | 'finished' | 'abandoned';
  startedAt: number;
  lastActiveAt: number;
  endedAt: number | null;
  /** Time played up to `lastActiveAt`, without time in the background. */
  activeMs: number;
}
