import * as v from 'valibot';
import type { PastAttempt } from '@/types/records';
import { attempt, endedState, id, time } from './fields';

/** A page takes no more attempts once it holds this many. */
export const PAGE_SIZE = 100;

const RESULTS = { c: 'correct', w: 'wrong', h: 'hinted', u: null } as const;
const ITEM = /^(\d+)([cwhu])(\d*)$/;

const parsePage = v.parser(
  v.object({
    featureIds: v.array(id),
    attempts: v.array(
      v.strictTuple([
        id,
        attempt.assignmentId,
        attempt.activityType,
        attempt.topic,
        attempt.region,
        attempt.peakSet,
        attempt.coverage,
        attempt.level,
        endedState,
        time,
        time,
        time,
        v.string(),
      ]),
    ),
  }),
);

/** An item is its feature's place in `featureIds`, its result's letter, and its tries unless 1. */
export function packPage(attempts: readonly PastAttempt[]): ReturnType<typeof parsePage> {
  const places = new Map<string, number>();
  const packItem = ({ featureId, result, tries }: PastAttempt['items'][number]) => {
    if (!places.has(featureId)) places.set(featureId, places.size);
    return `${places.get(featureId)}${result?.[0] ?? 'u'}${tries === 1 ? '' : tries}`;
  };
  return {
    // prettier-ignore
    attempts: attempts.map((it) => [
      it.id, it.assignmentId, it.activityType, it.topic, it.region, it.peakSet, it.coverage,
      it.level, it.state, it.startedAt, it.endedAt, it.activeMs, it.items.map(packItem).join(' '),
    ]),
    featureIds: [...places.keys()],
  };
}

export function unpackPage(data: unknown): PastAttempt[] {
  const { featureIds, attempts } = parsePage(data);
  // The same few items fill a page, so each is parsed once.
  const known = new Map<string, PastAttempt['items'][number]>();
  const unpackItem = (code: string) => {
    const [, place, letter, tries] = ITEM.exec(code) ?? [];
    const featureId = featureIds[Number(place)];
    if (featureId === undefined) throw new Error(`"${code}" is not an item of this page.`);
    const item = {
      featureId,
      result: RESULTS[letter as keyof typeof RESULTS],
      tries: Number(tries || 1),
    };
    known.set(code, item);
    return item;
  };
  // prettier-ignore
  return attempts.map(([
    id, assignmentId, activityType, topic, region, peakSet, coverage,
    level, state, startedAt, endedAt, activeMs, codes,
  ]) => ({
    id, assignmentId, activityType, topic, region, peakSet, coverage,
    level, state, startedAt, endedAt, activeMs,
    items: codes.split(' ').map((code) => known.get(code) ?? unpackItem(code)),
  }));
}
