import { buildHormone, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { type SampleRecords, seedStorage } from '../../dev/sampleData/seedStorage';
import type { PrepareOptions } from './prepareServices';
import { startStore } from './startStore';

/**
 * Starts a store on Thursday 2027-01-14 at 07:20 in Berlin, with notifications allowed. Unless
 * `records` differ, it has one hormone that is due daily at 08:00 from that day.
 */
export function startStoreWithRecords(records: SampleRecords = {}, options: PrepareOptions = {}) {
  const schedule = buildSchedule(
    { frequency: 'daily', intervalHours: 24, firstDate: '2027-01-14' },
    { createdAt: '2027-01-13T12:00:00.000Z' },
  );
  return startStore({
    permission: 'granted',
    ...options,
    async seed(services) {
      await seedStorage(services.storage, {
        compounds: [buildHormone()],
        schedules: [schedule],
        ...records,
      });
      await options.seed?.(services);
    },
  });
}

export type TestStore = Awaited<ReturnType<typeof startStoreWithRecords>>;

export const listPendingIds = ({ services }: TestStore) =>
  services.notifications.getPendingRequests().map(({ id }) => id);

export const listFiredIds = ({ services }: TestStore) =>
  services.notifications.getFiredRequests().map(({ id }) => id);

export const listDeliveredIds = ({ services }: TestStore) =>
  services.notifications.getDeliveredRequests().map(({ id }) => id);

/** The fire time of a pending request in UTC, or null where it is not pending. */
export function findFireTime({ services }: TestStore, requestId: string) {
  const request = services.notifications.getPendingRequests().find(({ id }) => id === requestId);
  return request ? new Date(request.fireAtMs).toISOString() : null;
}
