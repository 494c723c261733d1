import { buildHormone, buildVial } from '../../dev/sampleData/recordBuilders';
import { createRefillDraft, parseRefillDraft } from './refillDraft';

const VIALS = [
  buildVial({
    totalMl: 5,
    concentrationMgPerMl: 250,
    expiresAt: '2027-06-01',
    createdAt: '2027-01-10T00:00:00.000Z',
  }),
  buildVial({ id: 'earlier', totalMl: 10 }),
];
const DRAFT = createRefillDraft(buildHormone(), VIALS, '.');

test('a refill starts with the last size and concentration, but not the expiry date', () => {
  expect(DRAFT).toMatchObject({ totalText: '5', concentrationText: '250', expiresAt: null });
});

test.each([
  ['0', 'zero'],
  ['1.5', 'notWhole'],
  ['101', 'aboveMaximum'],
])('a count of %s is refused as %s', (countText, errorCode) => {
  expect(parseRefillDraft({ ...DRAFT, countText }, '.')).toMatchObject({
    fields: { count: { errorCode } },
    input: null,
  });
});
