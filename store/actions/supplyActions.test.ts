import { HOUR_MS } from '../../constants/time';
import {
  buildLog,
  buildReading,
  buildSupply,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { findFireTime, startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';
import { selectSupplyStatuses } from '../stockSelectors';

const LATER_LOG = buildLog({ id: 'later', takenAt: '2027-01-14T07:00:00.000Z' });

const getRemainingCount = ({ getState }) => selectSupplyStatuses(getState())[0].remainingCount;

const findRequest = ({ services }, requestId) =>
  services.notifications.getPendingRequests().find(({ id }) => id === requestId);

test('a new supply is counted down by later logs only', async () => {
  const store = await startStoreWithRecords({ logs: [buildLog()] });
  await store.actions.saveSupply({ ...buildSupply(), remainingCount: 20 });

  await store.advanceTime(HOUR_MS);
  await store.actions.saveLogs([{ input: LATER_LOG }]);

  expect(getRemainingCount(store)).toBe(19);
});

test('a changed count per injection applies to later logs only', async () => {
  const store = await startStoreWithRecords({ supplies: [buildSupply()], logs: [buildLog()] });
  const uses = [{ compoundId: 'compound-1', countPerInjection: 3 }];
  await store.actions.saveSupply({ id: 'supply-1', name: 'Wipes', uses, remainingCount: null });

  await store.advanceTime(HOUR_MS);
  await store.actions.saveLogs([{ input: LATER_LOG }]);

  expect(getRemainingCount(store)).toBe(26);
});

test('a correction stays after an earlier log is deleted', async () => {
  const store = await startStoreWithRecords({ supplies: [buildSupply()], logs: [buildLog()] });
  await store.actions.correctSupply('supply-1', 12);

  await store.actions.deleteLog('log-1');

  expect(getRemainingCount(store)).toBe(12);
});

test('a count from a clock that was a year ahead is counted down', async () => {
  const supplies = [buildSupply({ stockReading: buildReading(30, '2028-01-14T06:00:00.000Z') })];
  const store = await startStoreWithRecords({ supplies });

  await store.advanceTime(HOUR_MS);
  await store.actions.saveLogs([{ input: LATER_LOG }]);

  expect(getRemainingCount(store)).toBe(29);
});

// Thirty daily injections from 14 January last through 12 February.
describe.each([
  ['a supply', { supplies: [buildSupply()] }, 'reorder/supply-1'],
  [
    "a routine's vials",
    { vials: [buildVial(), buildVial({ id: 'sealed', totalDoses: 20, openedAt: null })] },
    'reorder/compound-1',
  ],
])('the reorder warning for %s', (_name, records, requestId) => {
  test.each([
    [7, '2027-02-05T08:00:00.000Z'],
    [0, null],
  ])('with a lead of %i days fires at %s', async (reorderLeadDayCount, expected) => {
    const store = await startStoreWithRecords(records);

    await store.actions.updateSettings({ reorderLeadDayCount });
    await store.waitUntilIdle();

    expect(findFireTime(store, requestId)).toBe(expected);
  });

  test('is neutral', async () => {
    const store = await startStoreWithRecords(records);

    expect(findRequest(store, requestId)).toMatchObject({
      title: 'Notice',
      body: 'Open Pinwheel to see what needs your attention.',
    });
  });
});

test('a low warning that may name the compound mentions the sealed vials', async () => {
  const store = await startStoreWithRecords({
    vials: [buildVial({ totalDoses: 2 }), buildVial({ id: 'sealed', openedAt: null })],
    settings: { showNamesInNotifications: true },
  });

  expect(findRequest(store, 'vialLow/vial-1').body).toBe(
    'This vial is running low. You have 1 sealed.',
  );
});
