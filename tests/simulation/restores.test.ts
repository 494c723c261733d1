import fc from 'fast-check';
import pick from 'lodash/pick';

import { HOUR_MS } from '../../constants/time';
import { buildTiming, buildVial } from '../../dev/sampleData/recordBuilders';
import { toSlotReference } from '../../domain/schedules/slots';
import { listPendingSlots } from '../../domain/schedules/slotStatus';
import { selectSlotContext, selectToday } from '../../store/selectors';
import { PREFERENCE_NAMES } from '../../types/settings';
import { startPhone, toPhone } from '../helpers/phones';
import { getRunCount } from './runCount';

const RESTORE_TIME = '2027-03-01T12:00:00+01:00';
const PRESET_KEYS = ['cyp', 'enan', 'ev'];

const startProPhone = (timestamp?: string) => startPhone(timestamp, { scenario: 'empty,pro' });

const pickItem = (items, number) => items[number % items.length];

function pickRoutine(phone, number) {
  const state = phone.getState();
  const compound = pickItem(
    state.compounds.filter(({ archivedAt }) => !archivedAt),
    number,
  );
  const schedule = compound && phone.findSchedule(compound.id);
  const [slot] = schedule ? listPendingSlots(schedule, 1, selectSlotContext(state)) : [];
  return { compound, schedule, slot: slot && toSlotReference(slot) };
}

const buildTodayTiming = (phone, number) => ({
  firstDate: selectToday(phone.getState()),
  reminderTime: pickItem(['08:00', '20:00'], number),
});

/** Each does nothing where the phone lacks the record that it needs. */
const CHANGES = {
  addRoutine(phone, number) {
    const presetKey = pickItem(PRESET_KEYS, number);
    if (phone.getState().compounds.some((compound) => compound.presetKey === presetKey)) return;
    const id = phone.services.generateId();
    return phone.addRoutine({ id, presetKey }, buildTodayTiming(phone, number));
  },
  changeStrength: ({ actions }, number, { compound }) =>
    compound && actions.updateCompound({ ...compound, concentrationMgPerMl: 100 + number }),
  deleteRoutine: ({ actions }, _number, { compound }) =>
    compound && actions.deleteCompound(compound.id),
  changeSchedule: (phone, number, { schedule }) =>
    schedule &&
    phone.actions.updateSchedule(schedule.id, buildTiming(buildTodayTiming(phone, number))),
  pauseSchedule: ({ actions }, _number, { schedule }) =>
    schedule && actions.pauseSchedule(schedule.id),
  replaceSchedule: async (phone, number, { compound, schedule }) => {
    if (!schedule) return;
    await phone.actions.deleteSchedule(schedule.id);
    await phone.actions.addSchedule(compound.id, buildTiming(buildTodayTiming(phone, number)));
  },
  addLog: (phone, _number, { compound, slot }) =>
    compound &&
    phone.saveLog(null, { id: phone.services.generateId(), compoundId: compound.id, ...slot }),
  editLog({ actions, getState }, number) {
    const log = pickItem(getState().logs, number);
    return log && actions.saveLogs([{ input: { ...log, note: `Note ${number}` } }]);
  },
  deleteLog: ({ actions, getState }, number) =>
    actions.deleteLog(pickItem(getState().logs, number)?.id),
  skipSlot: ({ actions }, _number, { slot }) => slot && actions.skipSlot(slot),
  undoSkip: ({ actions, getState }, number) =>
    actions.undoSkip(pickItem(getState().skippedSlots, number) ?? null),
  addVial: ({ actions, services }, _number, { compound }) =>
    compound &&
    actions.saveVial(
      buildVial({ id: services.generateId(), compoundId: compound.id, totalMl: 10 }),
    ),
  deleteVial: ({ actions, getState }, number) =>
    actions.deleteVial(pickItem(getState().vials, number)?.id),
  changePreference: ({ actions }, number) =>
    actions.updateSettings({ colorScheme: pickItem(['system', 'light', 'dark'], number) }),
};

const CHANGE_LISTS = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(CHANGES), 'addRoutine', 'addLog', 'addLog'),
    number: fc.nat(50),
    // Two phones that wait 0 hours make changes with equal times.
    hourCount: fc.constantFrom(0, 1, 30),
  }),
  { minLength: 2, maxLength: 8 },
);

async function applyChanges(phone, changes) {
  for (const { name, number, hourCount } of changes) {
    await phone.advanceTime(hourCount * HOUR_MS);
    await CHANGES[name](phone, number, pickRoutine(phone, number));
  }
  return phone.makeBackup();
}

/** Two phones that start from the same records and are then changed separately. */
async function divergePhones([sharedChanges, firstChanges, secondChanges]) {
  const first = await startProPhone();
  await first.addRoutine();
  const sharedBackup = await applyChanges(first, sharedChanges);
  const second = await startProPhone(sharedBackup.createdAt);
  await second.advanceTime(HOUR_MS);
  await second.restore(sharedBackup);
  const backups = [
    await applyChanges(first, firstChanges),
    await applyChanges(second, secondChanges),
  ];
  await first.setTime(RESTORE_TIME);
  await second.setTime(RESTORE_TIME);
  return { first, second, backups };
}

const getOutcome = (phone) => ({
  ...phone.listRecords(),
  preferences: pick(phone.getState().settings, 'preferencesUpdatedAt', ...PREFERENCE_NAMES),
});

async function restoreOnNewPhone(backups) {
  const phone = await startPhone(RESTORE_TIME);
  for (const backup of backups) await phone.restore(backup);
  phone.stop();
  return getOutcome(phone);
}

const assertProperty = (runCount, predicate) =>
  fc.assert(fc.asyncProperty(fc.tuple(CHANGE_LISTS, CHANGE_LISTS, CHANGE_LISTS), predicate), {
    seed: 15,
    numRuns: getRunCount(runCount),
  });

async function assertForPhones(runCount, predicate) {
  await assertProperty(runCount, async (changeLists) => {
    const phones = await divergePhones(changeLists);
    await predicate(phones);
    phones.first.stop();
    phones.second.stop();
  });
}

jest.setTimeout(getRunCount(30_000));

test('two phones that restore each other end with the same records', () =>
  assertForPhones(12, async ({ first, second, backups }) => {
    await first.restore(backups[1]);
    await second.restore(backups[0]);
    expect(getOutcome(first)).toEqual(getOutcome(second));
  }));

test('the files of two phones give the same records in either order', () =>
  assertForPhones(6, async ({ backups }) => {
    expect(await restoreOnNewPhone(backups)).toEqual(
      await restoreOnNewPhone([...backups].reverse()),
    );
  }));

test('the files of one phone give its last records in any order', () =>
  assertProperty(5, async (changeLists) => {
    const phone = await startProPhone();
    await phone.addRoutine();
    const backups = [];
    for (const changes of changeLists) backups.push(await applyChanges(phone, changes));
    phone.stop();
    for (const order of ['012', '021', '102', '120', '201', '210']) {
      const orderedBackups = [...order].map((index) => backups[index]);
      expect(await restoreOnNewPhone(orderedBackups)).toEqual(getOutcome(phone));
    }
  }));

test('a repeated restore writes nothing', () =>
  assertForPhones(8, async ({ first, backups }) => {
    for (const backup of backups) await first.restore(backup);
    first.services.storage.writeLog.length = 0;
    for (const backup of backups) await first.restore(backup);
    expect(first.services.storage.writeLog).toEqual([]);
  }));

test('an undone restore leaves the earlier records', () =>
  assertForPhones(6, async ({ first, backups }) => {
    const expected = getOutcome(first);
    await first.restore(backups[1], { revivesDeleted: true });
    await first.undo();
    expect(getOutcome(first)).toEqual(expected);
  }));

test('a restore that is killed at any write is stored whole or not at all', () =>
  assertForPhones(3, async ({ first, backups }) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { values, writeLog } = first.services.storage;
    const storedValues = Object.fromEntries(values);
    const before = getOutcome(first);
    writeLog.length = 0;
    await first.restore(backups[1]);
    const after = getOutcome(first);

    for (let writeCount = 0; writeCount < writeLog.length; writeCount++) {
      const phone = await startPhone(RESTORE_TIME, { scenario: '', storedValues });
      phone.services.storage.killAfterWrites(writeCount);
      await phone.restore(backups[1]).catch(() => {});
      phone.stop();
      phone.services.storage.clearFailures();
      const restarted = toPhone(await phone.restart());
      expect([before, after]).toContainEqual(getOutcome(restarted));
      await restarted.restore(backups[1]);
      expect(getOutcome(restarted)).toEqual(after);
      restarted.stop();
    }
  }));
