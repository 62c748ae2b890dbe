import { assignmentsSlot, learnersSlot, settingsSlot } from '@/services/deviceSlots';
import { isUnreadable, read } from '@/services/storage';
import { eraseArchived } from './learnerActions';
import { useRosterStore } from './rosterStore';
import { useSettingsStore } from './settingsStore';

/** Reads what the first screen needs, and nothing that grows with play. Never rejects. */
export async function openRecords(): Promise<void> {
  const [settings, learners, assignments] = await Promise.all([
    read(settingsSlot),
    read(learnersSlot),
    read(assignmentsSlot),
  ]);
  useRosterStore.setState({ learners: learners ?? [], assignments: assignments ?? [] });
  if (learners?.some(({ archived }) => archived)) eraseArchived(learners);
  if (settings) useSettingsStore.setState(settings);
  // Learners can still reach their profiles when the settings cannot be read.
  if (isUnreadable(settingsSlot) && learners?.length)
    useSettingsStore.setState({ adultMode: true });
}
