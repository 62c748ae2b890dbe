import { create } from 'zustand';
import { schoolwork } from '@/modules/schoolwork';
import { statusOf } from '@/rules/assignments';
import { assignmentsServed } from '@/rules/progress';
import { accuracyOf, scoreOf } from '@/rules/score';
import { classKitProgress } from '@/services/classKitProgress';
import type { SchoolProgress } from '@/services/schoolProgress';
import type { Attempt } from '@/types/activity';
import { useProgressStore } from './progressStore';
import { useRosterStore } from './rosterStore';
import { useSettingsStore } from './settingsStore';

/** `available` is asked afresh at each launch, so it is not stored with the settings. */
export const useSchoolStore = create<{ school: SchoolProgress; available: boolean }>(() => ({
  school: classKitProgress(schoolwork, (assignmentId) =>
    useRosterStore.getState().assignments.find(({ id }) => id === assignmentId),
  ),
  available: false,
}));

/** Never awaited, so that a refusal, an error or a hang cannot reach an activity. */
async function callSchool(call: (school: SchoolProgress) => Promise<void>): Promise<void> {
  const { school } = useSchoolStore.getState();
  try {
    await call(school);
    useSchoolStore.setState({ available: await school.isAvailable() });
  } catch {
    useSchoolStore.setState({ available: false });
  }
}

export function declareToSchool(): void {
  void callSchool((school) => school.declareActivities());
}

/** Reports a finished round, once it is counted, if it served an assignment of the linked learner. */
export function reportToSchool(learnerId: string, attempt: Attempt): void {
  const isLinked = learnerId === useSettingsStore.getState().schoolLearnerId;
  if (!isLinked || attempt.state !== 'finished') return;
  const targets = useProgressStore.getState()[learnerId]?.targets ?? {};
  const accuracy = accuracyOf(scoreOf(attempt.items));
  for (const served of assignmentsServed(attempt, targets, useRosterStore.getState().assignments)) {
    const status = statusOf(served, Date.now());
    void callSchool((school) => school.report(served.assignment.id, learnerId, accuracy, status));
  }
}
