import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import {
  buildHormone,
  buildLog,
  buildPeptide,
  buildSchedule,
} from '../../dev/sampleData/recordBuilders';
import { BACKUP } from '../../tests/helpers/backupFixture';
import type { LocalRecords } from './backup';
import { mergeBackup } from './backupMerge';
import { mapCollections } from '../records/collections';
import { listRotationSites } from '../sites/rotation';
import { addMissingBuiltInSites } from '../sites/siteCatalog';
import { listSlots } from '../schedules/slots';

const TESTOSTERONE_SCHEDULE_ID = '00000000-0000-4000-8000-000000000001';
const OTHER_COMPOUND = buildPeptide({ id: 'other', siteIds: ['flank-L'] });
const OTHER_SCHEDULE = buildSchedule({}, { id: 'other-schedule', compoundId: 'other' });

function mergeIntoPhone(records: Partial<LocalRecords>, backup = BACKUP) {
  const phone = {
    ...mapCollections(() => []),
    sites: addMissingBuiltInSites([]),
    settings: DEFAULT_SETTINGS,
    nowMs: Date.parse('2027-02-01T12:00:00Z'),
    displayTimeZone: 'Europe/Berlin',
    ...records,
  };
  return mergeBackup(phone, backup);
}

const listActiveCompoundIds = ({ schedules }: ReturnType<typeof mergeBackup>) =>
  schedules.filter(({ active }) => active).map(({ compoundId }) => compoundId);

describe('on a phone without compounds', () => {
  test('takes the preferences of the file', () => {
    const backup = { ...BACKUP, schedules: [] };
    expect(mergeIntoPhone({}, backup).settings).toEqual({
      ...DEFAULT_SETTINGS,
      ...BACKUP.preferences,
    });
  });

  test('takes the sites of the file', () => {
    expect(mergeIntoPhone({}).sites).toEqual(BACKUP.sites);
  });

  test('keeps a site that only the phone has, at the end of the list', () => {
    const ownSite = { ...BACKUP.sites[0]!, id: 'own', name: 'Forearm', locationKey: null };
    expect(mergeIntoPhone({ sites: [ownSite] }).sites.at(-1)).toMatchObject({
      id: 'own',
      order: 18,
    });
  });

  test('adds active schedules as active', () => {
    expect(listActiveCompoundIds(mergeIntoPhone({}))).toEqual(['testosterone', 'bpc']);
  });

  test('adds a placeholder for a compound that the file refers to and lacks', () => {
    const compounds = BACKUP.compounds.filter(({ id }) => id !== 'pt');
    expect(mergeIntoPhone({}, { ...BACKUP, compounds }).compounds.at(-1)).toMatchObject({
      id: 'pt',
      name: '',
    });
  });
});

describe('on a phone with compounds', () => {
  test('keeps the preferences of the phone, even where the file has all of its compounds', () => {
    expect(mergeIntoPhone({ compounds: BACKUP.compounds }).settings).toBe(DEFAULT_SETTINGS);
  });

  test('keeps the version of a record that the phone has', () => {
    const compound = buildPeptide({ id: 'bpc', name: 'Renamed' });
    const { compounds } = mergeIntoPhone({ compounds: [compound] });
    expect(compounds.filter(({ id }) => id === 'bpc')).toEqual([compound]);
  });

  test('replaces a placeholder with the compound of the file', () => {
    const placeholder = buildPeptide({ id: 'bpc', name: '' });
    const { compounds } = mergeIntoPhone({ compounds: [OTHER_COMPOUND, placeholder] });
    expect(compounds.filter(({ id }) => id === 'bpc')).toMatchObject([{ name: 'BPC-157' }]);
  });

  test('gives an added compound its built-in and own sites, without the deleted one', () => {
    const { compounds, sites } = mergeIntoPhone({ compounds: [OTHER_COMPOUND] });
    const compound = compounds.find(({ id }) => id === 'bpc')!;
    expect(listRotationSites(compound, sites).map(({ id }) => id)).toEqual([
      'lowerAbdomen-L',
      'lowerAbdomen-R',
      'site-calf',
    ]);
  });

  test('leaves the rotation of a compound on the phone as it was', () => {
    const { compounds } = mergeIntoPhone({ compounds: [OTHER_COMPOUND] });
    expect(compounds[0]).toEqual(OTHER_COMPOUND);
  });

  test('adds schedules as active while the schedule of the phone is paused', () => {
    const schedules = [{ ...OTHER_SCHEDULE, active: false }];
    const merged = mergeIntoPhone({ compounds: [OTHER_COMPOUND], schedules });
    expect(listActiveCompoundIds(merged)).toEqual(['testosterone', 'bpc']);
  });

  test('archives an added schedule whose compound has a schedule', () => {
    const { schedules } = mergeIntoPhone({
      compounds: [buildHormone({ id: 'testosterone' })],
      schedules: [buildSchedule({}, { compoundId: 'testosterone' })],
    });
    const currentSchedules = schedules.filter(
      ({ compoundId, archivedAt }) => compoundId === 'testosterone' && !archivedAt,
    );
    expect(currentSchedules).toMatchObject([{ id: 'schedule-1' }]);
  });

  test('archives an added schedule whose compound was deleted on the phone', () => {
    const compound = buildHormone({ id: 'testosterone', archivedAt: '2027-01-20T00:00:00.000Z' });
    expect(listActiveCompoundIds(mergeIntoPhone({ compounds: [compound] }))).toEqual(['bpc']);
  });

  test('adds no snooze to a schedule that the phone has', () => {
    const schedules = BACKUP.schedules.map((schedule) => ({ ...schedule, notificationIds: [] }));
    expect(mergeIntoPhone({ compounds: BACKUP.compounds, schedules }).snoozedSlots).toEqual([]);
  });
});

describe('on a phone with an active schedule', () => {
  const records = { compounds: [OTHER_COMPOUND], schedules: [OTHER_SCHEDULE] };

  test('adds schedules as paused', () => {
    expect(listActiveCompoundIds(mergeIntoPhone(records))).toEqual(['other']);
  });

  test('keeps the slots of a paused schedule up to the day of the backup', () => {
    const schedule = mergeIntoPhone(records).schedules.find(
      ({ id }) => id === TESTOSTERONE_SCHEDULE_ID,
    )!;
    const range = { fromMs: Date.parse('2027-01-01'), toMs: Date.parse('2027-03-01') };
    expect(listSlots(schedule, range, 'Europe/Berlin').map(({ key }) => key)).toEqual([
      '2027-01-04#0',
      '2027-01-11#0',
    ]);
  });
});

describe('a slot holds one log', () => {
  const slotLog = buildLog({
    id: 'other-log',
    compoundId: 'testosterone',
    scheduleId: TESTOSTERONE_SCHEDULE_ID,
    slotKey: '2027-01-04#0',
  });

  test('adds a log as unscheduled where the phone has filled its slot', () => {
    const { logs } = mergeIntoPhone({ logs: [slotLog] });
    expect(logs[1]).toMatchObject({ id: 'log-1', scheduleId: null, slotKey: null });
  });

  test('adds a log as unscheduled where an earlier log of the file fills its slot', () => {
    const { logs } = mergeIntoPhone({}, { ...BACKUP, logs: [...BACKUP.logs, slotLog] });
    expect(logs.at(-1)).toMatchObject({ id: 'other-log', scheduleId: null, slotKey: null });
  });
});

test('a backup with more active schedules than the free plan allows counts as an ended Pro', () => {
  const backup = { ...BACKUP, schedules: [buildSchedule(), OTHER_SCHEDULE] };

  expect(mergeIntoPhone({}, backup).settings).toMatchObject({
    isPro: false,
    proEndedAt: BACKUP.createdAt,
  });
});

test('a backup with one active schedule does not count as an ended Pro', () => {
  const backup = { ...BACKUP, schedules: [buildSchedule()] };

  expect(mergeIntoPhone({}, backup).settings.proEndedAt).toBeNull();
});
