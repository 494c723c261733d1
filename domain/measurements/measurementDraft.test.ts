import { HOUR_MS } from '../../constants/time';
import { buildMeasurement } from '../../dev/sampleData/recordBuilders';
import { createResultDraft, parseMeasurementDraft, toggleMinusSign } from './measurementDraft';
import { listMeasurementSeries } from './measurementSeries';
import { listNameSuggestions, renameResult } from './nameSuggestions';
import { createTimeDraft } from './timeDraft';

const nowMs = Date.parse('2027-01-07T08:00:00Z');
const WEIGHT = { id: 'a', presetKey: 'weight', nameText: 'Weight', valueText: '82', unit: 'kg' };

const parseResults = (results, time = {}) =>
  parseMeasurementDraft(
    { results, time: { ...createTimeDraft(nowMs), ...time } },
    { separator: '.', nowMs, timeZone: 'Europe/Berlin' },
  );

const listSuggestions = (measurements = []) =>
  listNameSuggestions(
    listMeasurementSeries(measurements),
    ({ presetKey, name }) => presetKey ?? name,
  );

test('leaves out a result that was added and left blank', () => {
  expect(parseResults([WEIGHT, createResultDraft('b')]).input).toMatchObject([{ id: 'a' }]);
});

test('refuses a blank form', () => {
  expect(parseResults([createResultDraft('a')]).input).toBeNull();
});

test('saves no result while another is incomplete', () => {
  expect(parseResults([WEIGHT, { ...WEIGHT, id: 'b', valueText: '' }]).input).toBeNull();
});

test('a suggested name needs its unit', () => {
  const { fields } = parseResults([{ ...WEIGHT, unit: '' }]);
  expect(fields['a/unit']).toEqual({ ok: false, errorCode: 'unitRequired' });
});

test('refuses a time in the future', () => {
  const { fields } = parseResults([WEIGHT], { takenAtMs: nowMs + HOUR_MS, isTimeEdited: true });
  expect(fields.time).toEqual({ ok: false, errorCode: 'futureTime' });
});

test('stores an unknown time as noon, even in the morning', () => {
  const { input } = parseResults([WEIGHT], { isTimeKnown: false, isTimeEdited: true });
  expect(input).toMatchObject([{ takenAt: '2027-01-07T11:00:00.000Z', isTimeKnown: false }]);
});

test('guesses no unit for a name that has several', () => {
  const result = renameResult(createResultDraft('a'), 'Weight', listSuggestions());
  expect(result).toMatchObject({ presetKey: 'weight', unit: '' });
});

test('a name brings the unit that it last had', () => {
  const suggestions = listSuggestions([buildMeasurement({ presetKey: 'weight', unit: 'lb' })]);
  expect(renameResult(createResultDraft('a'), 'Weight', suggestions).unit).toBe('lb');
});

test('renaming never changes the unit of an entered value', () => {
  expect(renameResult(WEIGHT, 'SHBG', listSuggestions()).unit).toBe('kg');
});

test.each([
  ['', '-'],
  ['1,2', '-1,2'],
  ['<2', '<-2'],
  ['<-2', '<2'],
])('toggling the minus sign turns "%s" into "%s"', (valueText, expected) => {
  expect(toggleMinusSign(valueText)).toBe(expected);
});
