import { assignedTo, byUrgency, DEFAULT_TARGET_ACCURACY } from '@/rules/assignments';
import { wholePlan } from '@/rules/plans';
import { activityOfLink, isAppLink } from '@/rules/school';
import { activityTitle, isSameActivity } from '@/rules/scope';
import type { Activity } from '@/types/activity';
import { saveAssignment, whyNoNewAssignment } from './assignmentActions';
import { useProgressStore } from './progressStore';
import { useRosterStore } from './rosterStore';
import { startRound } from './roundStore';
import { chooseLearner } from './sessionStore';
import { useSettingsStore } from './settingsStore';

/** Starts the round that a Schoolwork link names. Gives the screen to show, or null for none. */
export async function followLink(url: string): Promise<'Home' | 'Round' | null> {
  if (!isAppLink(url)) return null;
  const activity = activityOfLink(url);
  if (!activity) return 'Home';

  const { schoolLearnerId } = useSettingsStore.getState();
  const linked = useRosterStore.getState().learners.find(({ id }) => id === schoolLearnerId);
  if (linked) await chooseLearner(linked.id);
  startRound(wholePlan(activity, { assignmentId: linked && assignmentFor(linked.id, activity) }));
  return 'Round';
}

function assignmentFor(learnerId: string, activity: Activity): string | null {
  const matching = useRosterStore
    .getState()
    .assignments.filter((it) => isSameActivity(it, activity));
  const [assigned] = assignedTo(
    useProgressStore.getState()[learnerId]?.targets ?? {},
    matching,
  ).sort(byUrgency);
  if (assigned) return assigned.assignment.id;
  if (whyNoNewAssignment()) return null;
  const title = activityTitle(activity);
  return saveAssignment(
    { ...activity, title, targetAccuracy: DEFAULT_TARGET_ACCURACY, dueAt: null },
    [learnerId],
  );
}
