import { spawnSync } from 'node:child_process';

const CALLS = [
  `import { fetch as get } from 'expo/fetch';`,
  `void fetch('/');`,
  `void globalThis.fetch('/');`,
  `void new XMLHttpRequest();`,
  `void new WebSocket('/');`,
  `navigator.sendBeacon('/');`,
];

test.each(['services/storage.ts', 'app/MyAssignmentsScreen.tsx'])(
  'lint rejects a network call in %s',
  (file) => {
    const args = ['--stdin', '--stdin-filename', file, '--format', 'json'];
    const { stdout, status } = spawnSync('node_modules/.bin/eslint', args, {
      input: CALLS.join('\n'),
    });
    const refusals = JSON.parse(stdout)[0].messages.filter(({ message }) =>
      message.includes('no network calls'),
    );
    expect(refusals.map(({ line }) => CALLS[line - 1])).toEqual(CALLS);
    expect(status).toBe(1);
  },
);
