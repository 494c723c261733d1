import sortBy from 'lodash/sortBy';

import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import type { Observation } from '../../types/observation';
import type { Schedule } from '../../types/schedule';
import type { SlotReference, SlotStatus, TimeRange, TrackedSlot } from '../../types/slot';
import { listLogs } from '../logs/logGroup';
import { getLogGroup } from '../logs/logIndex';
import { getSlotId, toSlotReference } from '../schedules/slots';
import { listTrackedSlots, type SlotContext } from '../schedules/slotStatus';
import { getDateRange } from '../time/localTime';
import type { PlanChangeEntry } from './planChangeEntries';

type EntryFields = { id: string; compoundId: string; instantMs: number };

export type LogEntry = EntryFields & { status: 'logged'; log: InjectionLog };

export type SlotEntry = EntryFields & {
  status: Exclude<SlotStatus, 'logged'>;
  slot: SlotReference;
};

export type PlannedLogEntry = EntryFields & { status: 'loggedOnOtherDay'; log: InjectionLog };

/** A log at the time it was taken, or a slot at the time it is due. */
export type TimelineEntry = LogEntry | SlotEntry | PlannedLogEntry;

export type ObservationEntry = {
  id: string;
  instantMs: number;
  status: 'observed';
  observation: Observation;
};

export type HistoryEntry = TimelineEntry | ObservationEntry | PlanChangeEntry;

/** Without a `compoundId`, every compound is included. */
export type CompoundFilter = { compoundId?: string | null };

export const filterSchedules = (schedules: readonly Schedule[], { compoundId }: CompoundFilter) =>
  schedules.filter((schedule) => !compoundId || schedule.compoundId === compoundId);

export const filterLogs = (
  { logIndex }: Pick<SlotContext, 'logIndex'>,
  { compoundId }: CompoundFilter,
) => (compoundId ? getLogGroup(logIndex.byCompoundId, compoundId) : logIndex.all);

export const toLogEntry = (log: InjectionLog): LogEntry => ({
  id: log.id,
  compoundId: log.compoundId,
  instantMs: Date.parse(log.takenAt),
  status: 'logged',
  log,
});

export const toObservationEntry = (observation: Observation): ObservationEntry => ({
  id: observation.id,
  instantMs: Date.parse(observation.takenAt),
  status: 'observed',
  observation,
});

/** `entries` and those of `observations` that are in `range`, earliest first. */
export const addObservationEntries = (
  entries: HistoryEntry[],
  observations: readonly Observation[],
  range: TimeRange,
): HistoryEntry[] =>
  sortBy([...listLogs(observations, range).map(toObservationEntry), ...entries], 'instantMs');

/** Null for a logged slot, which its log represents. */
function toSlotEntry(trackedSlot: TrackedSlot): SlotEntry | null {
  const { compoundId, dueAtMs, status } = trackedSlot;
  if (status === 'logged') return null;
  const slot = toSlotReference(trackedSlot);
  return { id: getSlotId(slot), compoundId, instantMs: dueAtMs, status, slot };
}

/** The entries in `range`, earliest first. */
export function listTimelineEntries(
  schedules: readonly Schedule[],
  range: TimeRange,
  context: SlotContext,
  options: CompoundFilter & { includesUpcoming?: boolean } = {},
): (LogEntry | SlotEntry)[] {
  const logEntries = listLogs(filterLogs(context, options), range).map(toLogEntry);
  const slotEntries = listTrackedSlots(filterSchedules(schedules, options), range, context)
    .flatMap((slot) => toSlotEntry(slot) ?? [])
    .filter(({ status }) => options.includesUpcoming || status !== 'upcoming');
  return sortBy([...slotEntries, ...logEntries], 'instantMs');
}

/** Everything that was planned for `date` or logged on it, earliest first. */
export function listDayEntries(
  schedules: readonly Schedule[],
  date: LocalDate,
  context: SlotContext,
  filter: CompoundFilter = {},
): TimelineEntry[] {
  const range = getDateRange(date, date, context.displayTimeZone);
  const entries = listTimelineEntries(schedules, range, context, {
    ...filter,
    includesUpcoming: true,
  });
  const plannedLogEntries = listTrackedSlots(
    filterSchedules(schedules, filter),
    range,
    context,
  ).flatMap(({ log, compoundId, dueAtMs }): PlannedLogEntry[] =>
    log && !entries.some(({ id }) => id === log.id)
      ? [
          {
            id: `planned/${log.id}`,
            compoundId,
            instantMs: dueAtMs,
            status: 'loggedOnOtherDay',
            log,
          },
        ]
      : [],
  );
  return sortBy([...entries, ...plannedLogEntries], 'instantMs');
}
