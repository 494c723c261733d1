const { readdirSync, readFileSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const path = require('node:path');
const expoPreset = require('jest-expo/jest-preset');

const TEST_FILE = '**/*.test.{ts,tsx}';
const UNIT_DIRECTORIES = ['domain', 'store', 'utils', 'dev', 'tests/faults', 'tests/simulation'];
const PHONE_DIRECTORIES = [
  'tests/acceptance',
  'services',
  'components',
  'hooks',
  'screens',
  'navigation',
];
/** These run under both phone presets, as does any other phone test that reads `Platform`. */
const BOTH_PLATFORM_DIRECTORIES = ['tests/acceptance/checks', 'services', 'components/fields'];
/** Each worker holds up to `workerIdleMemoryLimit`. */
const MAX_WORKER_COUNT = 4;

/** d3 and its dependency `internmap` are published only as ES modules. */
const D3_PACKAGES = 'd3-|internmap';

/**
 * Reading a global in Jest's sandbox is slow, so these are passed to each module as parameters.
 * Fake timers replace `Date`, and some libraries declare their own `Map` or `Symbol`.
 */
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'RegExp',
  'String',
];

const createTestPatterns = (directories) =>
  directories.map((directory) => `<rootDir>/${directory}/${TEST_FILE}`);

const listPlatformSpecificTests = () =>
  PHONE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(__dirname, directory), { recursive: true })
      .filter((file) => /\.test\.tsx?$/.test(file))
      .map((file) => path.join(__dirname, directory, file))
      .filter((file) => /\bPlatform\./.test(readFileSync(file, 'utf8'))),
  );

const createTransform = (caller) => ({
  '\\.m?[jt]sx?$': ['<rootDir>/tests/helpers/setup/babelTransformer.js', caller],
});

const createPhoneProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  transform: createTransform({ platform }),
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${D3_PACKAGES}|`),
  ),
  // The package points the `react-native` export condition at files that Jest cannot load.
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/tests/helpers/setup/mockLibraries.js',
    '<rootDir>/tests/helpers/setup/limitStackTraces.js',
  ],
});

module.exports = {
  // With an empty cache, the first render in a run includes transforming React Native.
  testTimeout: 180_000,
  // Jest's default leaves one core idle, which on two cores doubles the run.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // Each file that renders the app leaves memory behind, so a worker is restarted before it runs out.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: [...createTestPatterns(UNIT_DIRECTORIES), '<rootDir>/tests/*.test.ts'],
      sandboxInjectedGlobals: INJECTED_GLOBALS,
      transform: createTransform({ platform: 'ios', isServer: true }),
      transformIgnorePatterns: [`/node_modules/(?!${D3_PACKAGES})`],
    },
    createPhoneProject('ios', createTestPatterns(PHONE_DIRECTORIES)),
    createPhoneProject('android', [
      ...createTestPatterns(BOTH_PLATFORM_DIRECTORIES),
      ...listPlatformSpecificTests(),
    ]),
  ],
};
