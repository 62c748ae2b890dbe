import { afterWrongPin, lockoutAt, NO_LOCKOUT } from '@/rules/lockout';
import { hashPin, newSalt } from '@/services/pinHash';
import { changeSettings, useSettingsStore } from './settingsStore';

export async function setPin(pin: string): Promise<void> {
  const pinSalt = await newSalt();
  changeSettings({ pinSalt, pinHash: await hashPin(pinSalt, pin), ...NO_LOCKOUT });
}

/** Rejects where the PIN cannot be hashed, which does not count as a wrong entry. */
export async function tryPin(pin: string): Promise<'right' | 'wrong' | 'locked'> {
  const hash = await hashPin(useSettingsStore.getState().pinSalt, pin);
  const settings = useSettingsStore.getState();
  const lockout = lockoutAt(settings, Date.now());
  if (lockout.lockUntil !== null) return 'locked';
  const isRight = hash === settings.pinHash;
  if (!isRight) changeSettings(afterWrongPin(lockout, Date.now()));
  else if (settings.failedPins > 0) changeSettings(NO_LOCKOUT);
  return isRight ? 'right' : 'wrong';
}
