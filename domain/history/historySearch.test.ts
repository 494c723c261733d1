import { HOUR_MS } from '../../constants/time';
import {
  buildHormone,
  buildLog,
  buildMeasurement,
  buildNote,
} from '../../dev/sampleData/recordBuilders';
import { buildFormatter } from '../../tests/helpers/buildFormatter';
import { describeSearchedRecord } from '../../utils/format/describeSearchedRecord';
import { addMissingBuiltInSites } from '../sites/siteCatalog';
import { toTimestamp } from '../time/localTime';
import { createSearchIndex, searchHistory } from './historySearch';

const formatter = buildFormatter();
const names = { compounds: [buildHormone()], sites: addMissingBuiltInSites([]) };
const describeRecord = (record) => describeSearchedRecord(record, names, formatter);

const LOGS = [
  buildLog({ id: 'thigh', siteId: 'thigh-L' }),
  buildLog({ id: 'hip', siteId: 'hip-L', note: 'Übelkeit', takenAt: '2027-01-08T07:00:00.000Z' }),
];
const OBSERVATIONS = [
  buildMeasurement({ id: 'weight', presetKey: 'weight', value: 82.4, unit: 'kg' }),
  buildNote({ id: 'note', text: 'Náusea', severity: 'mild', takenAt: '2027-01-09T07:00:00.000Z' }),
];

function search(index, text, query = {}) {
  const { days, hasOlderEntries } = searchHistory(index, { text, entryCount: 30, ...query }, 'UTC');
  return { ids: days.flatMap(({ entries }) => entries.map(({ id }) => id)), hasOlderEntries };
}

const buildManyLogs = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildLog({
      id: String(index),
      siteId: index % 2 ? 'thigh-L' : 'hip-L',
      takenAt: toTimestamp(index * HOUR_MS),
    }),
  );

test.each([
  ['UBELKEIT', ['hip']],
  ['nausea', ['note']],
  ['cypionate', ['hip', 'thigh']],
  ['100 mg', ['hip', 'thigh']],
  ['thigh left', ['thigh']],
  ['82,4', ['weight']],
  ['side effect', ['note']],
  ['.*', []],
])('finds "%s"', (text, expectedIds) => {
  const index = createSearchIndex([LOGS, OBSERVATIONS], describeRecord);
  expect(search(index, text).ids).toEqual(expectedIds);
});

test('the routine filter leaves out measurements and notes', () => {
  const index = createSearchIndex([LOGS, OBSERVATIONS], describeRecord);
  expect(search(index, 'e', { compoundId: 'compound-1' }).ids).toEqual(['hip', 'thigh']);
});

test('a page holds the latest matches', () => {
  const index = createSearchIndex([buildManyLogs(10)], describeRecord);
  expect(search(index, 'left', { entryCount: 3 })).toEqual({
    ids: ['9', '8', '7'],
    hasOlderEntries: true,
  });
});

test('reads each distinct text once, however many logs and searches there are', () => {
  const describeSpy = jest.fn(describeRecord);
  const index = createSearchIndex([buildManyLogs(20_000)], describeSpy);

  search(index, 'no such');
  search(index, 'no such text');

  expect(describeSpy).toHaveBeenCalledTimes(2);
});

test('a search that fills its page reads no older log', () => {
  const logs = buildManyLogs(1000).map((log) => ({ ...log, note: `Note ${log.id}` }));
  const describeSpy = jest.fn(describeRecord);

  search(createSearchIndex([logs], describeSpy), 'note', { entryCount: 30 });

  expect(describeSpy).toHaveBeenCalledTimes(31);
});
