import {
  buildHormone,
  buildPeptide,
  buildReading,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { buildVialStatus } from '../../tests/helpers/buildVialStatus';
import {
  createVialDraft,
  parseRemainingAmount,
  parseVialDraft,
  toVialDraft,
  type VialDraft,
} from './vialDraft';

const createDraft = (compound, vials = []) =>
  createVialDraft(compound, { vials, today: '2027-01-14' }, '.');

const parseFields = (fields: Partial<VialDraft>, stored = null) =>
  parseVialDraft(
    { ...createDraft(buildHormone()), totalText: '10', ...fields },
    { id: 'vial-1', stored },
    '.',
  );

describe('createVialDraft', () => {
  test('counts a peptide in doses, without a concentration', () => {
    expect(createDraft(buildPeptide())).toMatchObject({ unit: 'doses', concentrationText: null });
  });

  test('proposes no total, no expiry date and no shelf life', () => {
    expect(createDraft(buildHormone())).toMatchObject({
      totalText: '',
      expiresAt: null,
      useWithinText: '',
    });
  });

  test('carries the days after opening from the last vial', () => {
    const vials = [buildVial({ useWithinDayCount: 28 })];

    expect(createDraft(buildHormone(), vials).useWithinText).toBe('28');
  });
});

test("toVialDraft writes the total with the phone's decimal separator", () => {
  expect(toVialDraft(buildVial({ totalMl: 2.5 }), buildHormone(), ',').totalText).toBe('2,5');
});

describe('parseVialDraft', () => {
  test('builds a ml vial', () => {
    expect(parseFields({ totalText: '1,15' }).input).toEqual({
      id: 'vial-1',
      compoundId: 'compound-1',
      totalDoses: null,
      totalMl: 1.15,
      concentrationMgPerMl: 200,
      useWithinDayCount: null,
      openedAt: '2027-01-14',
      expiresAt: null,
      lowThreshold: 2,
    });
  });

  test('builds a vial of doses', () => {
    expect(parseFields({ unit: 'doses' }).input).toMatchObject({ totalDoses: 10, totalMl: null });
  });

  test.each([
    ['ml', '0', 'zero'],
    ['ml', '0.005', 'tooPrecise'],
    ['ml', '1.234', 'tooPrecise'],
    ['doses', '2.5', 'notWhole'],
  ] as const)('refuses a total in %s of %s as %s', (unit, totalText, errorCode) => {
    expect(parseFields({ unit, totalText })).toMatchObject({
      fields: { total: { errorCode } },
      input: null,
    });
  });

  test('refuses an expiry before the opening', () => {
    expect(parseFields({ expiresAt: '2027-01-13' })).toMatchObject({
      fields: { expiry: { errorCode: 'expiryBeforeOpening' } },
      input: null,
    });
  });

  test.each([
    ['concentration', { concentrationText: '' }, 'empty'],
    ['concentration', { concentrationText: '1001' }, 'concentrationRange'],
    ['useWithin', { useWithinText: '0' }, 'zero'],
    ['useWithin', { useWithinText: '99999' }, 'aboveMaximum'],
  ])('refuses the field %s with %j as %s', (field, changes, errorCode) => {
    expect(parseFields(changes)).toMatchObject({ fields: { [field]: { errorCode } }, input: null });
  });

  test('refuses a total below a corrected remainder', () => {
    const stored = buildVialStatus({ totalMl: 10, stockReading: buildReading(8) });

    expect(parseFields({ totalText: '5' }, stored).fields.total).toMatchObject({
      errorCode: 'belowRemainder',
    });
  });

  test('accepts an expiry on the day of opening', () => {
    expect(parseFields({ expiresAt: '2027-01-14' }).input?.expiresAt).toBe('2027-01-14');
  });

  test('accepts a low threshold of zero', () => {
    expect(parseFields({ lowThresholdText: '0' }).input?.lowThreshold).toBe(0);
  });
});

describe('parseRemainingAmount for a 10 ml vial', () => {
  const parseText = (text: string) =>
    parseRemainingAmount(text, { unit: 'ml', totalAmount: 10 }, '.');

  test.each([
    ['0', 0],
    ['10', 10],
  ])('accepts %s', (text, value) => {
    expect(parseText(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['10.01', 'aboveTotal'],
    ['0.001', 'tooPrecise'],
  ])('refuses %s as %s', (text, errorCode) => {
    expect(parseText(text)).toEqual({ ok: false, errorCode });
  });
});
