import { buildPeptide } from '../../dev/sampleData/recordBuilders';
import { buildContext } from '../../tests/helpers/slotFixtures';
import { groupDueItems } from './dueGroups';

const buildItem = (id, fields = {}) => ({
  compound: buildPeptide({ id }),
  slot: { dueAtMs: 1 },
  urgency: 'dueNow',
  recentLog: null,
  question: null,
  ...fields,
});

const listGroupIds = (items) =>
  groupDueItems(items, [], { ...buildContext('01-04 08:00'), sites: [] }).map((group) =>
    group.map(({ compound }) => compound.id),
  );

test('routines that are due in the same minute share a card, in their order', () => {
  const items = [buildItem('a'), buildItem('b'), buildItem('c', { slot: { dueAtMs: 2 } })];
  expect(listGroupIds(items)).toEqual([['a', 'b'], ['c']]);
});

test.each([
  ['a question', { question: { type: 'futureLog' } }],
  ['a recent log', { recentLog: {} }],
  ['another urgency', { urgency: 'overdue' }],
])('a routine with %s keeps its own card', (_reason, fields) => {
  expect(listGroupIds([buildItem('a'), buildItem('b', fields)])).toEqual([['a'], ['b']]);
});
