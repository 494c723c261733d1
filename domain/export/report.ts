import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { MAX_DATE, MIN_DATE } from '../../constants/limits';
import type { Compound } from '../../types/compound';
import type { InjectionLog } from '../../types/injectionLog';
import type { Note } from '../../types/note';
import { isMeasurement, type Observation } from '../../types/observation';
import type { Schedule } from '../../types/schedule';
import type { SlotReference, TrackedSlot } from '../../types/slot';
import { listPlanChanges, type PlanChange } from '../compounds/planChanges';
import { countsAsPlanned } from '../history/dayStatus';
import { filterSchedules } from '../history/timeline';
import { type AmountRun, listAmountRuns } from '../logs/amountRuns';
import { getLogDate } from '../logs/logTimeZone';
import { listMeasurementSeries, type MeasurementSeries } from '../measurements/measurementSeries';
import { getLogSlot, getSlotDate, listRevisions, toSlotReference } from '../schedules/slots';
import { listTrackedSlots, type SlotContext } from '../schedules/slotStatus';
import { getDateRange } from '../time/localTime';
import { type ExportFilter, type ExportRecords, listExportedLogs, listInPeriod } from './logExport';
import { listPlanPeriods, type PlanEvent, type PlanPeriod } from './planPeriods';

const ALL_TIME = { fromMs: Date.parse(MIN_DATE), toMs: Date.parse(MAX_DATE) };

export type ReportRoutine = {
  compound: Compound;
  hasSchedule: boolean;
  /** What applied in the report's period, oldest first. */
  planPeriods: PlanPeriod[];
  planChanges: PlanChange[];
  logs: InjectionLog[];
  amountRuns: AmountRun[];
  missedSlotKeys: string[];
  skippedSlotKeys: string[];
};

/** A null `siteId` stands for the logs without a site. */
export type SiteUse = { siteId: string | null; useCount: number; lastLog: InjectionLog };

export type Report = {
  filter: ExportFilter;
  routines: ReportRoutine[];
  siteUses: SiteUse[];
  logs: InjectionLog[];
  /** The period's results of each name. */
  series: MeasurementSeries[];
  notes: Note[];
};

/** Most used first. `logs` must be ordered by `takenAt`. */
function listSiteUses(logs: InjectionLog[]): SiteUse[] {
  const uses = new Map<string | null, SiteUse>();
  for (const log of logs) {
    const { siteId } = log;
    uses.set(siteId, { siteId, useCount: (uses.get(siteId)?.useCount ?? 0) + 1, lastLog: log });
  }
  return sortBy([...uses.values()], [({ siteId }) => siteId === null, ({ useCount }) => -useCount]);
}

/** The events are the due slots. A routine without any has its logs instead. */
function listPlanEvents(
  { schedules, slots, logs }: { schedules: Schedule[]; slots: TrackedSlot[]; logs: InjectionLog[] },
  displayTimeZone: string,
): PlanEvent[] {
  const getRevisions = memoize((scheduleId: string) =>
    schedules.filter(({ id }) => id === scheduleId).flatMap(listRevisions),
  );
  const findRevision = (slot: SlotReference | null) =>
    (slot &&
      getRevisions(slot.scheduleId).find(({ lastSlotKey }) => slot.slotKey <= lastSlotKey)) ??
    null;

  if (slots.length === 0) {
    return logs.map((log) => ({
      date: getLogDate(log, displayTimeZone),
      revision: findRevision(getLogSlot(log)),
      isPlanned: false,
      isLogged: true,
      precedesPause: false,
    }));
  }
  return slots.map((slot) => {
    const revision = findRevision(toSlotReference(slot));
    return {
      date: getSlotDate(slot.key),
      revision,
      isPlanned: true,
      isLogged: slot.status === 'logged',
      precedesPause: revision?.lastSlotKey === slot.key && revision.isFollowedByPause,
    };
  });
}

/**
 * Lists the compounds that have a log, a due slot or a plan change in the period. Unless
 * `filter.includesNotes`, it has no notes, and its logs have none.
 */
export function createReport(
  filter: ExportFilter,
  records: ExportRecords & { observations: readonly Observation[] },
  context: SlotContext,
): Report {
  const range = getDateRange(filter.firstDate, filter.lastDate, context.scheduleTimeZone);
  const periodLogs = listExportedLogs(filter, context).map((log) =>
    filter.includesNotes || log.note === '' ? log : { ...log, note: '' },
  );

  function createRoutine(compound: Compound): ReportRoutine {
    const schedules = filterSchedules(records.schedules, { compoundId: compound.id });
    const logs = periodLogs.filter(({ compoundId }) => compoundId === compound.id);
    const slots = listTrackedSlots(schedules, range, context).filter(countsAsPlanned);
    const listSlotKeys = (status: TrackedSlot['status']) =>
      slots.filter((slot) => slot.status === status).map(({ key }) => key);
    const events = listPlanEvents({ schedules, slots, logs }, context.displayTimeZone);
    return {
      compound,
      hasSchedule: schedules.length > 0,
      planPeriods: listPlanPeriods(compound, events),
      planChanges: listPlanChanges(compound).filter(
        ({ startDate }) => startDate >= filter.firstDate && startDate <= filter.lastDate,
      ),
      logs,
      amountRuns: listAmountRuns(logs, ALL_TIME),
      missedSlotKeys: listSlotKeys('missed'),
      skippedSlotKeys: listSlotKeys('skipped'),
    };
  }

  const routines = records.compounds
    .filter(({ id }) => filter.compoundId === null || id === filter.compoundId)
    .map(createRoutine)
    .filter(({ planPeriods, planChanges }) => planPeriods.length + planChanges.length > 0);
  const [measurements, notes] = partition(
    listInPeriod(records.observations, filter, context.displayTimeZone),
    isMeasurement,
  );
  return {
    filter,
    routines,
    siteUses: listSiteUses(periodLogs),
    logs: periodLogs,
    series: listMeasurementSeries(measurements),
    notes: filter.includesNotes ? notes : [],
  };
}
