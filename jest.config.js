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

const createTestPatterns = (directories) =>
  directories.map((directory) => `<rootDir>/${directory}/${TEST_FILE}`);

const createTransform = (caller) => ({
  '\\.[jt]sx?$': [
    'babel-jest',
    {
      presets: ['expo/internal/babel-preset'],
      caller: { name: 'metro', bundler: 'metro', ...caller },
    },
  ],
});

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: createTestPatterns(PHONE_DIRECTORIES),
  transform: createTransform({ platform }),
  // The package points the `react-native` export condition at files that Jest cannot load.
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/helpers/setup/mockLibraries.js'],
});

module.exports = {
  // With an empty cache, the first render in a run includes transforming React Native.
  testTimeout: 180_000,
  // Each file that renders the app leaves memory behind, so a worker is restarted before it runs out.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: [...createTestPatterns(UNIT_DIRECTORIES), '<rootDir>/tests/*.test.ts'],
      transform: createTransform({ platform: 'ios', isServer: true }),
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
