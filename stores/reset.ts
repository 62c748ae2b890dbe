import { assignmentsSlot, learnersSlot } from '@/services/deviceSlots';
import { KEY_PREFIX } from '@/services/envelope';
import { EVERY_LEARNER_PREFIX } from '@/services/learnerSlots';
import { writeDeletion } from '@/services/storage';
import { useProgressStore, useUnfinishedRounds } from './progressStore';
import { useRosterStore } from './rosterStore';
import { useSessionStore } from './sessionStore';
import { useSettingsStore } from './settingsStore';

export function resetAllData(): void {
  // The settings go last, so that the PIN guards whatever a stop leaves behind.
  const prefixes = [learnersSlot.key, assignmentsSlot.key, EVERY_LEARNER_PREFIX, KEY_PREFIX];
  writeDeletion(prefixes.map((prefix) => ({ prefix })));
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useRosterStore.setState(useRosterStore.getInitialState());
  useProgressStore.setState({}, true);
  useUnfinishedRounds.setState({}, true);
}
