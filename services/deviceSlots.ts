import * as v from 'valibot';
import { AVATAR_COLORS } from '@/constants/avatars';
import type { Assignment, Learner, Settings } from '@/types/records';
import { KEY_PREFIX, type Slot } from './envelope';
import { activity, count, id, percent, time } from './fields';

// The three values that launch reads. docs/storage.md describes them.

export const settingsSlot: Slot<Settings> = {
  key: `${KEY_PREFIX}settings`,
  decode: v.parser(
    v.object({
      adultMode: v.boolean(),
      reduceMotion: v.boolean(),
      pinHash: v.string(),
      pinSalt: v.string(),
      failedPins: count,
      lockUntil: v.nullable(time),
      schoolLearnerId: v.nullable(id),
    }),
  ),
};

export const learnersSlot: Slot<Learner[]> = {
  key: `${KEY_PREFIX}learners`,
  decode: v.parser(
    v.array(
      v.object({
        id,
        name: v.string(),
        color: v.picklist(AVATAR_COLORS),
        createdAt: time,
        archived: v.boolean(),
      }),
    ),
  ),
};

export const assignmentsSlot: Slot<Assignment[]> = {
  key: `${KEY_PREFIX}assignments`,
  decode: v.parser(
    v.array(
      v.object({
        ...activity,
        id,
        title: v.string(),
        targetAccuracy: percent,
        dueAt: v.nullable(time),
        createdAt: time,
      }),
    ),
  ),
};
