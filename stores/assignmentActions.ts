import { OPEN_TARGET, settleTarget } from '@/rules/assignments';
import { activityOf } from '@/rules/scope';
import { assignmentsSlot } from '@/services/deviceSlots';
import { isUnreadable, write } from '@/services/storage';
import type { Assignment, AssignmentFields, Target } from '@/types/records';
import { newId } from '@/utils/newId';
import { withCommas } from '@/utils/words';
import { setProgress, useProgressStore } from './progressStore';
import { useRosterStore } from './rosterStore';

// These reach only learners whose progress is open. The adult screens open everyone's first.

const MOST_ASSIGNMENTS = 2000;

export function whyNoNewAssignment(): string | null {
  if (isUnreadable(assignmentsSlot))
    return 'The saved assignments could not be read, so none can be added.';
  if (useRosterStore.getState().assignments.length < MOST_ASSIGNMENTS) return null;
  return `This device holds up to ${withCommas(MOST_ASSIGNMENTS)} assignments. Delete one to add another.`;
}

export function isAttempted(assignmentId: string): boolean {
  return Object.values(useProgressStore.getState()).some(
    (progress) => (progress?.targets[assignmentId]?.status ?? 'open') !== 'open',
  );
}

/** Adds an assignment, or changes the one with this id. Returns the id. */
export function saveAssignment(
  fields: AssignmentFields,
  learnerIds: readonly string[],
  id = newId(),
): string {
  const now = Date.now();
  const { assignments } = useRosterStore.getState();
  const before = assignments.find((it) => it.id === id);
  const locked = before && isAttempted(id) ? activityOf(before) : null;
  const assignment = { id, ...fields, ...locked, createdAt: before?.createdAt ?? now };

  if (before) setAssignments(assignments.map((it) => (it === before ? assignment : it)));
  changeTargets(id, (learnerId, target = OPEN_TARGET) =>
    learnerIds.includes(learnerId) ? settleTarget({ assignment, target }, now) : undefined,
  );
  // A new one is stored last, so that it never appears with only some of its learners.
  if (!before) setAssignments([...assignments, assignment]);
  return id;
}

export function deleteAssignment(id: string): void {
  setAssignments(useRosterStore.getState().assignments.filter((it) => it.id !== id));
  changeTargets(id, () => undefined);
}

function setAssignments(assignments: Assignment[]): void {
  useRosterStore.setState({ assignments });
  write(assignmentsSlot, assignments);
}

function changeTargets(
  assignmentId: string,
  change: (learnerId: string, target?: Target) => Target | undefined,
): void {
  for (const [learnerId, progress] of Object.entries(useProgressStore.getState())) {
    const before = progress?.targets[assignmentId];
    const after = change(learnerId, before);
    if (!progress || after === before) continue;
    const targets = { ...progress.targets };
    if (after) targets[assignmentId] = after;
    else delete targets[assignmentId];
    setProgress(learnerId, { ...progress, targets });
  }
}
