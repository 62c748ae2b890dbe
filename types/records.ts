import type { Activity, Attempt, AttemptItem, TopicId } from './activity';

export type AvatarColor =
  'orange' | 'teal' | 'blue' | 'purple' | 'pink' | 'green' | 'brown' | 'gray';

export interface Learner {
  id: string;
  name: string;
  color: AvatarColor;
  createdAt: number;
  /** Deleted, with records still to be erased. Only storage ever holds such a learner. */
  archived: boolean;
}

export interface Assignment extends Activity {
  id: string;
  title: string;
  targetAccuracy: number;
  /** The last millisecond of the day that it is due. */
  dueAt: number | null;
  createdAt: number;
}

/** What an adult chooses of an assignment. */
export type AssignmentFields = Omit<Assignment, 'id' | 'createdAt'>;

export type AssignmentStatus = 'open' | 'inProgress' | 'done' | 'late';

/** One learner's part in one assignment. `late` depends on the clock, so it is never stored. */
export interface Target {
  status: Exclude<AssignmentStatus, 'late'>;
  bestAccuracy: number | null;
  completedAt: number | null;
}

/** By assignment id. */
export type Targets = Record<string, Target>;

/** A finished or abandoned attempt, as the history keeps it. */
export interface PastAttempt
  extends
    Activity,
    Pick<Attempt, 'id' | 'assignmentId' | 'coverage' | 'level' | 'startedAt' | 'activeMs'> {
  state: 'finished' | 'abandoned';
  endedAt: number;
  items: Pick<AttemptItem, 'featureId' | 'result' | 'tries'>[];
}

/** All that is known of a learner without reading their history. */
export interface Progress {
  targets: Targets;
  /** Sums over finished rounds of a whole scope. */
  topics: Partial<Record<TopicId, { correct: number; total: number }>>;
  lastActiveAt: number | null;
  /** The attempt counted last, so that it is not counted again. */
  lastAttemptId: string | null;
  /** Attempts that are counted here and not yet copied to a page of the history. */
  unfiled: PastAttempt[];
  /** The number of the newest page of the history. */
  lastPage: number;
}

export interface Settings {
  adultMode: boolean;
  reduceMotion: boolean;
  /** Both are empty until a PIN is set. */
  pinHash: string;
  pinSalt: string;
  failedPins: number;
  lockUntil: number | null;
  /** The one learner whose assignment results go to Schoolwork. */
  schoolLearnerId: string | null;
}
