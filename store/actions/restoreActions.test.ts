import { buildTiming, buildVial } from '../../dev/sampleData/recordBuilders';
import { getTodayPlan } from '../../domain/history/today';
import { calculateVolumeMl } from '../../domain/logs/volume';
import { BACKUP } from '../../tests/helpers/backupFixture';
import { mutateValue } from '../../tests/helpers/faultCases';
import { startPhone, toPhone } from '../../tests/helpers/phones';
import { listPendingIds } from '../../tests/helpers/startStoreWithRecords';
import { selectSlotContext } from '../selectors';

const LATER = '2027-01-14T12:00:00+01:00';

async function startPhoneWithRoutine() {
  const phone = await startPhone();
  await phone.addRoutine();
  return phone;
}

async function restartWithDamage(phone, key) {
  mutateValue(phone.services, key, 'truncated JSON');
  return toPhone(await phone.restart());
}

const listIds = (records) => records.map(({ id }) => id);

const getDueItem = ({ getState }) =>
  getTodayPlan(getState(), selectSlotContext(getState())).dueItems[0];

describe('the later change wins', () => {
  async function makeTwoBackups() {
    const phone = await startPhoneWithRoutine();
    await phone.saveLog('2027-01-14');
    const first = await phone.makeBackup();
    const { compounds, logs } = phone.getState();
    await phone.actions.updateCompound({ ...compounds[0], concentrationMgPerMl: 250 });
    const timing = buildTiming({ firstDate: '2027-01-14', reminderTime: '20:00' });
    await phone.actions.updateSchedule(phone.findSchedule().id, timing);
    await phone.actions.saveLogs([{ input: { ...logs[0], note: 'Sore' } }]);
    return { phone, first, second: await phone.makeBackup() };
  }

  test.each([
    ['first', 'second'],
    ['second', 'first'],
  ])('restoring the %s backup and then the %s gives the later values', async (...order) => {
    const backups = await makeTwoBackups();
    const phone = await startPhone(LATER);
    for (const name of order) await phone.restore(backups[name]);
    expect(phone.getState()).toMatchObject({
      compounds: [{ concentrationMgPerMl: 250 }],
      schedules: [{ reminderTime: '20:00' }],
      logs: [{ note: 'Sore' }],
    });
  });

  test('100 mg are 0.40 ml after the backup with the later strength', async () => {
    const { first, second } = await makeTwoBackups();
    const phone = await startPhone(LATER);
    for (const backup of [first, second]) await phone.restore(backup);
    expect(calculateVolumeMl(100, phone.getState().compounds[0].concentrationMgPerMl)).toBe(0.4);
  });

  test('the plan counts what a later backup changes', async () => {
    const { first, second } = await makeTwoBackups();
    const phone = await startPhone(LATER);
    await phone.restore(first);
    expect(phone.planRestore(second).counts.logs).toEqual({
      added: 0,
      changed: 1,
      removed: 0,
      kept: 0,
    });
  });

  test('the plan counts what stays because the phone has a later version', async () => {
    const { phone, first } = await makeTwoBackups();
    expect(phone.planRestore(first)).toMatchObject({
      changesRecords: false,
      counts: { compounds: { kept: 1 }, schedules: { kept: 1 }, logs: { kept: 1 } },
    });
  });

  test('each preference takes its own later value', async () => {
    const oldPhone = await startPhone();
    await oldPhone.actions.updateSettings({ colorScheme: 'dark', timeFormat: '12h' });
    const phone = await startPhone(LATER);
    await phone.actions.updateSettings({ timeFormat: '24h' });
    await phone.restore(await oldPhone.makeBackup());
    expect(phone.getState().settings).toMatchObject({ colorScheme: 'dark', timeFormat: '24h' });
  });
});

describe('deletions', () => {
  test('an undone skip stays undone, with its reminder', async () => {
    const phone = await startPhoneWithRoutine();
    const slot = { scheduleId: phone.findSchedule().id, slotKey: '2027-01-21#0' };
    await phone.actions.skipSlot(slot);
    const backup = await phone.makeBackup();
    await phone.actions.undoSkip(slot);
    await phone.restore(backup);
    expect(phone.getState().skippedSlots).toEqual([]);
    expect(listPendingIds(phone)).toContain(`reminder/${slot.scheduleId}/2027-01-21#0`);
  });

  test('an entry that was deleted and logged again is there once', async () => {
    const phone = await startPhoneWithRoutine();
    await phone.actions.saveVial(buildVial({ totalMl: 10 }));
    await phone.saveLog('2027-01-14', { id: 'mistyped', vialId: 'vial-1' });
    const backup = await phone.makeBackup();
    await phone.actions.deleteLog('mistyped');
    await phone.saveLog('2027-01-14', { id: 'corrected', vialId: 'vial-1' });
    await phone.restore(backup);
    expect(listIds(phone.getState().logIndex.byVialId.get('vial-1'))).toEqual(['corrected']);
  });

  test('an entry that the other phone deleted later is removed', async () => {
    const oldPhone = await startPhoneWithRoutine();
    await oldPhone.saveLog('2027-01-14');
    const phone = await startPhone(LATER);
    await phone.restore(await oldPhone.makeBackup());
    await oldPhone.actions.deleteLog('log-1');
    const backup = await oldPhone.makeBackup();
    expect(phone.planRestore(backup).counts.logs.removed).toBe(1);
    await phone.restore(backup);
    expect(phone.getState().logs).toEqual([]);
  });

  test('a routine that the other phone deleted stays where this phone has logged it', async () => {
    const oldPhone = await startPhoneWithRoutine();
    const phone = await startPhone();
    await phone.restore(await oldPhone.makeBackup());
    await phone.saveLog('2027-01-14');
    await oldPhone.actions.deleteCompound('compound-1');
    await phone.restore(await oldPhone.makeBackup());
    expect(phone.getState()).toMatchObject({
      compounds: [{ name: 'Testosterone cypionate' }],
      schedules: [{ active: true }],
    });
  });

  test('a routine that the other phone deleted keeps its name where this phone has a skip', async () => {
    const oldPhone = await startPhoneWithRoutine();
    const phone = await startPhone();
    await phone.restore(await oldPhone.makeBackup());
    await phone.actions.skipSlot({ scheduleId: phone.findSchedule().id, slotKey: '2027-01-14#0' });
    await oldPhone.actions.deleteCompound('compound-1');
    await phone.restore(await oldPhone.makeBackup());
    expect(phone.getState().compounds).toMatchObject([{ name: 'Testosterone cypionate' }]);
  });

  describe.each([
    ['with', true],
    ['without', false],
  ])('a routine %s entries that was deleted by mistake', (_label, hasLog) => {
    async function deleteRoutine() {
      const phone = await startPhoneWithRoutine();
      await phone.actions.saveVial(buildVial({ totalMl: 10 }));
      if (hasLog) await phone.saveLog('2027-01-14');
      const backup = await phone.makeBackup();
      const reminderIds = listPendingIds(phone).filter((id) => id.startsWith('reminder/'));
      await phone.actions.deleteCompound('compound-1');
      return { phone, backup, reminderIds };
    }

    test('stays deleted by default', async () => {
      const { phone, backup } = await deleteRoutine();
      await phone.restore(backup);
      expect(listPendingIds(phone)).toEqual([]);
    });

    test('is still offered after a restore that left it deleted', async () => {
      const { phone, backup } = await deleteRoutine();
      await phone.restore(backup);
      expect(listIds(phone.planRestore(backup).deleted.compounds)).toEqual(['compound-1']);
    });

    test('comes back on request, with its vial and reminders', async () => {
      const { phone, backup, reminderIds } = await deleteRoutine();
      await phone.restore(backup, { revivesDeleted: true });
      expect(phone.getState()).toMatchObject({
        compounds: [{ archivedAt: null }],
        vials: [{ archivedAt: null }],
        tombstones: [],
      });
      expect(listPendingIds(phone)).toEqual(expect.arrayContaining(reminderIds));
    });
  });
});

describe('undo', () => {
  test('returns to the earlier records and settings, without a tombstone', async () => {
    const phone = await startPhone(LATER);
    await phone.addRoutine();
    await phone.waitUntilIdle();
    const expected = { ...phone.listRecords(), settings: phone.getState().settings };
    await phone.restore(BACKUP);
    await phone.undo();
    const restarted = toPhone(await phone.restart());
    expect({ ...restarted.listRecords(), settings: restarted.getState().settings }).toEqual(
      expected,
    );
  });

  test('lets the same file be restored again', async () => {
    const phone = await startPhone();
    await phone.restore(BACKUP);
    const expected = phone.listRecords();
    await phone.undo();
    await phone.restore(BACKUP);
    expect(phone.listRecords()).toEqual(expected);
  });

  test('keeps an entry that was logged since, and its compound', async () => {
    const phone = await startPhone();
    await phone.restore(BACKUP);
    await phone.saveLog(null, { id: 'new-log', compoundId: 'testosterone' });
    await phone.undo();
    expect(phone.getState()).toMatchObject({
      logs: [{ id: 'new-log' }],
      compounds: [{ id: 'testosterone' }],
    });
  });

  test('stays possible after a restore that changed nothing', async () => {
    const phone = await startPhone();
    await phone.restore(BACKUP);
    await phone.restore(BACKUP);
    await phone.undo();
    expect(phone.getState().logs).toEqual([]);
  });

  test('brings nothing back after Delete all data', async () => {
    const phone = await startPhoneWithRoutine();
    await phone.restore(BACKUP);
    await phone.actions.deleteAllData();
    await phone.undo();
    expect(phone.getState().compounds).toEqual([]);
  });
});

describe('a slot that fell due after the backup', () => {
  async function restoreOnFriday(backupTime) {
    const oldPhone = await startPhoneWithRoutine();
    await oldPhone.setTime(backupTime);
    const phone = await startPhone('2027-01-15T12:00:00+01:00');
    await phone.restore(await oldPhone.makeBackup());
    return phone;
  }

  test('is asked about instead of shown as overdue', async () => {
    const phone = await restoreOnFriday('2027-01-14T07:30:00+01:00');
    expect(getDueItem(await phone.restart())).toMatchObject({
      urgency: 'unconfirmed',
      question: { type: 'afterBackup' },
      slot: { status: 'due' },
    });
  });

  test('is overdue once the user says that it was not injected', async () => {
    const phone = await restoreOnFriday('2027-01-14T07:30:00+01:00');
    const slot = { scheduleId: phone.findSchedule().id, slotKey: '2027-01-14#0' };
    await phone.actions.confirmUnloggedSlot(slot);
    expect(getDueItem(phone)).toMatchObject({ urgency: 'overdue', question: null });
  });

  test('differs from one that was unlogged when the backup was made', async () => {
    const phone = await restoreOnFriday('2027-01-15T11:00:00+01:00');
    expect(getDueItem(phone)).toMatchObject({ urgency: 'overdue', question: null });
  });
});

describe('after damage', () => {
  test('a restore brings back the sites', async () => {
    const phone = await startPhone();
    await phone.restore(BACKUP);
    const damagedPhone = await restartWithDamage(phone, 'pinwheel:sites');
    await damagedPhone.restore(BACKUP);
    expect(damagedPhone.listRecords().sites).toEqual(phone.listRecords().sites);
  });

  test('a restore brings back the preferences', async () => {
    const phone = await startPhoneWithRoutine();
    await phone.actions.updateSettings({ colorScheme: 'dark' });
    const backup = await phone.makeBackup();
    const damagedPhone = await restartWithDamage(phone, 'pinwheel:settings');
    await damagedPhone.restore(backup);
    expect(damagedPhone.getState().settings.colorScheme).toBe('dark');
  });

  test('a restore replaces the placeholder of a compound', async () => {
    const phone = await startPhoneWithRoutine();
    const backup = await phone.makeBackup();
    const damagedPhone = await restartWithDamage(phone, 'pinwheel:compounds');
    await damagedPhone.restore(backup);
    expect(damagedPhone.getState().compounds).toMatchObject([{ name: 'Testosterone cypionate' }]);
  });

  async function restoreLostLogs() {
    const phone = await startPhoneWithRoutine();
    await phone.saveLog('2027-01-14');
    await phone.setTime('2027-01-22T12:00:00+01:00');
    const backup = await phone.makeBackup();
    const damagedPhone = await restartWithDamage(phone, 'pinwheel:logs:0');
    await damagedPhone.restore(backup);
    return damagedPhone;
  }

  test('a restore of the entries clears the notice', async () => {
    const phone = await restoreLostLogs();
    expect(phone.getState().storageProblems).toMatchObject([{ isAcknowledged: true }]);
  });

  test('a restore of the entries shows the overdue injection', async () => {
    const phone = await restoreLostLogs();
    expect(getDueItem(await phone.restart()).urgency).toBe('overdue');
  });
});

test('a lost entry that the backup lacks is asked about, although nothing is restored', async () => {
  const phone = await startPhoneWithRoutine();
  const backup = await phone.makeBackup();
  await phone.saveLog('2027-01-14');
  await phone.setTime(LATER);
  const damagedPhone = await restartWithDamage(phone, 'pinwheel:logs:0');
  await damagedPhone.restore(backup);
  expect(getDueItem(damagedPhone).question).toMatchObject({ type: 'afterBackup' });
});

describe('on a new phone', () => {
  test('a schedule that was paused after Pro lapsed can be resumed', async () => {
    const oldPhone = await startPhone(undefined, { scenario: 'empty,pro' });
    await oldPhone.addRoutine();
    await oldPhone.addRoutine({ id: 'compound-2', presetKey: 'enan' });
    await oldPhone.actions.pauseSchedule(oldPhone.findSchedule('compound-2').id);
    oldPhone.services.billing.getStatus = async () => ({ isPro: false, expiresAt: null });
    await oldPhone.actions.refreshBillingStatus();
    const phone = await startPhone(LATER);
    await phone.restore(await oldPhone.makeBackup());
    const schedule = phone.findSchedule('compound-2');
    await phone.actions.resumeSchedule(schedule.id, schedule);
    expect(phone.findSchedule('compound-2').active).toBe(true);
  });

  test('analytics that were off stay off, and the restore sends no event', async () => {
    const oldPhone = await startPhoneWithRoutine();
    await oldPhone.actions.updateSettings({ analyticsEnabled: false });
    const backup = await oldPhone.makeBackup();
    const phone = await startPhone(LATER);
    phone.services.telemetry.events.length = 0;
    await phone.restore(backup);
    expect(phone.getState().settings.analyticsEnabled).toBe(false);
    expect(phone.services.telemetry.events).toEqual([]);
  });

  test('a backup does not turn analytics on', async () => {
    const phone = await startPhone();
    await phone.actions.updateSettings({ analyticsEnabled: false });
    await phone.restore(BACKUP);
    expect(phone.getState().settings.analyticsEnabled).toBe(false);
  });

  test('a compound that the file refers to and lacks gets a placeholder', async () => {
    const phone = await startPhone();
    await phone.restore({ ...BACKUP, compounds: BACKUP.compounds.filter(({ id }) => id !== 'pt') });
    expect(phone.getState().compounds.at(-1)).toMatchObject({ id: 'pt', name: '' });
  });
});
