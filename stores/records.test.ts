import { createHash } from 'node:crypto';
import { openCount } from '@/rules/assignments';
import { checkName, checkTitle } from '@/rules/forms';
import { missedPlan, wholePlan } from '@/rules/plans';
import { assignmentsSlot, learnersSlot } from '@/services/deviceSlots';
import { seal } from '@/services/envelope';
import { classroomStorage } from '@/testing/classroom';
import { fakeDisk, launchOn, RIVERS } from '@/testing/device';

const MINUTE = 60_000;

async function withSam() {
  const disk = fakeDisk();
  const app = await launchOn(disk);
  const sam = app.addLearner('Sam');
  await app.chooseLearner(sam);
  const restart = async () => {
    await app.settle();
    const again = await launchOn(disk);
    await again.chooseLearner(sam);
    return again;
  };
  return { disk, app, sam, restart };
}

const passTime = (ms) => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);

afterEach(() => jest.restoreAllMocks());

describe('assignments', () => {
  test('go from open to in progress to done, and stay done', async () => {
    const { app, sam } = await withSam();
    const id = app.assign([sam]);
    const target = () => app.progressOf(sam).targets[id];
    expect(target().status).toBe('open');
    app.play({ count: 0 });
    expect(target()).toMatchObject({ status: 'inProgress', bestAccuracy: null });
    app.play({ wrong: 5 });
    expect(target()).toMatchObject({ status: 'inProgress', bestAccuracy: 75 });
    const { endedAt } = app.play({ wrong: 4 });
    app.play({ wrong: 20 });
    app.assign([sam], { targetAccuracy: 100 }, id);
    expect(target()).toEqual({ status: 'done', bestAccuracy: 80, completedAt: endedAt });
    expect(openCount(app.progressOf(sam).targets, app.roster().assignments)).toBe(0);
  });

  test('are not served by part of the scope, another region or Guest', async () => {
    const { app, sam } = await withSam();
    const plan = missedPlan(app.play({ wrong: 10 }));
    const id = app.assign([sam]);
    app.play({ plan });
    app.play({ plan: { ...plan, coverage: 'quick' } });
    app.play({ plan: wholePlan({ ...RIVERS, region: 'west' }), count: 2 });
    await app.chooseLearner(null);
    app.play();
    expect(app.progressOf(sam).targets[id].status).toBe('open');
    expect(app.progressOf(sam).topics).toEqual({ rivers: { correct: 10, total: 20 } });
  });

  test('keep their activity once attempted, and are done when the target drops to the best', async () => {
    const { app, sam } = await withSam();
    const id = app.assign([sam]);
    app.play({ wrong: 5 });
    app.assign([sam], { topic: 'lakes', targetAccuracy: 75 }, id);
    expect(app.roster().assignments).toMatchObject([{ topic: 'rivers', targetAccuracy: 75 }]);
    expect(app.progressOf(sam).targets[id].status).toBe('done');
  });

  test('when deleted, lose their targets and leave their attempts', async () => {
    const { app, sam, restart } = await withSam();
    const assignmentId = app.assign([sam]);
    app.play({ plan: wholePlan(RIVERS, { assignmentId }) });
    expect(await app.historyOf(sam)).toMatchObject([{ assignmentId }]);
    app.deleteAssignment(assignmentId);
    const again = await restart();
    expect(again.progressOf(sam).targets).toEqual({});
    expect(await again.historyOf(sam)).toMatchObject([{ assignmentId: null }]);
  });
});

describe('attempts', () => {
  test('of Guest are remembered for Quick 10 and never stored', async () => {
    const disk = fakeDisk();
    const app = await launchOn(disk);
    app.play({ wrong: 3 });
    await app.settle();
    expect([...(await app.loadLastSeen(RIVERS)).values()].filter((it) => it.missed)).toHaveLength(
      3,
    );
    expect(disk.values.size).toBe(0);
  });

  test('resume within 30 minutes of a restart, and are abandoned once after that', async () => {
    const { app, sam, restart } = await withSam();
    passTime(0);
    const round = app.play({ count: 3, wrong: 1 });
    passTime(30 * MINUTE);
    expect((await restart()).useUnfinishedRounds.getState()[sam]).toEqual(round);
    passTime(1);
    await restart();
    const again = await restart();
    expect(again.useUnfinishedRounds.getState()[sam]).toBeUndefined();
    expect(await again.historyOf(sam)).toMatchObject([
      { state: 'abandoned', endedAt: round.lastActiveAt },
    ]);
  });

  test('are filed once however often they are saved, and a new one abandons the old', async () => {
    const { app, sam, restart } = await withSam();
    app.play({ count: 3 });
    const again = await restart();
    again.saveAttempt(again.play());
    expect(await again.historyOf(sam)).toMatchObject([
      { state: 'finished' },
      { state: 'abandoned' },
    ]);
    expect(again.progressOf(sam).topics.rivers.total).toBe(20);
  });

  test('tell Quick 10 the latest result of each answered item, by activity', async () => {
    const { app, restart } = await withSam();
    app.play({ wrong: 20 });
    const { items } = app.play({ count: 2 });
    const again = await restart();
    const known = [...(await again.loadLastSeen(RIVERS))].filter(([, { missed }]) => !missed);
    expect(known.map(([id]) => id)).toEqual([items[0].featureId, items[1].featureId]);
    expect((await again.loadLastSeen({ ...RIVERS, activityType: 'spell' })).size).toBe(0);
  });

  test('cost one write an answer, and leave progress alone', async () => {
    const { app, disk, sam } = await withSam();
    app.play({ count: 1 });
    await app.settle();
    const progress = app.progressOf(sam);
    disk.onWrite = jest.fn();
    app.sendToRound({ type: 'answer', right: true });
    await app.settle();
    expect(disk.onWrite.mock.calls.map(([key]) => key)).toEqual([`usgeo:learner:${sam}:round`]);
    expect(app.progressOf(sam)).toBe(progress);
  });
});

describe('storage', () => {
  const CLASSROOM = classroomStorage(2, 5);

  test('Quick 10 reads history only until every feature has turned up', async () => {
    const disk = fakeDisk(classroomStorage(1, 350));
    const app = await launchOn(disk);
    await app.chooseLearner(app.roster().learners[0].id);
    const pagesRead = async (activity) => {
      disk.reads.length = 0;
      return [(await app.loadLastSeen(activity)).size, disk.reads.length];
    };
    expect(await pagesRead(RIVERS)).toEqual([20, 1]);
    expect(await pagesRead({ ...RIVERS, topic: 'lakes' })).toEqual([0, 4]);
  });

  test('launch reads three values, and the dashboard no history', async () => {
    const disk = fakeDisk(CLASSROOM);
    const app = await launchOn(disk);
    expect(disk.reads).toEqual(['usgeo:settings', 'usgeo:learners', 'usgeo:assignments']);
    await app.openEveryProgress();
    expect(disk.reads.filter((key) => key.includes('history'))).toEqual([]);
  });

  const KEYS = [...CLASSROOM.slice(0, 5).map(([key]) => key), 'usgeo:learner:l0000000000001:round'];
  const BAD_VALUES = [
    ['{"version":1,"da', 'damaged'],
    ['null', 'damaged'],
    ['{"version":1,"data":7}', 'damaged'],
    ['{"version":2,"data":[]}', 'newer'],
  ];
  test.each(KEYS)('an unreadable %s is reported and never overwritten', async (key) => {
    for (const [text, problem] of BAD_VALUES) {
      const disk = fakeDisk([...CLASSROOM, [key, text]]);
      const app = await launchOn(disk);
      await app.openEveryProgress();
      const id = app.roster().learners[0]?.id ?? app.addLearner('Sam');
      app.changeSettings({ reduceMotion: true });
      app.assign([id]);
      await app.chooseLearner(id);
      const round = app.play();
      await app.settle();
      expect((await app.historyOf(id))[0].id).toBe(round.id);
      expect(disk.values.get(key)).toBe(text);
      expect(app.useStorageStatus.getState()).toEqual({
        stopped: null,
        unreadable: { [key]: problem },
      });
    }
  });

  test('a read that fails protects its value too', async () => {
    const disk = fakeDisk(CLASSROOM);
    jest.spyOn(disk, 'getItem').mockRejectedValueOnce(new Error('Row too big.'));
    const app = await launchOn(disk);
    app.changeSettings({ reduceMotion: true });
    await app.settle();
    expect([...disk.values]).toEqual(CLASSROOM);
    expect(app.useSettingsStore.getState().adultMode).toBe(true);
  });

  test('a stale tab does not overwrite newer records', async () => {
    const disk = fakeDisk(CLASSROOM);
    const stale = await launchOn(disk);
    const fresh = await launchOn(disk);
    fresh.addLearner('José');
    await fresh.settle();
    const stored = [...disk.values];
    stale.deleteLearner(stale.roster().learners[0].id);
    await stale.settle();
    expect([...disk.values]).toEqual(stored);
    expect(stale.useStorageStatus.getState().stopped).toBe('stale');
  });

  test('on a full disk, deleting a learner makes room for what waits', async () => {
    const disk = fakeDisk(classroomStorage(2, 50));
    const size = (values) => [...values.values()].join('').length;
    const room = size(disk.values);
    disk.onWrite = (key, text) => {
      if (text && size(new Map([...disk.values, [key, text]])) > room) throw new Error('Full.');
    };
    const app = await launchOn(disk);
    const [first, second] = app.roster().learners;
    await app.chooseLearner(first.id);
    app.play();
    await app.settle();
    expect(app.useStorageStatus.getState().stopped).toBe('failed');
    app.deleteLearner(second.id);
    await app.settle();
    expect(await (await launchOn(disk)).historyOf(first.id)).toHaveLength(51);
  });

  test('Reset removes every key of the app, unreadable ones too, and no other', async () => {
    const disk = fakeDisk([...CLASSROOM, ['usgeo:assignments', '?'], ['other', 'kept']]);
    const app = await launchOn(disk);
    await app.chooseLearner(app.roster().learners[0].id);
    app.play({ count: 2 });
    app.resetAllData();
    app.sendToRound({ type: 'quit' });
    await app.settle();
    expect([...disk.values]).toEqual([['other', 'kept']]);
    app.assign([app.addLearner('Sam')]);
    await app.settle();
    expect((await launchOn(disk)).roster()).toMatchObject({
      learners: [{ name: 'Sam' }],
      assignments: [{ title: 'Rivers' }],
    });
  });

  test('at the limits, more is refused and no value reaches 1 MB', async () => {
    const name = checkName(`李${'\u20D0'.repeat(499)}`).value;
    const title = checkTitle(`李${'\u20D0'.repeat(89)}`).value;
    const id = (index) => String(index).padStart(14, '0');
    const createdAt = Date.now();
    const learners = Array.from({ length: 200 }, (_, index) => ({
      id: id(index),
      name,
      color: 'purple',
      createdAt,
      archived: false,
    }));
    const longest = {
      activityType: 'spell',
      topic: 'peaks',
      region: 'great-lakes',
      peakSet: 'high-points',
    };
    const assignments = Array.from({ length: 2000 }, (_, index) => ({
      id: id(index),
      ...longest,
      title,
      targetAccuracy: 100,
      dueAt: createdAt,
      createdAt,
    }));
    const values = [seal(learnersSlot, learners), seal(assignmentsSlot, assignments)];
    for (const { text } of values) expect(Buffer.byteLength(text)).toBeLessThan(1_000_000);
    const app = await launchOn(fakeDisk(values.map(({ key, text }) => [key, text])));
    expect(app.whyNoNewLearner()).toMatch('up to 200 learners');
    expect(app.whyNoNewAssignment()).toMatch('up to 2,000 assignments');
  });

  test('30 learners of 500 attempts fit a browser’s 5 MB', () => {
    expect(classroomStorage(30, 500).flat().join('').length).toBeLessThan(4_500_000);
  });
});

describe('the PIN', () => {
  test('is stored as a salted hash', async () => {
    const { app, disk } = await withSam();
    await app.setPin('0482');
    const { pinHash, pinSalt } = app.useSettingsStore.getState();
    expect(pinHash).toBe(createHash('sha256').update(`${pinSalt}0482`).digest('hex'));
    await app.setPin('0482');
    await app.settle();
    expect(app.useSettingsStore.getState().pinHash).not.toBe(pinHash);
    expect(disk.values.get('usgeo:settings')).not.toMatch('"0482"');
  });

  test('locks for 30 s after five wrong entries, across restarts', async () => {
    const { app, restart } = await withSam();
    passTime(0);
    await app.setPin('1234');
    for (let entry = 0; entry < 4; entry++) await app.tryPin('0000');
    expect(await (await restart()).tryPin('0000')).toBe('wrong');
    passTime(29_999);
    const again = await restart();
    expect(await again.tryPin('1234')).toBe('locked');
    passTime(1);
    expect(await again.tryPin('0000')).toBe('wrong');
    expect(await again.tryPin('1234')).toBe('right');
    expect(again.useSettingsStore.getState()).toMatchObject({ failedPins: 0, lockUntil: null });
  });
});
