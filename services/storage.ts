import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { seal, unseal, type Slot, type Unreadable } from './envelope';

interface StorageStatus {
  /** Why the queue has stopped: a write failed, or another browser tab wrote first. */
  stopped: 'failed' | 'stale' | null;
  /** Values that could not be read, by key. They are never written over. */
  unreadable: Record<string, Unreadable>;
}

export const useStorageStatus = create<StorageStatus>(() => ({ stopped: null, unreadable: {} }));

type Write = { key: string; text: string };
/** Removes every key that starts with `prefix`. */
type Erase = { prefix: string };
type Change = Write | Erase;

/** Stored strictly in order, so that stopping anywhere leaves a state that the app was once in. */
let queue: Change[] = [];
let draining: Promise<void> | null = null;
/** What this run last read or wrote under each key. */
const lastKnown = new Map<string, string | null>();

const isErase = (change: Change) => 'prefix' in change;
const touches = (change: Change, key: string) =>
  isErase(change) ? key.startsWith(change.prefix) : change.key === key;

/** Null when nothing is stored, and also when it cannot be read: see `isUnreadable`. */
export async function read<Value>(slot: Slot<Value>): Promise<Value | null> {
  const { key } = slot;
  let text: string | null;
  const pending = queue.filter((change) => touches(change, key)).at(-1);
  if (pending) {
    text = isErase(pending) ? null : pending.text;
  } else {
    const before = lastKnown.get(key);
    try {
      text = await AsyncStorage.getItem(key);
    } catch {
      return markUnreadable(key, 'damaged');
    }
    // A write that landed during the read knows better.
    if (lastKnown.get(key) === before) lastKnown.set(key, text);
  }
  if (text === null) return null;
  const opened = unseal(slot, text);
  return 'value' in opened ? opened.value : markUnreadable(key, opened.problem);
}

function markUnreadable(key: string, problem: Unreadable): null {
  useStorageStatus.setState(({ unreadable }) => ({
    unreadable: { ...unreadable, [key]: problem },
  }));
  return null;
}

export function isUnreadable({ key }: { key: string }): boolean {
  return key in useStorageStatus.getState().unreadable;
}

/** Returns at once. The outcome shows in `useStorageStatus`. */
export function write<Value>(slot: Slot<Value>, value: Value): void {
  if (isUnreadable(slot)) return;
  const last = queue.at(-1);
  if (last && !isErase(last) && last.key === slot.key) queue.pop();
  queue.push(seal(slot, value));
  void flush();
}

/**
 * Stores a deletion ahead of the writes that wait, and drops those that it replaces.
 * Deleting is how space is freed, so it cannot wait behind a write that does not fit.
 */
export function writeDeletion(changes: Change[]): void {
  const survives = (key: string) => !changes.some((change) => touches(change, key));
  const earlierDeletions = queue.splice(0, queue.map(isErase).lastIndexOf(true) + 1);
  const waiting = queue.filter((change) => isErase(change) || survives(change.key));
  queue = [...earlierDeletions, ...changes, ...waiting];
  useStorageStatus.setState(({ unreadable }) => ({
    unreadable: Object.fromEntries(Object.entries(unreadable).filter(([key]) => survives(key))),
  }));
  void flush();
}

/** Stores all that waits. Resolves when that is done or the queue has stopped; never rejects. */
export function flush(): Promise<void> {
  draining ??= Promise.resolve().then(drain);
  return draining;
}

async function drain(): Promise<void> {
  let stopped: StorageStatus['stopped'] = null;
  try {
    for (let next = queue[0]; next && !stopped; next = queue[0]) {
      if (isErase(next)) await erase(next);
      else if (!(await replace(next))) stopped = 'stale';
      if (!stopped) queue = queue.filter((change) => change !== next);
    }
  } catch {
    stopped = 'failed';
  }
  draining = null;
  if (useStorageStatus.getState().stopped !== stopped) useStorageStatus.setState({ stopped });
}

/** Refuses to write over anything but what this run last saw there. */
async function replace({ key, text }: Write): Promise<boolean> {
  if ((await AsyncStorage.getItem(key)) !== (lastKnown.get(key) ?? null)) return false;
  await AsyncStorage.setItem(key, text);
  lastKnown.set(key, text);
  return true;
}

async function erase({ prefix }: Erase): Promise<void> {
  const isErased = (key: string) => key.startsWith(prefix);
  const keys = (await AsyncStorage.getAllKeys()).filter(isErased);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  for (const key of [...lastKnown.keys()].filter(isErased)) lastKnown.delete(key);
}
