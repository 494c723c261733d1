import {
  buildHormone,
  buildLog,
  buildPeptide,
  buildPlannedAmount,
} from '../../dev/sampleData/recordBuilders';
import { listPlanChanges } from '../../domain/compounds/planChanges';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const HORMONE = buildHormone({ defaultAmount: '50' });
const FEBRUARY = buildPlannedAmount('2027-02-01', '60');

async function startWithPlan() {
  const store = await startStoreWithRecords({ compounds: [HORMONE] });
  await store.actions.savePlannedAmount(HORMONE.id, FEBRUARY);
  return store;
}

const listAmounts = (store) =>
  store
    .getState()
    .compounds[0].plannedAmounts.map(({ startDate, amountText }) => `${startDate} ${amountText}`);

test('amounts may be entered in any order, a return to an earlier one included', async () => {
  const store = await startStoreWithRecords({ compounds: [HORMONE] });
  await store.actions.savePlannedAmount(HORMONE.id, buildPlannedAmount('2027-03-01', '50'));
  await store.actions.savePlannedAmount(HORMONE.id, FEBRUARY);
  expect(listAmounts(store)).toEqual(['2000-01-01 50', '2027-02-01 60', '2027-03-01 50']);
});

test('an amount moves to its new start date', async () => {
  const store = await startWithPlan();
  await store.actions.savePlannedAmount(
    HORMONE.id,
    { ...FEBRUARY, startDate: '2027-02-08' },
    '2027-02-01',
  );
  expect(listAmounts(store)).toEqual(['2000-01-01 50', '2027-02-08 60']);
});

test('an amount typed in the details applies from today and keeps the later ones', async () => {
  const store = await startWithPlan();
  await store.actions.updateCompound({ ...HORMONE, defaultAmount: '55' });
  expect(listAmounts(store)).toEqual(['2000-01-01 50', '2027-01-14 55', '2027-02-01 60']);
});

test('other details leave the plan as it is', async () => {
  const store = await startWithPlan();
  await store.actions.updateCompound({ ...HORMONE, color: 'pink' });
  expect(listAmounts(store)).toEqual(['2000-01-01 50', '2027-02-01 60']);
});

test('a change of kind removes the amounts, whose unit no longer applies', async () => {
  const store = await startWithPlan();
  await store.actions.updateCompound({ ...buildPeptide(), defaultAmount: '' });
  expect(listAmounts(store)).toEqual([]);
});

test('an amount corrected on the day of setup is no change', async () => {
  const store = await startStoreWithRecords({ compounds: [], schedules: [] });
  await store.actions.addRoutine({ ...HORMONE, defaultAmount: '500' }, null);
  await store.actions.updateCompound({ ...HORMONE, defaultAmount: '50' });
  expect(listPlanChanges(store.getState().compounds[0])).toEqual([]);
});

test('a deleted routine keeps no amount that has not started', async () => {
  const store = await startWithPlan();
  await store.actions.saveLogs([{ input: buildLog() }]);
  await store.actions.deleteCompound(HORMONE.id);
  expect(listAmounts(store)).toEqual(['2000-01-01 50']);
});
