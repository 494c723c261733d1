const path = require('node:path');
const { createTransformer } = require('babel-jest');

const PRESET = 'babel-preset-expo';
const TEST_CODE = [path.join(__dirname, '../..'), /\.test\.tsx?$/];

/**
 * Compiles as Metro does for a phone: for Hermes, and with each named import evaluated on its first
 * use, so that a test loads only the screens that it opens. It is a module because `lazyImports`
 * must be a function to include relative imports, and Jest passes its config to workers as JSON.
 */
exports.createTransformer = (caller) =>
  createTransformer({
    presets: [[PRESET, { lazyImports: () => true }]],
    // Test helpers register hooks such as `afterEach` on load, which must precede the first test.
    overrides: [{ test: TEST_CODE, presets: [PRESET] }],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', ...caller },
  });
