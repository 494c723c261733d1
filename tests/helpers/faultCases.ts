import type { FakeServices } from '../../dev/fakeServices';
import {
  buildHormone,
  buildLog,
  buildPeptide,
  buildSchedule,
  buildTiming,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { seedStorage } from '../../dev/sampleData/seedStorage';
import { mapCollections } from '../../domain/records/collections';
import type { AppActions } from '../../store/createAppActions';
import { getPageKey } from '../../store/persistence/storageKeys';
import { STORED_COLLECTION_NAMES } from '../../store/persistence/storedCollections';
import { encodeValue } from '../../store/persistence/storedValue';

const OVERDUE_SLOT = { scheduleId: 'schedule-1', slotKey: '2027-01-11#0' };
const NEXT_SLOT = { scheduleId: 'schedule-1', slotKey: '2027-01-18#0' };
const SKIPPED_SLOT = { scheduleId: 'schedule-2', slotKey: '2027-01-04#0' };
const EVENING_TIMING = buildTiming({ reminderTime: '20:00' });

/** A value under every collection's key: a logged hormone, a paused peptide and an as-needed one. */
export async function seedEveryKey({ storage, billing }: FakeServices) {
  // With Pro, the schedule limit rejects none of `WRITING_ACTIONS`.
  billing.grantSubscription('yearly');
  const { isPro, expiresAt } = await billing.getStatus();
  await seedStorage(storage, {
    ...mapCollections(() => []),
    settings: { isPro, proExpiresAt: expiresAt },
    compounds: [
      buildHormone(),
      buildPeptide({ id: 'compound-2' }),
      buildPeptide({ id: 'compound-3', name: 'TB-500', siteIds: ['flank-L'] }),
    ],
    schedules: [
      buildSchedule(),
      buildSchedule({}, { id: 'schedule-2', compoundId: 'compound-2', active: false }),
    ],
    sites: [
      {
        id: 'site-1',
        name: 'Calf',
        side: null,
        order: 0,
        locationKey: null,
        archivedAt: null,
      },
    ],
    vials: [buildVial({ totalMl: 10 }), buildVial({ id: 'vial-2', compoundId: 'compound-2' })],
    skippedSlots: [{ ...SKIPPED_SLOT, createdAt: '2027-01-04T07:00:00.000Z' }],
    snoozedSlots: [{ ...NEXT_SLOT, snoozedUntil: '2027-01-18T08:00:00.000Z' }],
    logs: [
      buildLog({
        scheduleId: 'schedule-1',
        slotKey: '2027-01-04#0',
        vialId: 'vial-1',
        siteId: 'site-1',
      }),
    ],
  });
}

/** Every action that writes records, applied to those of `seedEveryKey`. */
export const WRITING_ACTIONS: [string, (actions: AppActions) => Promise<unknown>][] =
  Object.entries({
    addRoutine: (actions) =>
      actions.addRoutine(buildHormone({ id: 'compound-4', siteIds: ['hip-L'] }), EVENING_TIMING),
    updateCompound: (actions) => actions.updateCompound(buildHormone({ siteIds: ['hip-R'] })),
    'deleteCompound with logs': (actions) => actions.deleteCompound('compound-1'),
    'deleteCompound without logs': (actions) => actions.deleteCompound('compound-2'),
    addSchedule: (actions) => actions.addSchedule('compound-3', EVENING_TIMING),
    updateSchedule: (actions) => actions.updateSchedule('schedule-1', EVENING_TIMING),
    pauseSchedule: (actions) => actions.pauseSchedule('schedule-1'),
    resumeSchedule: (actions) => actions.resumeSchedule('schedule-2', EVENING_TIMING),
    deleteSchedule: (actions) => actions.deleteSchedule('schedule-1'),
    skipSlot: (actions) => actions.skipSlot(OVERDUE_SLOT),
    undoSkip: (actions) => actions.undoSkip(SKIPPED_SLOT),
    snoozeSlots: (actions) => actions.snoozeSlots([OVERDUE_SLOT], 30),
    'saveLogs of a new log': (actions) =>
      actions.saveLogs([{ input: buildLog({ id: 'log-2', ...OVERDUE_SLOT }) }]),
    'saveLogs of an edit': (actions) => actions.saveLogs([{ input: buildLog({ note: 'Edited' }) }]),
    deleteLog: (actions) => actions.deleteLog('log-1'),
    saveSite: (actions) =>
      actions.saveSite({ id: 'site-2', name: 'Forearm', side: 'L' }, ['compound-1']),
    enableSite: (actions) => actions.enableSite('hip-L', ['compound-1']),
    restSite: (actions) => actions.restSite('thigh-L', ['compound-1']),
    removeSiteFromRotations: (actions) =>
      actions.removeSiteFromRotations('thigh-L', ['compound-1']),
    restoreRotations: (actions) => actions.restoreRotations([buildHormone({ siteIds: ['hip-R'] })]),
    selectRotationSites: (actions) => actions.selectRotationSites('compound-1', ['hip-R']),
    reorderRotation: (actions) => actions.reorderRotation('compound-1', ['thigh-R', 'thigh-L']),
    deleteSite: (actions) => actions.deleteSite('site-1'),
    saveVial: (actions) => actions.saveVial(buildVial({ id: 'vial-3', totalMl: 5 })),
    correctVial: (actions) => actions.correctVial('vial-1', 4),
    setVialArchived: (actions) => actions.setVialArchived('vial-1', true),
    deleteVial: (actions) => actions.deleteVial('vial-2'),
    updateSettings: (actions) => actions.updateSettings({ colorScheme: 'dark' }),
  });

export const STORAGE_KEYS = STORED_COLLECTION_NAMES.map((name) => getPageKey(name));

export const VALUE_MUTATIONS: Record<string, (text: string) => string> = {
  'truncated JSON': (text) => text.slice(0, -20),
  null: () => 'null',
  'the wrong type': () => '{"version":1,"records":"text"}',
  'one invalid record': (text) => encodeValue([{ id: 7 }, ...JSON.parse(text).records]),
  'a newer version': (text) => text.replace(/"version":\d+/, '"version":99'),
};

/** Applies one of `VALUE_MUTATIONS` to a stored value and returns the result. */
export function mutateValue({ storage }: FakeServices, key: string, mutationName: string): string {
  const text = VALUE_MUTATIONS[mutationName](storage.values.get(key));
  storage.values.set(key, text);
  return text;
}
