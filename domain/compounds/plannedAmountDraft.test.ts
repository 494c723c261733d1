import {
  buildHormone,
  buildPeptide,
  buildPlannedAmount,
} from '../../dev/sampleData/recordBuilders';
import { parsePlannedAmountDraft } from './plannedAmountDraft';

const FEBRUARY = buildPlannedAmount('2027-02-01', '5');

const parseDraft = (fields, compound = buildHormone(), editedStartDate = undefined) =>
  parsePlannedAmountDraft({ ...FEBRUARY, ...fields }, { compound, editedStartDate }, '.');

test.each([
  [' ', 'amountRequired'],
  ['0', 'zero'],
  ['five', 'notANumber'],
])('the hormone amount %p is refused as %s', (amountText, errorCode) => {
  expect(parseDraft({ amountText })).toMatchObject({
    fields: { amount: { errorCode } },
    input: null,
  });
});

test('a peptide amount is any text', () => {
  expect(parseDraft({ amountText: ' 18 clicks ' }, buildPeptide()).input?.amountText).toBe(
    '18 clicks',
  );
});

test('the start date of another amount is refused', () => {
  const { fields } = parseDraft({}, buildHormone({ plannedAmounts: [FEBRUARY] }));
  expect(fields.startDate).toEqual({ ok: false, errorCode: 'startDateTaken' });
});

test('an edited amount keeps its own start date', () => {
  expect(parseDraft({}, buildHormone({ plannedAmounts: [FEBRUARY] }), '2027-02-01').input).toEqual(
    FEBRUARY,
  );
});
