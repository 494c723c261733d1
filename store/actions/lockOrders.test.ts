import { createStore } from 'zustand/vanilla';

import { HOUR_MS } from '../../constants/time';
import { createLockActions } from './lockActions';

const DURATIONS_MS = { wait40Seconds: 40_000, wait8Hours: 8 * HOUR_MS };
const EVENTS = [
  'background',
  'active',
  'openSheet',
  'promptUnlock',
  'resolveCall',
  'rejectCall',
  ...Object.keys(DURATIONS_MS),
];
const SEQUENCE_LENGTH = 6;

/** The state that the requirement is written in. `calls` are the pending ones, oldest first. */
const INITIAL_MODEL = { nowMs: 0, calls: [], background: null, isLocked: false };

const isPastGrace = ({ background, nowMs }) => background !== null && nowMs > background.graceEndMs;

function isPossible(event, { background, calls, isLocked }) {
  if (event === 'active') return background !== null;
  if (event === 'background') return background === null;
  if (event === 'promptUnlock') return isLocked && background === null;
  if (event === 'resolveCall' || event === 'rejectCall') return calls.length > 0;
  return true;
}

function applyToModel(model, event) {
  const { nowMs, calls } = model;
  const newestCall = calls.find(({ isNewest }) => isNewest);
  switch (event) {
    case 'background':
      return { ...model, background: { graceEndMs: newestCall ? newestCall.atMs + 60_000 : -1 } };
    case 'active':
      return { ...model, background: null };
    case 'openSheet':
    case 'promptUnlock': {
      const olderCalls = calls.map((call) => ({ ...call, isNewest: false }));
      const call = { atMs: nowMs, isNewest: true, canUnlock: event === 'promptUnlock' };
      return { ...model, calls: [...olderCalls, call] };
    }
    case 'resolveCall':
      return { ...model, calls: calls.slice(1), isLocked: model.isLocked && !calls[0].canUnlock };
    case 'rejectCall':
      return { ...model, calls: calls.slice(1) };
    default:
      return { ...model, nowMs: nowMs + DURATIONS_MS[event] };
  }
}

/** Any moment in the background outside the grace period locks, and voids every pending prompt. */
function advanceModel(previous, event) {
  const model = applyToModel(previous, event);
  if (!isPastGrace(model)) return model;
  const calls = model.calls.map((call) => ({ ...call, canUnlock: false }));
  return { ...model, calls, isLocked: true };
}

function* generateSequences(events = [], model = INITIAL_MODEL) {
  if (events.length === SEQUENCE_LENGTH) {
    yield { events, expectedIsLocked: model.isLocked };
    return;
  }
  for (const event of EVENTS.filter((candidate) => isPossible(candidate, model))) {
    yield* generateSequences([...events, event], advanceModel(model, event));
  }
}

/** No timer runs between the events, as on a phone that has suspended the app. */
async function getIsLockedAfter(events) {
  let nowMs = 0;
  const calls = [];
  const startCall = () => new Promise((resolve, reject) => calls.push({ resolve, reject }));
  const store = createStore(() => ({ settings: { appLockEnabled: true }, isLocked: false }));
  const actions = createLockActions({
    store,
    services: { clock: { getNowMs: () => nowMs }, authentication: { authenticate: startCall } },
    getFormatter: () => ({ t: String }),
  });
  const results = [];
  const addResult = (promise) => void results.push(promise.catch(() => {}));
  const handlers = {
    background: actions.handleBackgroundEntry,
    active: actions.handleBackgroundExit,
    openSheet: () => addResult(actions.runWithSystemUi(startCall)),
    promptUnlock: () => addResult(actions.unlockApp('Unlock')),
    resolveCall: () => (calls.shift().resolve('success'), results.shift()),
    rejectCall: () => (calls.shift().reject('failed'), results.shift()),
  };
  for (const event of [...events, 'active']) {
    if (event in DURATIONS_MS) nowMs += DURATIONS_MS[event];
    else await handlers[event]();
  }
  return store.getState().isLocked;
}

test('every order of lifecycle events and call endings locks as the rule says', async () => {
  const sequences = [...generateSequences()];
  const failingSequences = [];

  for (const { events, expectedIsLocked } of sequences) {
    if ((await getIsLockedAfter(events)) !== expectedIsLocked) failingSequences.push(events);
  }

  expect(sequences.length).toBeGreaterThan(10_000);
  expect(failingSequences.slice(0, 5)).toEqual([]);
});
