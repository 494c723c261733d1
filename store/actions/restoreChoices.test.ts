import { DAY_MS } from '../../constants/time';
import { buildTiming, buildVial } from '../../dev/sampleData/recordBuilders';
import { getTodayPlan } from '../../domain/history/today';
import { startPhone } from '../../tests/helpers/phones';
import { listPendingIds } from '../../tests/helpers/startStoreWithRecords';
import { selectSlotContext } from '../selectors';
import { selectVialStatuses } from '../stockSelectors';

const listUrgencies = ({ getState }) =>
  getTodayPlan(getState(), selectSlotContext(getState())).dueItems.map(({ urgency }) => urgency);

async function startPhoneWithRoutine() {
  const phone = await startPhone();
  await phone.addRoutine();
  return phone;
}

describe('the undo of a restore', () => {
  test('does not split a merged routine from the entry that was logged for it', async () => {
    const backup = await (await startPhoneWithRoutine()).makeBackup();
    const phone = await startPhone('2027-01-14T08:00:00+01:00');
    await phone.addRoutine({ id: 'compound-2' });
    await phone.restore(backup);
    await phone.saveLog('2027-01-14');
    await phone.undo();
    expect(listUrgencies(phone)).toEqual(['dueLater']);
  });

  test('does not refill a restored vial that has been used since', async () => {
    const oldPhone = await startPhoneWithRoutine();
    await oldPhone.actions.saveVial(buildVial({ totalDoses: 10 }));
    await oldPhone.saveLog('2027-01-14', { vialId: 'vial-1' });
    const phone = await startPhone('2027-01-15T08:00:00+01:00');
    await phone.restore(await oldPhone.makeBackup());
    await phone.saveLog(null, { id: 'log-2', vialId: 'vial-1' });
    await phone.undo();
    expect(selectVialStatuses(phone.getState())).toMatchObject([{ remainingAmount: 8 }]);
  });

  test('is no longer offered once a restored schedule has been changed', async () => {
    const phone = await startPhone();
    await phone.restore(await (await startPhoneWithRoutine()).makeBackup());
    await phone.actions.pauseSchedule(phone.findSchedule().id);
    expect(phone.getState().lastMerge).toBeNull();
  });

  test("stays possible after an entry for one of the phone's own routines", async () => {
    const backup = await (await startPhoneWithRoutine()).makeBackup();
    const phone = await startPhone();
    await phone.addRoutine({ id: 'compound-2', name: 'Estradiol', presetKey: null });
    await phone.restore(backup);
    await phone.saveLog('2027-01-14', { compoundId: 'compound-2' });
    await phone.undo();
    expect(phone.getState().compounds).toMatchObject([{ id: 'compound-2' }]);
  });
});

describe('bringing back what was deleted', () => {
  async function backUpSkip() {
    const phone = await startPhoneWithRoutine();
    const slot = { scheduleId: phone.findSchedule().id, slotKey: '2027-01-21#0' };
    await phone.actions.skipSlot(slot);
    const reminderId = `reminder/${slot.scheduleId}/${slot.slotKey}`;
    return { phone, slot, reminderId, backup: await phone.makeBackup() };
  }

  test('leaves an undone skip undone', async () => {
    const { phone, slot, reminderId, backup } = await backUpSkip();
    await phone.actions.undoSkip(slot);
    await phone.advanceTime(DAY_MS);
    await phone.actions.deleteCompound('compound-1');
    await phone.restore(backup, { revivesDeleted: true });
    expect(listPendingIds(phone)).toContain(reminderId);
  });

  test('includes a skip that was deleted with its routine', async () => {
    const { phone, slot, backup } = await backUpSkip();
    await phone.actions.deleteCompound('compound-1');
    await phone.restore(backup, { revivesDeleted: true });
    expect(phone.getState().skippedSlots).toMatchObject([slot]);
  });
});

test('a slot that the other phone moved and logged is asked about', async () => {
  const oldPhone = await startPhoneWithRoutine();
  const phone = await startPhone('2027-01-14T07:30:00+01:00');
  await phone.restore(await oldPhone.makeBackup());
  const { id } = phone.findSchedule();
  await oldPhone.actions.updateSchedule(id, buildTiming({ firstDate: '2027-01-15' }));
  await oldPhone.advanceTime(DAY_MS);
  await oldPhone.saveLog('2027-01-15');
  await phone.advanceTime(3 * DAY_MS);
  await phone.actions.updateSchedule(
    id,
    buildTiming({ firstDate: '2027-01-14', reminderTime: '09:00' }),
  );
  await phone.restore(await oldPhone.makeBackup());
  expect(listUrgencies(phone)).toEqual(['unconfirmed']);
});
