import {
  buildHormone,
  buildLog,
  buildPeptide,
  buildPeptideLog,
  buildTiming,
} from '../../dev/sampleData/recordBuilders';
import { buildFormatter } from '../../tests/helpers/buildFormatter';
import { DAILY, EVERY_3_5_DAYS, TWICE_DAILY, TWICE_WEEKLY } from '../../tests/helpers/slotFixtures';

const formatter = buildFormatter();
const commaFormatter = buildFormatter({ decimalSeparator: ',' });

test.each([
  ['250 mcg', 'mcg', '250 mcg'],
  ['250 µg', 'mcg', '250 µg'],
  ['2x250', 'mcg', '2x250'],
  ['10 I.U.', 'mcg', '10 I.U.'],
  ['250', 'mcg', '250 mcg'],
  ['0,25', '', '0,25'],
  ['0.250', 'mg', '0.250 mg'],
  ['1/2 vial', 'mcg', '1/2 vial'],
  ['10 ед', 'IU', '10 ед'],
  ['{{x}} $&', '', '{{x}} $&'],
])('the peptide amount "%s" with unit "%s" is shown as "%s"', (amountText, unit, expected) => {
  const log = buildPeptideLog({ amountText, unit });

  expect([formatter.formatAmount(log), commaFormatter.formatAmount(log)]).toEqual([
    expected,
    expected,
  ]);
});

test("a hormone amount uses the phone's decimal separator", () => {
  expect(commaFormatter.formatAmount(buildLog({ amountMg: 12.5 }))).toBe('12,5 mg');
});

test.each([
  ['IU', '10 IE'],
  ['units', '10 Einheiten'],
  ['mcg', '10 mcg'],
])('the unit "%s" is shown in German as "%s"', (unit, expected) => {
  const log = buildPeptideLog({ amountText: '10', unit });

  expect(buildFormatter({ language: 'de' }).formatAmount(log)).toBe(expected);
});

test('a large number has no grouping', () => {
  expect(formatter.formatConcentration(1000)).toBe('1000 mg/ml');
});

test.each([
  [0.5, '0.50'],
  [0.01, '0.01'],
  [0, '< 0.01'],
])('a volume of %d ml is shown as %s', (volumeMl, expected) => {
  expect(formatter.formatVolume(volumeMl)).toBe(expected);
});

test.each([
  ['100', '100 mg'],
  ['', null],
])('the planned amount "%s" is shown as %s', (amountText, expected) => {
  expect(formatter.formatPlannedAmount({ amountText, unit: 'mg' })).toBe(expected);
});

test.each([
  ['doses', 1, '1 dose left'],
  ['doses', 0, '0 doses left'],
  ['ml', 6.2, '6.20 ml left'],
])('a remainder in %s of %d is "%s"', (unit, remainingAmount, expected) => {
  expect(formatter.formatVialRemainder({ unit, remainingAmount })).toBe(expected);
});

test.each([
  [buildHormone({ presetKey: 'ev' }), 'Estradiol valerate'],
  [buildPeptide(), 'BPC-157'],
  [buildPeptide({ name: '' }), 'Unknown compound'],
  [undefined, 'Unknown compound'],
])('compound name %#', (compound, expected) => {
  expect(formatter.formatCompoundName(compound)).toBe(expected);
});

test.each([
  [{ locationKey: 'thigh-L', name: '' }, 'Left thigh'],
  [{ locationKey: null, name: 'Calf' }, 'Calf'],
  [{ locationKey: null, name: 'Outer quad', side: 'R' }, 'Outer quad (right)'],
  [undefined, 'Unknown site'],
])('the site %j is named "%s"', (site, expected) => {
  expect(formatter.formatSiteName(site)).toBe(expected);
});

test.each([
  [{}, 'Weekly'],
  [DAILY, 'Daily'],
  [TWICE_DAILY, 'Twice daily'],
  [EVERY_3_5_DAYS, 'Every 3.5 days'],
  [TWICE_WEEKLY, 'Mon and Thu'],
  [{ weekdays: [1, 3, 5] }, 'Mon, Wed and Fri'],
  [{ weekdays: [7] }, 'Sun'],
  [{ ...DAILY, cycle: { onDayCount: 5, offDayCount: 2 } }, '5 days on, 2 off'],
])('the timing %j is "%s"', (options, expected) => {
  expect(formatter.formatFrequency(buildTiming(options))).toBe(expected);
});

test('no timing is "As needed"', () => {
  expect(formatter.formatFrequency(null)).toBe('As needed');
});
