import * as v from 'valibot';
import {
  ACTIVITY_TYPES,
  LEVELS,
  PEAK_SET_IDS,
  REGION_IDS,
  TOPIC_IDS,
} from '@/constants/activities';

// The parts that several stored values share.

const LATEST_DATE = 8.64e15;

export const id = v.string();
export const count = v.pipe(v.number(), v.integer(), v.minValue(0));
export const percent = v.pipe(count, v.maxValue(100));
export const time = v.pipe(v.number(), v.minValue(0), v.maxValue(LATEST_DATE));

export const activity = {
  activityType: v.picklist(ACTIVITY_TYPES),
  topic: v.picklist(TOPIC_IDS),
  region: v.picklist(REGION_IDS),
  peakSet: v.nullable(v.picklist(PEAK_SET_IDS)),
};

export const attempt = {
  ...activity,
  id,
  assignmentId: v.nullable(id),
  coverage: v.picklist(['whole', 'quick', 'missed']),
  level: v.picklist(LEVELS),
  startedAt: time,
  activeMs: time,
};

export const endedState = v.picklist(['finished', 'abandoned']);

export const item = {
  featureId: id,
  result: v.nullable(v.picklist(['correct', 'wrong', 'hinted'])),
  tries: count,
};
