import {
  buildHormone,
  buildLog,
  buildPeptideLog,
  buildSchedule,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { createLogIndex } from '../logs/logIndex';
import { addPlaceholderCompounds } from './placeholderCompounds';

const addPlaceholders = ({ compounds = [], schedules = [], vials = [], logs = [] }) =>
  addPlaceholderCompounds(
    { compounds, schedules, vials, logIndex: createLogIndex(logs) },
    Date.parse('2027-01-14T00:00:00.000Z'),
  );

test('a stored compound gets no placeholder', () => {
  const compounds = [buildHormone()];

  expect(addPlaceholders({ compounds, logs: [buildLog()] })).toEqual(compounds);
});

test('a placeholder has no name and no guessed concentration', () => {
  expect(addPlaceholders({ logs: [buildLog()], schedules: [buildSchedule()] })).toMatchObject([
    { id: 'compound-1', name: '', concentrationMgPerMl: null, archivedAt: null },
  ]);
});

test.each([
  ['a hormone log', { logs: [buildLog()] }, 'oil'],
  ['a ml vial', { vials: [buildVial({ totalMl: 10 })] }, 'oil'],
  ['a peptide log', { logs: [buildPeptideLog()] }, 'peptide'],
])('the kind of a placeholder follows %s', (_name, records, kind) => {
  expect(addPlaceholders(records)).toMatchObject([{ kind }]);
});

test('a placeholder with only logs is archived', () => {
  expect(addPlaceholders({ logs: [buildLog()] })).toMatchObject([
    { archivedAt: '2027-01-14T00:00:00.000Z' },
  ]);
});
