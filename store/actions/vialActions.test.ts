import { buildLog, buildVial } from '../../dev/sampleData/recordBuilders';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const LINKED_LOG = buildLog({ vialId: 'vial-1' });

test('a correction stores the difference from what the logs leave', async () => {
  const records = { vials: [buildVial({ totalMl: 10 })], logs: [LINKED_LOG] };
  const { actions, getState } = await startStoreWithRecords(records);

  await actions.correctVial('vial-1', 6.2);

  expect(getState().vials).toMatchObject([{ correctionAmount: -3.3 }]);
});

test.each([
  ['in the same unit keeps the correction', { totalDoses: 12 }, -2],
  ['to another unit discards the correction', { totalMl: 5 }, 0],
])('an edit %s', async (_name, changes, correctionAmount) => {
  const vials = [buildVial({ correctionAmount: -2 })];
  const { actions, getState } = await startStoreWithRecords({ vials });

  await actions.saveVial(buildVial(changes));

  expect(getState().vials).toMatchObject([{ ...changes, correctionAmount }]);
});

test.each([
  ['without logs removes it', [], []],
  ['with logs archives it', [LINKED_LOG], [{ archivedAt: '2027-01-14T06:20:00.000Z' }]],
])('deleting a vial %s', async (_name, logs, expected) => {
  const { actions, getState } = await startStoreWithRecords({ vials: [buildVial()], logs });

  await actions.deleteVial('vial-1');

  expect(getState().vials).toMatchObject(expected);
});

test('an archived vial can be restored', async () => {
  const vials = [buildVial({ archivedAt: '2027-01-10T00:00:00.000Z' })];
  const { actions, getState } = await startStoreWithRecords({ vials });

  await actions.setVialArchived('vial-1', false);

  expect(getState().vials).toMatchObject([{ archivedAt: null }]);
});
