const ignored = ['/node_modules/', '/.scratch/', '/e2e/'];
const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.scratch/', '<rootDir>/bench/baseline/'],
};
const pureLogic = '<rootDir>/(rules|geo|scripts|constants|plugins)/';

const phoneProject = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: [...ignored, pureLogic],
  setupFiles: ['<rootDir>/testing/setup.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    // Code without React is the same on every platform, so it runs once.
    {
      ...common,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [...ignored, `^(?!${pureLogic})`],
      transform: { '\\.[jt]sx?$': 'babel-jest' },
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
