import { parseSupplyDraft } from './supplyDraft';

const DRAFT = {
  name: ' Wipes ',
  countText: '100',
  useTexts: { first: '2', second: '', third: '0' },
};

test('a supply has a use for each compound with a count above zero', () => {
  expect(parseSupplyDraft(DRAFT, 'supply-1', '.').input).toEqual({
    id: 'supply-1',
    name: 'Wipes',
    remainingCount: 100,
    uses: [{ compoundId: 'first', countPerInjection: 2 }],
  });
});

test.each([
  ['name', { name: ' ' }, 'nameRequired'],
  ['count', { countText: '-3' }, 'negative'],
  ['first', { useTexts: { first: '0.5' } }, 'notWhole'],
  ['first', { useTexts: { first: '21' } }, 'aboveMaximum'],
])('the field %s refuses %j as %s', (field, changes, errorCode) => {
  expect(parseSupplyDraft({ ...DRAFT, ...changes }, 'supply-1', '.')).toMatchObject({
    fields: { [field]: { errorCode } },
    input: null,
  });
});
