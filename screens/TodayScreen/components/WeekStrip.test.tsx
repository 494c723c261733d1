import { MINUTE_MS } from '../../../constants/time';
import { renderApp } from '../../../tests/helpers/renderApp';
import * as weekStripModule from './WeekStrip';

const renderSpy = jest.spyOn(weekStripModule, 'WeekStrip');

async function countRendersAfter(durationMs: number): Promise<number> {
  const app = await renderApp({ scenario: 'hormone' });
  renderSpy.mockClear();
  await app.advanceTime(durationMs);
  return renderSpy.mock.calls.length;
}

test('a minute tick does not render the week strip', async () => {
  expect(await countRendersAfter(MINUTE_MS)).toBe(0);
});

test('the tick at which a slot becomes overdue renders the week strip once', async () => {
  expect(await countRendersAfter(40 * MINUTE_MS)).toBe(1);
});
