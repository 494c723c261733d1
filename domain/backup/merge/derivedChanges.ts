import max from 'lodash/max';

import { getSlotId } from '../../schedules/slots';
import type { CollectionName, Collections, RecordOf } from '../../records/collections';
import { createLogIndex } from '../../logs/logIndex';
import { getNextUpdatedAt, getTombstoneId } from '../../records/recordVersions';
import type { SlotContext } from '../../schedules/slotStatus';

export type MergeContext = Pick<SlotContext, 'nowMs' | 'scheduleTimeZone' | 'displayTimeZone'>;

type Dated = { updatedAt: string };

/**
 * Dates a change that the merge derives 1 ms after its `sources`. It then replaces them on every
 * phone, is the same whenever it is derived, and yields to any later change by the user.
 */
export const dateAfter = <Item extends Dated>(record: Item, ...sources: Dated[]): Item => ({
  ...record,
  updatedAt: getNextUpdatedAt(max([record, ...sources].map(({ updatedAt }) => updatedAt)), 0),
});

/**
 * Removes records that the merge has joined with others. Their tombstones have the records' own
 * times, which tells them from the user's deletions.
 */
export function removeJoinedRecords<Name extends CollectionName>(
  collections: Collections,
  name: Name,
  records: RecordOf<Name>[],
): Collections {
  const tombstones = records.map((record) => ({
    id: getTombstoneId(name, record),
    updatedAt: record.updatedAt,
  }));
  const ids = new Set(tombstones.map(({ id }) => id));
  return {
    ...collections,
    [name]: collections[name].filter((record) => !ids.has(getTombstoneId(name, record))),
    tombstones: collections.tombstones.filter(({ id }) => !ids.has(id)).concat(tombstones),
  };
}

export const createSlotContext = (
  { logs, skippedSlots }: Pick<Collections, 'logs' | 'skippedSlots'>,
  { nowMs, scheduleTimeZone, displayTimeZone }: MergeContext,
): SlotContext => ({
  nowMs,
  scheduleTimeZone,
  displayTimeZone,
  logIndex: createLogIndex(logs),
  skippedSlotIds: new Set(skippedSlots.map(getSlotId)),
  unconfirmedSlotIds: [],
  hasLostLogs: false,
});
