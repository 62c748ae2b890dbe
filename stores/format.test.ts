import { scoreOf } from '@/rules/score';
import { fakeDisk, launchOn } from '@/testing/device';
import sample from '@/testing/stored-v1.json';

// Devices hold values like these. When the format changes, add a sample and leave this one alone.
test('records stored in version 1 open whole', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 4, 15, 10));
  const entries = Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]);
  const app = await launchOn(fakeDisk(entries));
  await app.openEveryProgress();

  expect(app.useSettingsStore.getState()).toEqual(sample['usgeo:settings'].data);
  expect(await app.tryPin('1234')).toBe('right');
  expect(app.roster()).toEqual({
    learners: sample['usgeo:learners'].data,
    assignments: sample['usgeo:assignments'].data,
  });
  const [first, second] = app.roster().learners.map(({ id }) => id);
  for (const id of [first, second])
    expect(app.progressOf(id)).toEqual(sample[`usgeo:learner:${id}:progress`].data);
  expect(app.useUnfinishedRounds.getState()).toEqual({
    [second]: sample[`usgeo:learner:${second}:round`].data,
  });
  expect(await app.historyOf(second)).toMatchObject([{ state: 'finished' }]);

  const [abandoned, finished] = await app.historyOf(first);
  expect(abandoned.state).toBe('abandoned');
  expect(abandoned.items.slice(0, 3)).toEqual([
    { featureId: 'island-niihau', result: 'correct', tries: 1 },
    { featureId: 'island-kahoolawe', result: 'hinted', tries: 0 },
    { featureId: 'island-maui', result: null, tries: 0 },
  ]);
  expect({ ...finished, items: scoreOf(finished.items) }).toEqual({
    id: 'myheovpso6h2k6',
    assignmentId: 'myheosmo39zoij',
    activityType: 'find',
    topic: 'islands',
    region: 'all',
    peakSet: null,
    coverage: 'whole',
    level: 'medium',
    state: 'finished',
    startedAt: 1799074811000,
    endedAt: 1799074821000,
    activeMs: 10000,
    items: { correct: 6, wrong: 2, hinted: 0, total: 8 },
  });
  expect(app.useStorageStatus.getState().unreadable).toEqual({});
});
