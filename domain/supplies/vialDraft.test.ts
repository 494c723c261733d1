import { buildHormone, buildPeptide, buildVial } from '../../dev/sampleData/recordBuilders';
import {
  createVialDraft,
  parseRemainingAmount,
  parseVialDraft,
  toVialDraft,
  type VialDraft,
} from './vialDraft';

const parseFields = (fields: Partial<VialDraft>) =>
  parseVialDraft(
    'vial-1',
    { ...createVialDraft(buildHormone(), '2027-01-14'), totalText: '10', ...fields },
    '.',
  );

describe('createVialDraft', () => {
  test('counts a peptide in doses', () => {
    expect(createVialDraft(buildPeptide(), '2027-01-14').unit).toBe('doses');
  });

  test('proposes no total and no expiry date', () => {
    expect(createVialDraft(buildHormone(), '2027-01-14')).toMatchObject({
      totalText: '',
      expiresAt: null,
    });
  });
});

test("toVialDraft writes the total with the phone's decimal separator", () => {
  expect(toVialDraft(buildVial({ totalMl: 2.5 }), ',').totalText).toBe('2,5');
});

describe('parseVialDraft', () => {
  test('builds a ml vial', () => {
    expect(parseFields({ totalText: '1,15' }).input).toEqual({
      id: 'vial-1',
      compoundId: 'compound-1',
      totalDoses: null,
      totalMl: 1.15,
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
    expect(parseFields({ unit, totalText })).toMatchObject({ total: { errorCode }, input: null });
  });

  test('refuses an expiry before the opening', () => {
    expect(parseFields({ expiresAt: '2027-01-13' })).toMatchObject({
      expiry: { errorCode: 'expiryBeforeOpening' },
      input: null,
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
