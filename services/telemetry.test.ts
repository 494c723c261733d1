import { Platform } from 'react-native';

import { createDeviceTelemetry } from './telemetry';

const TELEMETRY_URL = 'https://telemetry.test/events';

function createEnabledTelemetry(options = { url: TELEMETRY_URL }) {
  const telemetry = createDeviceTelemetry({ ...options, appVersion: '1.2.3' });
  telemetry.setEnabled(true);
  return telemetry;
}

const getLastRequest = () => fetch.mock.lastCall[1];

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => ({ ok: true }));
});

test('posts JSON to the address without cookies', () => {
  createEnabledTelemetry().track('app_opened', {});
  expect(fetch).toHaveBeenCalledWith(
    TELEMETRY_URL,
    expect.objectContaining({
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      credentials: 'omit',
    }),
  );
});

test('sends an event with only its properties, the version and the platform', () => {
  createEnabledTelemetry().track('log_saved', { isEdit: false });
  expect(JSON.parse(getLastRequest().body)).toEqual({
    type: 'event',
    event: 'log_saved',
    props: { isEdit: false },
    appVersion: '1.2.3',
    platform: Platform.OS,
  });
});

test('sends a crash without its message', () => {
  const error = new RangeError('Estradiol');
  error.stack = 'RangeError: Estradiol\n    at saveLog (address at index.android.bundle:1:64)';
  createEnabledTelemetry().captureError(error);
  expect(JSON.parse(getLastRequest().body)).toEqual({
    type: 'crash',
    errorType: 'RangeError',
    frames: [{ functionName: 'saveLog', line: 1, column: 64 }],
    appVersion: '1.2.3',
    platform: Platform.OS,
  });
});

test('sends nothing before it is enabled', () => {
  createDeviceTelemetry({ url: TELEMETRY_URL, appVersion: '1.2.3' }).track('app_opened', {});
  expect(fetch).not.toHaveBeenCalled();
});

test.each([undefined, '', 'http://telemetry.test/events'])('sends nothing to url %j', (url) => {
  createEnabledTelemetry({ url }).track('app_opened', {});
  expect(fetch).not.toHaveBeenCalled();
});

test('sends nothing after opting out', () => {
  const telemetry = createEnabledTelemetry();
  telemetry.setEnabled(false);
  telemetry.track('app_opened', {});
  telemetry.captureError(new Error('Failed'));
  expect(fetch).not.toHaveBeenCalled();
});

test('aborts a request in flight on opting out', () => {
  const telemetry = createEnabledTelemetry();
  telemetry.track('app_opened', {});
  telemetry.setEnabled(true);
  telemetry.setEnabled(false);
  expect(getLastRequest().signal.aborted).toBe(true);
});

test('sends again after opting back in', () => {
  const telemetry = createEnabledTelemetry();
  telemetry.setEnabled(false);
  telemetry.setEnabled(true);
  telemetry.track('app_opened', {});
  expect(getLastRequest().signal.aborted).toBe(false);
});

test('drops a failed request without retrying', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  createEnabledTelemetry().track('app_opened', {});
  await new Promise(setImmediate);
  expect(fetch).toHaveBeenCalledTimes(1);
});
