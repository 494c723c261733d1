import { buildHormone, buildLog, buildPlannedAmount } from '../../dev/sampleData/recordBuilders';
import { buildContext, toBerlinTimestamp } from '../../tests/helpers/slotFixtures';
import { listHistoryDays } from './historyPages';

const COMPOUND = buildHormone({
  plannedAmounts: [
    buildPlannedAmount('2027-01-01', '50', { isInitial: true }),
    buildPlannedAmount('2027-01-11', '60'),
    buildPlannedAmount('2027-02-01', '70'),
  ],
});

function listEntries(query = {}) {
  const context = buildContext('01-14 07:20', {
    logs: [buildLog({ takenAt: toBerlinTimestamp('01-11 08:00') })],
  });
  const { days } = listHistoryDays(
    [],
    { selectedDate: null, entryCount: 30, compounds: [COMPOUND], ...query },
    context,
  );
  return days.flatMap(({ date, entries }) => entries.map(({ status }) => `${date} ${status}`));
}

test('History lists a change that has started, below the entries of its day', () => {
  expect(listEntries()).toEqual(['2027-01-11 logged', '2027-01-11 planChanged']);
});

test('a selected day lists its change once', () => {
  expect(listEntries({ selectedDate: '2027-01-11' })).toEqual([
    '2027-01-11 logged',
    '2027-01-11 planChanged',
  ]);
});

test('a selected future day lists its change', () => {
  expect(listEntries({ selectedDate: '2027-02-01' })[0]).toBe('2027-02-01 planChanged');
});

test('the filter of another routine leaves the changes out', () => {
  expect(listEntries({ compoundId: 'other' })).toEqual([]);
});
