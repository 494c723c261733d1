import { parseArgs } from 'node:util';

jest.mock('node:child_process', () => ({
  spawn: jest.fn(() => new (require('node:events').EventEmitter)()),
}));

/** Returns the environment that the script gives the Expo CLI. */
function startDevServer(args) {
  jest.resetModules();
  jest.doMock('node:util', () => ({ parseArgs: (config) => parseArgs({ ...config, args }) }));
  jest.spyOn(console, 'log').mockImplementation(() => {});
  jest.spyOn(process, 'once').mockImplementation(() => process);
  require('../scripts/startDevServer');
  return require('node:child_process').spawn.mock.lastCall[2].env;
}

afterEach(() => jest.restoreAllMocks());

test('the dev server needs no internet by default', () => {
  expect(startDevServer([]).EXPO_OFFLINE).toBe('1');
});

test('--online lets the Expo CLI load the account that Expo Go on an iPhone requires', () => {
  expect(startDevServer(['--online']).EXPO_OFFLINE).toBe('0');
});
