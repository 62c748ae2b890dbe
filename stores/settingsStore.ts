import { create } from 'zustand';
import { settingsSlot } from '@/services/deviceSlots';
import { write } from '@/services/storage';
import type { Settings } from '@/types/records';

export const useSettingsStore = create<Settings>(() => ({
  adultMode: false,
  reduceMotion: false,
  pinHash: '',
  pinSalt: '',
  failedPins: 0,
  lockUntil: null,
  schoolLearnerId: null,
}));

export function changeSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
  write(settingsSlot, useSettingsStore.getState());
}
