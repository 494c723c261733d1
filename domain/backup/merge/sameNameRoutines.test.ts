import { buildVial } from '../../../dev/sampleData/recordBuilders';
import { startPhone } from '../../../tests/helpers/phones';
import { selectSlotContext } from '../../../store/selectors';
import { listPendingSlots } from '../../schedules/slotStatus';

/** The old phone logged Thursday the 14th. On the 21st at noon a new one sets the routine up again. */
async function setUpAgain(compound = {}, timing = {}) {
  const oldPhone = await startPhone();
  await oldPhone.addRoutine();
  await oldPhone.saveLog('2027-01-14');
  const backup = await oldPhone.makeBackup();
  const phone = await startPhone('2027-01-21T12:00:00+01:00');
  await phone.addRoutine({ id: 'new', ...compound }, { firstDate: '2027-01-21', ...timing });
  return { oldPhone, phone, backup };
}

const listPendingKeys = (phone) =>
  listPendingSlots(phone.findSchedule(), 2, selectSlotContext(phone.getState())).map(
    ({ key }) => key,
  );

test('the same routine merges without a question, under the older ids', async () => {
  const { phone, backup } = await setUpAgain();
  expect(phone.planRestore(backup).routinePairs).toMatchObject([{ isConflicting: false }]);
  await phone.restore(backup);
  expect(phone.getState()).toMatchObject({
    compounds: [{ id: 'compound-1' }],
    schedules: [{ id: backup.schedules[0].id, active: true }],
  });
});

test('the entries and vials of both belong to the merged routine', async () => {
  const { phone, backup } = await setUpAgain();
  await phone.actions.saveVial(buildVial({ compoundId: 'new', totalMl: 10 }));
  await phone.saveLog('2027-01-21', { id: 'log-2', compoundId: 'new' });
  await phone.restore(backup);
  const fields = { compoundId: 'compound-1', scheduleId: backup.schedules[0].id };
  expect(phone.listRecords()).toMatchObject({
    vials: [{ compoundId: 'compound-1' }],
    logs: [
      { ...fields, slotKey: '2027-01-14#0' },
      { ...fields, slotKey: '2027-01-21#0' },
    ],
  });
});

test('a supply is used by the merged routine', async () => {
  const { phone, backup } = await setUpAgain();
  const uses = [{ compoundId: 'new', countPerInjection: 1 }];
  await phone.actions.saveSupply({ id: 'supply-1', name: 'Wipes', uses, remainingCount: 20 });
  await phone.restore(backup);
  expect(phone.getState().supplies[0].uses).toMatchObject([{ compoundId: 'compound-1' }]);
});

test('a skip moves to the merged schedule', async () => {
  const { phone, backup } = await setUpAgain();
  await phone.actions.skipSlot({
    scheduleId: phone.findSchedule('new').id,
    slotKey: '2027-01-28#0',
  });
  await phone.restore(backup);
  expect(listPendingKeys(phone)).toEqual(['2027-01-21#0', '2027-02-04#0']);
});

test('of two entries for one slot, the later becomes extra', async () => {
  const { oldPhone, phone } = await setUpAgain();
  await oldPhone.setTime('2027-01-21T08:00:00+01:00');
  await oldPhone.saveLog('2027-01-21', { id: 'log-2' });
  await phone.saveLog('2027-01-21', { id: 'log-3', compoundId: 'new' });
  await phone.restore(await oldPhone.makeBackup());
  expect(phone.listRecords().logs.map(({ slotKey }) => slotKey)).toEqual([
    '2027-01-14#0',
    '2027-01-21#0',
    null,
  ]);
});

test.each([
  ['strength', { concentrationMgPerMl: 250 }, {}],
  ['time', {}, { reminderTime: '20:00' }],
  ['weekday', {}, { firstDate: '2027-01-22' }],
])('another %s needs a choice', async (_label, compound, timing) => {
  const { phone, backup } = await setUpAgain(compound, timing);
  expect(phone.planRestore(backup).routinePairs).toMatchObject([{ isConflicting: true }]);
});

test.each([
  ['local', 250, '20:00'],
  ['incoming', 200, '08:00'],
])('the %s side continues where it is chosen', async (side, concentrationMgPerMl, reminderTime) => {
  const { phone, backup } = await setUpAgain(
    { concentrationMgPerMl: 250 },
    { reminderTime: '20:00' },
  );
  await phone.restore(backup, { routines: { 'compound-1': side } });
  expect(phone.getState()).toMatchObject({
    compounds: [{ id: 'compound-1', concentrationMgPerMl }],
    schedules: [{ reminderTime }],
    logs: [{ slotKey: '2027-01-14#0', concentrationMgPerMl: 200 }],
  });
});

test('the planned amount follows the schedule that continues', async () => {
  const { phone, backup } = await setUpAgain({ defaultAmount: '50' }, { reminderTime: '20:00' });
  await phone.restore(backup, { routines: { 'compound-1': 'local' } });
  expect(phone.getState().compounds).toMatchObject([
    { plannedAmounts: [{ startDate: '2027-01-21', amountText: '50' }] },
  ]);
});

test('an entry on another day fills the open slot of the schedule that continues', async () => {
  const { phone, backup } = await setUpAgain({}, { firstDate: '2027-01-22' });
  await phone.setTime('2027-01-22T08:00:00+01:00');
  await phone.saveLog('2027-01-22', { id: 'log-2', compoundId: 'new' });
  await phone.restore(backup, { routines: { 'compound-1': 'incoming' } });
  expect(listPendingKeys(phone)).toEqual(['2027-01-28#0', '2027-02-04#0']);
});

test('the new schedule does not repeat an injection that the backup holds', async () => {
  const { oldPhone, phone } = await setUpAgain({}, { reminderTime: '20:00' });
  await oldPhone.setTime('2027-01-21T08:00:00+01:00');
  await oldPhone.saveLog('2027-01-21', { id: 'log-2' });
  await phone.restore(await oldPhone.makeBackup(), { routines: { 'compound-1': 'local' } });
  expect(listPendingKeys(phone)).toEqual(['2027-01-28#0', '2027-02-04#0']);
});

test('both stay where the user says so, also through a second restore', async () => {
  const { phone, backup } = await setUpAgain();
  await phone.restore(backup, { routines: { 'compound-1': 'keepBoth' } });
  await phone.restore(backup);
  expect(phone.getState().compounds).toHaveLength(2);
});

test('a compound of another kind is another routine', async () => {
  const { phone, backup } = await setUpAgain({ kind: 'peptide' });
  expect(phone.planRestore(backup).routinePairs).toEqual([]);
});

test('the merged routine is not offered as deleted', async () => {
  const { phone, backup } = await setUpAgain();
  const ownBackup = await phone.makeBackup();
  await phone.restore(backup);
  expect(phone.planRestore(ownBackup).deleted).toMatchObject({ compounds: [], schedules: [] });
});
