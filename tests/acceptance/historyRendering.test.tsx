import { EntryRow } from '../../components/timeline/EntryRow';
import { MINUTE_MS } from '../../constants/time';
import { renderApp } from '../helpers/renderApp';
import { listEntryNames, openHistory } from '../helpers/userSteps/history';

jest.mock('../../components/timeline/EntryRow', () => ({
  ...jest.requireActual('../../components/timeline/EntryRow'),
  EntryRow: jest.fn(jest.requireActual('../../components/timeline/EntryRow').EntryRow),
}));

test('History mounts about one screen of rows at 20,000 logs', async () => {
  await renderApp({ scenario: 'large' });

  await openHistory();

  expect(listEntryNames().length).toBeGreaterThan(5);
  expect(listEntryNames().length).toBeLessThan(25);
});

test('a minute tick renders no row of History', async () => {
  const app = await renderApp({ scenario: 'mixed' });
  await openHistory();
  await app.runTimers(1000);
  jest.mocked(EntryRow).mockClear();

  await app.advanceTime(MINUTE_MS);

  expect(EntryRow).not.toHaveBeenCalled();
});
