import {
  buildHormone,
  buildLog,
  buildPeptide,
  buildPeptideLog,
  buildSchedule,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { buildContext, toInstantMs } from '../../tests/helpers/slotFixtures';
import {
  createLogDraft,
  findLikelyCompound,
  getAmountRules,
  hasFutureTime,
  type LogDraft,
  parseAmount,
  parseNote,
  toLogDraft,
  toLogInput,
} from './logDraft';

const HORMONE_RULES = getAmountRules(buildHormone(), null, '.');
const PEPTIDE_RULES = getAmountRules(buildPeptide(), null, '.');

describe('createLogDraft', () => {
  test('leaves the amount empty although the compound has a planned one', () => {
    expect(createLogDraft(buildHormone({ defaultAmount: '100' }), null, null).amountText).toBe('');
  });

  test("takes a hormone's default route and syringe", () => {
    const compound = buildHormone({ defaultRoute: 'SC', defaultSyringeMl: 3 });
    expect(createLogDraft(compound, null, null)).toMatchObject({
      unit: 'mg',
      route: 'SC',
      syringeMl: 3,
    });
  });

  test('gives a peptide its unit and no route or syringe', () => {
    const compound = buildPeptide({ defaultRoute: 'SC', defaultSyringeMl: 1 });
    expect(createLogDraft(compound, null, null)).toMatchObject({
      unit: 'mcg',
      route: null,
      syringeMl: null,
    });
  });
});

describe('toLogDraft', () => {
  test('rewrites an amount typed with another decimal separator', () => {
    const draft = toLogDraft(buildLog({ amountText: '1,125', amountMg: 1.125 }), '.');
    expect(parseAmount(draft.amountText, HORMONE_RULES)).toMatchObject({
      value: { amountMg: 1.125 },
    });
  });

  test("keeps a peptide's amount as typed", () => {
    expect(toLogDraft(buildPeptideLog({ amountText: '0,25' }), '.').amountText).toBe('0,25');
  });
});

describe('parseAmount', () => {
  test('derives the volume of a hormone', () => {
    expect(parseAmount(' 35 ', HORMONE_RULES)).toEqual({
      ok: true,
      value: {
        amountText: '35',
        amountMg: 35,
        concentrationMgPerMl: 200,
        volumeMl: 0.18,
        deadSpaceMl: 0,
      },
    });
  });

  test('derives no volume without a concentration', () => {
    const rules = getAmountRules(buildHormone({ concentrationMgPerMl: null }), null, '.');
    expect(parseAmount('100', rules)).toMatchObject({ value: { amountMg: 100, volumeMl: null } });
  });

  test.each([
    ['keeps its concentration in its own vial', 'vial-1', 0.5],
    ['takes the concentration of another vial', 'vial-2', 1],
  ])('an edited log %s', (_name, id, volumeMl) => {
    const vial = buildVial({ id, concentrationMgPerMl: 100 });
    const rules = getAmountRules(buildHormone(), buildLog({ vialId: 'vial-1' }), '.', vial);
    expect(parseAmount('100', rules)).toMatchObject({ value: { volumeMl } });
  });

  test('keeps the dead space that an edited log was made with', () => {
    const rules = getAmountRules(buildHormone({ deadSpaceMl: 0.08 }), buildLog(), '.');
    expect(parseAmount('100', rules)).toMatchObject({ value: { deadSpaceMl: 0 } });
  });

  test('uses the concentration that an edited log was made with', () => {
    const rules = getAmountRules(buildHormone({ concentrationMgPerMl: 250 }), buildLog(), '.');
    expect(parseAmount('100', rules)).toMatchObject({ value: { volumeMl: 0.5 } });
  });

  test.each([
    ['250 mcg ', '250 mcg'],
    ['2x250', '2x250'],
    ['1,000', '1,000'],
    ['1/2 vial', '1/2 vial'],
  ])('only trims the peptide amount "%s"', (text, expectedText) => {
    expect(parseAmount(text, PEPTIDE_RULES)).toEqual({
      ok: true,
      value: {
        amountText: expectedText,
        amountMg: null,
        concentrationMgPerMl: null,
        volumeMl: null,
        deadSpaceMl: 0,
      },
    });
  });

  test.each([
    [' ', 'amountRequired'],
    ['0', 'zero'],
    ['1,000', 'ambiguous'],
  ])('refuses the hormone amount "%s" as %s', (text, errorCode) => {
    expect(parseAmount(text, HORMONE_RULES)).toEqual({ ok: false, errorCode });
  });

  test('refuses 61 characters', () => {
    expect(parseAmount('x'.repeat(61), PEPTIDE_RULES)).toMatchObject({ errorCode: 'tooLong' });
  });
});

test('parseNote refuses 1,001 characters', () => {
  expect(parseNote('x'.repeat(1001))).toEqual({ ok: false, errorCode: 'tooLong', maxLength: 1000 });
});

describe('hasFutureTime', () => {
  const nowMs = toInstantMs('01-04 08:00');
  const buildDraft = (dateTime: string, isTimeEdited: boolean): LogDraft => ({
    ...createLogDraft(buildHormone(), null, toInstantMs(dateTime)),
    isTimeEdited,
  });

  test('accepts five minutes ahead', () => {
    expect(hasFutureTime(buildDraft('01-04 08:05', true), nowMs)).toBe(false);
  });

  test('refuses six minutes ahead', () => {
    expect(hasFutureTime(buildDraft('01-04 08:06', true), nowMs)).toBe(true);
  });

  test('accepts an untouched stored time in the future', () => {
    expect(hasFutureTime(buildDraft('02-01 08:00', false), nowMs)).toBe(false);
  });
});

describe('toLogInput', () => {
  const fields = {
    id: 'log-1',
    amount: { amountText: '100', amountMg: 100, concentrationMgPerMl: 200, volumeMl: 0.5 },
    note: '',
    slot: null,
    vialId: null,
    nowMs: Date.parse('2027-01-14T06:20:31.000Z'),
  };

  test('takes the moment of saving for an untouched new log', () => {
    const draft = createLogDraft(buildHormone(), null, null);
    expect(toLogInput(draft, fields).takenAt).toBe('2027-01-14T06:20:31.000Z');
  });

  test("keeps an edited log's exact time", () => {
    const draft = toLogDraft(buildLog({ takenAt: '2027-01-04T07:04:59.123Z' }), '.');
    expect(toLogInput(draft, fields).takenAt).toBe('2027-01-04T07:04:59.123Z');
  });
});

describe('findLikelyCompound', () => {
  const compounds = [buildPeptide({ id: 'peptide' }), buildHormone()];

  test('prefers the compound that is due first', () => {
    const context = buildContext('01-04 07:00', { logs: [buildLog({ compoundId: 'peptide' })] });
    expect(findLikelyCompound(compounds, [buildSchedule()], context)?.id).toBe('compound-1');
  });

  test('falls back to the compound that was logged last', () => {
    const context = buildContext('01-05 07:00', { logs: [buildLog()] });
    expect(findLikelyCompound(compounds, [], context)?.id).toBe('compound-1');
  });

  test('never picks an archived compound', () => {
    const archivedCompound = buildHormone({ archivedAt: '2027-01-02T00:00:00.000Z' });
    expect(findLikelyCompound([archivedCompound], [], buildContext('01-05 07:00'))).toBeNull();
  });
});
