import { parse } from 'papaparse';

import {
  buildHormone,
  buildLog,
  buildMeasurement,
  buildNote,
} from '../../dev/sampleData/recordBuilders';
import { createLogIndex } from '../../domain/logs/logIndex';
import { buildFormatter } from '../../tests/helpers/buildFormatter';
import { createLogCsv } from './logCsv';
import { createObservationCsv } from './observationCsv';

const formatter = buildFormatter();
const records = { compounds: [buildHormone()], schedules: [], sites: [], vials: [] };
const source = {
  ...records,
  logIndex: createLogIndex([buildLog()]),
  displayTimeZone: formatter.timeZone,
};

const readFirstRow = (text) => parse(text, { header: true }).data[0];
const exportRow = async (observation) =>
  readFirstRow(await createObservationCsv([observation], source, formatter));

test('writes a result with its timing', async () => {
  expect(await exportRow(buildMeasurement({ comparator: '>', value: 1500 }))).toMatchObject({
    'Date and time': '2027-01-07T07:40:00+01:00',
    Type: 'Measurement',
    Name: 'Total testosterone',
    Value: '>1500',
    Unit: 'ng/dl',
    'Since the last injection': '2 days 23 h after Testosterone cypionate, 100 mg',
  });
});

test('writes a side effect with its severity', async () => {
  expect(await exportRow(buildNote({ text: 'Headache', severity: 'mild' }))).toMatchObject({
    Type: 'Side effect',
    Note: 'Headache',
    Severity: 'Mild',
  });
});

test('keeps the user’s text from running as a formula', async () => {
  const row = await exportRow(buildMeasurement({ name: '=1+1', unit: '@A1' }));
  expect(row).toMatchObject({ Name: "'=1+1", Unit: "'@A1" });
});

test('writes only the date of a result whose time is unknown', async () => {
  const row = await exportRow(buildMeasurement({ isTimeKnown: false }));
  expect(row['Date and time']).toBe('2027-01-07');
});

test('the entries’ CSV has only the date of a log whose time is unknown', async () => {
  const text = await createLogCsv([buildLog({ isTimeKnown: false })], records, formatter);
  expect(readFirstRow(text)['Date and time']).toBe('2027-01-04');
});
