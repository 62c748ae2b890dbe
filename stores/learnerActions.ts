import { NO_PROGRESS } from '@/rules/progress';
import { learnersSlot } from '@/services/deviceSlots';
import { seal } from '@/services/envelope';
import { learnerPrefix } from '@/services/learnerSlots';
import { isUnreadable, write, writeDeletion } from '@/services/storage';
import type { Learner } from '@/types/records';
import { newId } from '@/utils/newId';
import { useProgressStore, useUnfinishedRounds } from './progressStore';
import { useRosterStore } from './rosterStore';
import { useSessionStore } from './sessionStore';
import { changeSettings, useSettingsStore } from './settingsStore';

const MOST_LEARNERS = 200;

export function whyNoNewLearner(): string | null {
  if (isUnreadable(learnersSlot))
    return 'The saved learners could not be read, so none can be added.';
  if (useRosterStore.getState().learners.length < MOST_LEARNERS) return null;
  return `This device holds up to ${MOST_LEARNERS} learners. Delete one to add another.`;
}

/** Adds a learner, or changes the one with this id. */
export function saveLearner(fields: Pick<Learner, 'name' | 'color'>, id?: string): void {
  let { learners } = useRosterStore.getState();
  if (id) {
    learners = learners.map((learner) => (learner.id === id ? { ...learner, ...fields } : learner));
  } else {
    const added = { id: newId(), ...fields, createdAt: Date.now(), archived: false };
    learners = [...learners, added];
    useProgressStore.setState({ [added.id]: NO_PROGRESS });
  }
  useRosterStore.setState({ learners });
  write(learnersSlot, learners);
}

export function deleteLearner(id: string): void {
  const { learners } = useRosterStore.getState();
  eraseArchived(learners.map((learner) => ({ ...learner, archived: learner.id === id })));
  useProgressStore.setState({ [id]: undefined });
  useUnfinishedRounds.setState({ [id]: undefined });
  if (useSessionStore.getState().learnerId === id) useSessionStore.setState({ learnerId: null });
  if (useSettingsStore.getState().schoolLearnerId === id) changeSettings({ schoolLearnerId: null });
}

/** The mark is stored first and dropped last, so the next launch finishes what a stop cut short. */
export function eraseArchived(marked: Learner[]): void {
  const learners = marked.filter(({ archived }) => !archived);
  const erasures = marked.flatMap(({ id, archived }) =>
    archived ? { prefix: learnerPrefix(id) } : [],
  );
  useRosterStore.setState({ learners });
  writeDeletion([seal(learnersSlot, marked), ...erasures, seal(learnersSlot, learners)]);
}
