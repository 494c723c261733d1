import { createCrashReport } from './crashReport';

const BUNDLE_PATH = '/var/containers/Bundle/Application/0A1B2C3D/Pinwheel.app/main.jsbundle';
const FRAME_LINE = `    at saveLog (address at ${BUNDLE_PATH}:1:5120)`;
const FRAME = { functionName: 'saveLog', line: 1, column: 5120 };

function createError(message, frameLines = [FRAME_LINE]) {
  const error = new TypeError(message);
  error.stack = [String(error), ...frameLines].join('\n');
  return error;
}

test('reports the type and frames without the message or file path', () => {
  expect(createCrashReport(createError('Bad amount: 250 mcg'))).toEqual({
    errorType: 'TypeError',
    frames: [FRAME],
  });
});

test('omits lines of the message that look like frames', () => {
  const error = createError('Bad note:\n    at clinic (room:12:30)');
  expect(createCrashReport(error).frames).toEqual([FRAME]);
});

test('reports the frames of an error with an empty message', () => {
  expect(createCrashReport(createError('')).frames).toEqual([FRAME]);
});

test('reports the frames of an error that was renamed after its creation', () => {
  const error = Object.assign(createError('Failed'), { name: 'BillingError' });
  expect(createCrashReport(error)).toEqual({ errorType: 'BillingError', frames: [FRAME] });
});

test('reports no frames when the stack holds a different message', () => {
  const error = createError('Bad note:\n    at clinic (room:12:30)');
  error.message = 'Failed';
  expect(createCrashReport(error).frames).toEqual([]);
});

test('reports no frames for an error without a stack', () => {
  const error = Object.assign(new Error('Failed'), { stack: undefined });
  expect(createCrashReport(error).frames).toEqual([]);
});

test('omits native frames', () => {
  const error = createError('Failed', ['    at forEach (native)', FRAME_LINE]);
  expect(createCrashReport(error).frames).toEqual([FRAME]);
});

test('reports at most 50 frames', () => {
  const error = createError('Stack overflow', Array(80).fill(FRAME_LINE));
  expect(createCrashReport(error).frames).toHaveLength(50);
});

test('replaces a name that is not an identifier', () => {
  const error = Object.assign(createError('Failed'), { name: 'Estradiol 5 mg' });
  expect(createCrashReport(error).errorType).toBe('Error');
});

test.each([
  ['Estradiol', 'string'],
  [{ name: 'Estradiol', stack: FRAME_LINE }, 'object'],
])('reports only the type of the thrown value %j', (value, errorType) => {
  expect(createCrashReport(value)).toEqual({ errorType, frames: [] });
});
