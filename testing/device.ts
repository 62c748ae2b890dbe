import { wholePlan } from '@/rules/plans';

export const RIVERS = { activityType: 'find', topic: 'rivers', region: 'all', peakSet: null };

/** Stands in for AsyncStorage. `onWrite` runs before each change, and may throw to refuse it. */
export function fakeDisk(entries = []) {
  const values = new Map(entries);
  const disk = {
    values,
    reads: [],
    onWrite: () => {},
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => {
      disk.reads.push(key);
      return values.get(key) ?? null;
    },
    setItem: async (key, text) => {
      disk.onWrite(key, text);
      values.set(key, text);
    },
    // One key at a time, as it is on iOS and the web.
    multiRemove: async (keys) => {
      for (const key of keys) {
        disk.onWrite(key);
        values.delete(key);
      }
    },
  };
  return disk;
}

const MODULES = [
  'launch',
  'settingsStore',
  'sessionStore',
  'rosterStore',
  'progressStore',
  'history',
  'attemptStore',
  'roundStore',
  'learnerActions',
  'assignmentActions',
  'pinActions',
  'schoolStore',
  'schoolLinks',
  'reset',
];

/** Starts the app's stores afresh on a disk. Gives all their exports, and some shorthand. */
export async function launchOn(disk) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => disk);
  jest.doMock('@react-navigation/native', () => ({}));
  jest.doMock('@/modules/schoolwork', () => ({ schoolwork: null }));
  const app = { ...jest.requireActual('@/services/storage') };
  for (const name of MODULES) Object.assign(app, jest.requireActual(`../stores/${name}`));

  /** Waits for all that storage has to do. */
  app.settle = () => new Promise((resolve) => setImmediate(resolve));
  app.roster = () => app.useRosterStore.getState();
  app.progressOf = (id) => app.useProgressStore.getState()[id];
  app.historyOf = async (id) => {
    await app.openProgress(id);
    return app.loadHistory(id, app.progressOf(id));
  };
  app.addLearner = (name) => {
    app.saveLearner({ name, color: 'teal' });
    return app.roster().learners.at(-1).id;
  };
  app.assign = (learnerIds, fields = {}, id) =>
    app.saveAssignment(
      { ...RIVERS, title: 'Rivers', targetAccuracy: 80, dueAt: null, ...fields },
      learnerIds,
      id,
    );
  /** Answers `count` items of a Find round, the first `wrong` of them wrongly at first. */
  app.play = ({ plan = wholePlan(RIVERS), count = plan.featureIds.length, wrong = 0 } = {}) => {
    app.startRound(plan);
    for (let index = 0; index < count; index++) {
      if (index < wrong) app.sendToRound({ type: 'answer', right: false });
      app.sendToRound({ type: 'answer', right: true });
    }
    return app.useRoundStore.getState().round;
  };

  await app.openRecords();
  await app.settle();
  return app;
}
