const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'gifted-charts-core',
  'color',
];

const TIMER_APIS = [
  'Date',
  'hrtime',
  'performance',
  'nextTick',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  ...['Immediate', 'Interval', 'Timeout'].flatMap((name) => [`set${name}`, `clear${name}`]),
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    // expo-router's renderRouter installs fake timers, under which no request would complete.
    fakeTimers: { doNotFake: TIMER_APIS },
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    // Jest has no XMLHttpRequest, so axios's Node build makes the requests.
    moduleNameMapper: { '^axios$': 'axios/dist/node/axios.cjs', '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

export default {
  globalSetup: '<rootDir>/__tests__/support/startStandInServer.mjs',
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    createProject('android', ['**/*.test.tsx']),
  ],
};
