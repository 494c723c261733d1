import { measureVials } from './measureVials';

const LAST_TAKEN_AT = '2027-01-11T07:00:00.000Z';
const LOGS = [LAST_TAKEN_AT, '2027-01-04T07:00:00.000Z'].map((takenAt) => ({
  vialId: 'vial-1',
  takenAt,
  concentrationMgPerMl: 200,
  volumeMl: 0.29,
}));

function migrateVial(fields, logs = LOGS) {
  const vial = {
    id: 'vial-1',
    compoundId: 'compound-1',
    totalDoses: null,
    totalMl: 10,
    concentrationMgPerMl: null,
    correctionAmount: 0,
    archivedAt: null,
    ...fields,
  };
  const compounds = [{ id: 'compound-1', concentrationMgPerMl: 200 }];
  const context = { timestamp: '2027-01-14T06:20:00.000Z', timeZone: 'Europe/Berlin' };
  return measureVials({ compounds, vials: [vial], logs }, context).vials[0];
}

test.each([
  ["followed its compound gets the compound's", null, 200],
  ['kept an earlier one keeps that', 100, 100],
])('the concentration: a vial that %s', (_name, concentrationMgPerMl, expected) => {
  expect(migrateVial({ concentrationMgPerMl })).toMatchObject({ concentrationMgPerMl: expected });
});

test.each([
  ['an empty', { totalMl: 0.58 }, 100],
  ['an archived', { archivedAt: LAST_TAKEN_AT }, 100],
  ['a usable', {}, 200],
])('%s vial, logged at 100 mg/ml before the compound changed to 200', (_name, fields, expected) => {
  const logs = LOGS.map((log) => ({ ...log, concentrationMgPerMl: 100 }));
  expect(migrateVial(fields, logs)).toMatchObject({ concentrationMgPerMl: expected });
});

test('a vial without a correction gets no reading', () => {
  expect(migrateVial({})).toMatchObject({ stockReading: null });
});

test.each([
  ['ml', { correctionAmount: -1.15 }, 8.85],
  ['doses', { totalMl: null, totalDoses: 10, correctionAmount: -3 }, 7],
  ['ml, below zero', { correctionAmount: -11 }, 0],
  ['ml, above the total', { correctionAmount: 1 }, 10.58],
])('a correction in %s becomes a reading before every log', (_name, fields, amount) => {
  expect(migrateVial(fields)).toMatchObject({
    stockReading: { amount, measuredAt: '1970-01-01T00:00:00.000Z' },
  });
});
