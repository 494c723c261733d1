import type { Clock } from '../services/clock';
import { getPageKey } from '../store/persistence/storageKeys';
import type { FakeServices } from './fakeServices';
import { createLargeMeasurements, createMeasuringUser } from './sampleData/sampleMeasurements';
import { createLargeCountingUser } from './sampleData/countingUser';
import { createCycleUser } from './sampleData/cycleUser';
import { createPlanUser } from './sampleData/planUser';
import {
  createEndedScheduleUser,
  createHormoneUser,
  createSeveralOverdueUser,
  createTogetherUser,
  createLargeHistory,
  createLongNameUser,
  createMixedTogetherUser,
  createMixedUser,
  createOverdueUser,
  createPeptideUser,
  createSupplyUser,
  createVialStateUser,
} from './sampleData/sampleUsers';
import { seedSnapshot } from './sampleData/seedSnapshot';
import { type SampleRecords, seedStorage } from './sampleData/seedStorage';

export const SAMPLE_BACKUP_KEY = '7c41e0b9a25d38f6c90b14de6a7f5283';

/** Seeds or breaks the services before `App` mounts. */
type Scenario = (services: FakeServices, searchParams: URLSearchParams) => void | Promise<void>;

/** Takes its size from the `logs` parameter, and its random numbers from `seed`. */
const createLargeScenario =
  (createRecords: (clock: Clock, logCount: number, seed: number) => SampleRecords): Scenario =>
  ({ storage, clock }, searchParams) => {
    const logCount = Number(searchParams.get('logs') ?? 20_000);
    const seed = Number(searchParams.get('seed') ?? 1);
    return seedStorage(storage, createRecords(clock, logCount, seed));
  };

const SCENARIOS: Record<string, Scenario> = {
  empty: ({ storage }) => seedStorage(storage),
  hormone: ({ storage, clock }) => seedStorage(storage, createHormoneUser(clock)),
  mixed: ({ storage, clock }) => seedStorage(storage, createMixedUser(clock)),
  peptides: ({ storage, clock }) => seedStorage(storage, createPeptideUser(clock)),
  together: ({ storage, clock }) => seedStorage(storage, createTogetherUser(clock)),
  mixedTogether: ({ storage, clock }) => seedStorage(storage, createMixedTogetherUser(clock)),
  overdue: ({ storage, clock }) => seedStorage(storage, createOverdueUser(clock)),
  severalOverdue: ({ storage, clock }) => seedStorage(storage, createSeveralOverdueUser(clock)),
  endedSchedule: ({ storage, clock }) => seedStorage(storage, createEndedScheduleUser(clock)),
  vials: ({ storage, clock }) => seedStorage(storage, createVialStateUser(clock)),
  supplies: ({ storage, clock }) => seedStorage(storage, createSupplyUser(clock)),
  measurements: ({ storage, clock }) => seedStorage(storage, createMeasuringUser(clock)),
  hormoneMeasurements: ({ storage, clock }) =>
    seedStorage(storage, createMeasuringUser(clock, { hasPeptide: false })),
  largeMeasurements: ({ storage, clock }) => seedStorage(storage, createLargeMeasurements(clock)),
  plans: ({ storage, clock }) => seedStorage(storage, createPlanUser(clock)),
  cycles: ({ storage, clock }) => seedStorage(storage, createCycleUser(clock)),
  withoutVials({ storage, clock }) {
    const { logs, ...records } = createHormoneUser(clock);
    const unlinkedLogs = logs.map((log) => ({ ...log, vialId: null }));
    return seedStorage(storage, { ...records, logs: unlinkedLogs, vials: [] });
  },
  longNames: ({ storage, clock }) => seedStorage(storage, createLongNameUser(clock)),
  large: createLargeScenario(createLargeHistory),
  largeCounting: createLargeScenario(createLargeCountingUser),
  locked: ({ storage }) => seedStorage(storage, { settings: { appLockEnabled: true } }),
  timeZoneChanged: ({ storage }) =>
    seedStorage(storage, { settings: { reminderTimeZone: 'Atlantic/Azores' } }),
  awayFromHome: ({ storage }) =>
    seedStorage(storage, { settings: { homeTimeZone: 'Europe/London' } }),
  loggedAbroad({ storage, clock }) {
    const { logs, ...records } = createHormoneUser(clock);
    const lastLogs = logs.splice(-2).map((log) => ({ ...log, timeZone: 'America/New_York' }));
    return seedStorage(storage, { ...records, logs: [...logs, ...lastLogs] });
  },
  recentBackup: ({ storage, clock }) =>
    seedStorage(storage, { settings: { lastBackupAt: new Date(clock.getNowMs()).toISOString() } }),
  plainBackups: ({ storage }) => seedStorage(storage, { settings: { isBackupEncrypted: false } }),
  encryptedBackups: ({ storage }) =>
    seedStorage(storage, { settings: { isBackupEncrypted: true, backupKey: SAMPLE_BACKUP_KEY } }),
  snapshot: seedSnapshot,
  unreadableSnapshot: ({ snapshotFiles }) => snapshotFiles.failCalls('readText'),
  storageWiped: ({ storage }) => storage.values.clear(),
  corruptLogs: ({ storage }) =>
    storage.writeValue(getPageKey('logs'), '{"version":1,"records":[{"id'),
  newerLogs: ({ storage }) => storage.writeValue(getPageKey('logs'), '{"version":99}'),
  unreadableLogs: ({ storage }) => storage.failReads(getPageKey('logs')),
  notificationsGranted: ({ notifications }) => notifications.setPermission('granted'),
  notificationsDenied: ({ notifications }) => notifications.setPermission('denied'),
  exactAlarmsOff: ({ notifications }) => notifications.setExactAlarmsAllowed(false),
  schedulingFails: ({ notifications }) => notifications.failCalls('schedule'),
  billingUnavailable: ({ billing }) => billing.setFailure('unavailable'),
  billingCancelled: ({ billing }) => billing.setFailure('cancelled'),
  billingPending: ({ billing }) => billing.setFailure('pending'),
  billingTimeout: ({ billing }) => billing.setFailure('timeout'),
  pricesLoadForever({ billing }) {
    billing.getPlans = () => new Promise(() => {});
  },
  purchaseRunsForever({ billing }) {
    billing.purchase = () => new Promise(() => {});
  },
  paywallCrashes({ billing }) {
    billing.getPlans = () => {
      throw new Error('Simulated crash in the Paywall');
    };
  },
  noTrial: ({ billing }) => billing.setTrialEligibility(false),
  pro: ({ billing }) => billing.grantSubscription('yearly'),
  writesFail: ({ storage }) => storage.failAllWrites(),
  authenticationFails: ({ authentication }) => authentication.setResult('failure'),
};

/** Runs the comma-separated scenarios of the `scenario` parameter, from left to right. */
export async function applyScenarios(
  services: FakeServices,
  searchParams: URLSearchParams,
): Promise<void> {
  const names = (searchParams.get('scenario') ?? '').split(',').filter(Boolean);
  for (const name of names) await getScenario(name)(services, searchParams);
}

function getScenario(name: string): Scenario {
  const scenario = Object.hasOwn(SCENARIOS, name) && SCENARIOS[name];
  if (scenario) return scenario;
  const knownNames = Object.keys(SCENARIOS).join(', ');
  throw new Error(`Unknown scenario "${name}". The scenarios are: ${knownNames}.`);
}
