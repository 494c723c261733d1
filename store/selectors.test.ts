import { MINUTE_MS } from '../constants/time';
import { startStore } from '../tests/helpers/startStore';
import { selectSlotContext } from './selectors';

test('a minute tick does not read the skips again', async () => {
  const state = (await startStore({ scenario: 'peptides' })).getState();
  const { skippedSlotIds } = selectSlotContext(state);

  const context = selectSlotContext({ ...state, nowMs: state.nowMs + MINUTE_MS });

  expect(context.skippedSlotIds).toBe(skippedSlotIds);
});
