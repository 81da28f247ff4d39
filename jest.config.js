/** Packages that ship only ES modules, JSX or Flow, and so need Babel. */
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rn-primitives',
  '@shopify/flash-list',
  '@10play',
  '@reduxjs',
  'immer',
  'react-redux',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
  'marked',
  '@scure',
];

const commonOptions = {
  testEnvironment: '<rootDir>/test/setup/environment.js',
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Tests of code that imports React Native or an Expo module. */
const NATIVE_DIRECTORIES = ['src/services', 'src/widgets', 'test/acceptance', 'test/flows'];

function createPlatformProject(platform, testMatch) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    ...commonOptions,
    preset: `jest-expo/${platform}`,
    // JavaScript timers run only when a test advances them; the fake device has its own clock.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts', '<rootDir>/test/setup/native.ts'],
    testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
    testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.`],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts'],
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        ...NATIVE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
      ],
    },
    createPlatformProject('ios', [
      'src/**/*.test.tsx',
      ...NATIVE_DIRECTORIES.map((directory) => `${directory}/**/*.test.ts?(x)`),
    ]),
    createPlatformProject('android', ['test/acceptance/*.test.tsx', '**/*.android.test.ts?(x)']),
  ],
};
