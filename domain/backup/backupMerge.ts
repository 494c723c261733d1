import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { FREE_SCHEDULE_LIMIT } from '../../constants/limits';
import type { Backup } from './backupTypes';
import type { Compound } from '../../types/compound';
import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule } from '../../types/schedule';
import type { Settings } from '../../types/settings';
import type { Site } from '../../types/site';
import type { LocalRecords } from './backup';
import { isDuplicateName } from '../input/fieldValidation';
import { countActiveSchedules } from '../subscription/limits';
import { getLocalDate, getToday } from '../time/localTime';
import { createLogIndex } from '../logs/logIndex';
import { COLLECTIONS, type Collections, mapCollections } from '../records/collections';
import { addPlaceholderCompounds, isPlaceholderCompound } from '../compounds/placeholderCompounds';
import { getNextSiteOrder } from '../sites/siteCatalog';
import { archiveSchedule, pauseSchedule } from '../schedules/scheduleRevision';
import { getLogSlot, getSlotId } from '../schedules/slots';
import type { SlotContext } from '../schedules/slotStatus';
import { findCurrentSchedule, getScheduleState } from '../schedules/timing';

type LocalState = LocalRecords & { nowMs: number; displayTimeZone: string };

/** The records of `backup` that the phone lacks, as the file has them. */
function listMissingRecords(local: LocalRecords, backup: Backup): Collections {
  const isCompoundMissing = (compound: Compound) => {
    const stored = local.compounds.find(({ id }) => id === compound.id);
    return !stored || (isPlaceholderCompound(stored) && !isPlaceholderCompound(compound));
  };
  const localCollections: Collections = local;
  const backupCollections: Collections = backup;
  const missingRecords = mapCollections((name) =>
    differenceBy(backupCollections[name], localCollections[name], COLLECTIONS[name].getId),
  );
  return {
    ...missingRecords,
    compounds: backup.compounds.filter(isCompoundMissing),
    // An old snooze must not move a reminder of a schedule that the phone has kept up to date.
    snoozedSlots: missingRecords.snoozedSlots.filter((snooze) =>
      missingRecords.schedules.some(({ id }) => id === snooze.scheduleId),
    ),
  };
}

/** What restoring `backup` would do. */
export function planRestore(local: LocalState, backup: Backup) {
  const missingRecords = listMissingRecords(local, backup);
  const today = getToday(local);
  return {
    missingRecords,
    adoptsPreferences: local.compounds.every(isPlaceholderCompound),
    pausesSchedules: countActiveSchedules(local.schedules, today) > 0,
    /** Typically a routine that was set up again on a new phone before the restore. */
    duplicateNameCompounds: missingRecords.compounds.filter(
      (compound) =>
        !compound.archivedAt &&
        local.compounds.some(
          ({ name, archivedAt }) => !archivedAt && isDuplicateName(name, [compound.name]),
        ),
    ),
  };
}

type RestorePlan = ReturnType<typeof planRestore>;

/** Puts the sites of `otherSites` that `sites` lacks at the end of the list. */
function appendSites(sites: Site[], otherSites: Site[]): Site[] {
  const firstOrder = getNextSiteOrder(sites);
  const addedSites = sortBy(differenceBy(otherSites, sites, 'id'), 'order');
  return [...sites, ...addedSites.map((site, index) => ({ ...site, order: firstOrder + index }))];
}

const mergeSites = (local: LocalRecords, backup: Backup, plan: RestorePlan): Site[] =>
  plan.adoptsPreferences
    ? appendSites(backup.sites, local.sites)
    : appendSites(local.sites, backup.sites);

/** A slot holds one log, so a log whose slot is already filled is added as unscheduled. */
function detachFromFilledSlots(logs: InjectionLog[], storedLogs: readonly InjectionLog[]) {
  function findSlotId(log: InjectionLog): string | null {
    const slot = getLogSlot(log);
    return slot && getSlotId(slot);
  }
  const filledSlotIds = new Set(storedLogs.map(findSlotId));
  return logs.map((log) => {
    const slotId = findSlotId(log);
    if (slotId && filledSlotIds.has(slotId)) return { ...log, scheduleId: null, slotKey: null };
    filledSlotIds.add(slotId);
    return log;
  });
}

const isCompoundArchived = (compounds: Compound[], compoundId: string): boolean =>
  compounds.some(({ id, archivedAt }) => id === compoundId && archivedAt !== null);

function mergeSchedules(
  local: LocalState,
  plan: RestorePlan,
  compounds: Compound[],
  context: SlotContext,
): Schedule[] {
  const today = getToday(local);
  const schedules = [...local.schedules];

  function adaptSchedule(schedule: Schedule): Schedule {
    const { compoundId, archivedAt } = schedule;
    if (archivedAt) return schedule;
    if (findCurrentSchedule(schedules, compoundId) || isCompoundArchived(compounds, compoundId)) {
      return archiveSchedule(schedule, context);
    }
    const needsPause = plan.pausesSchedules && getScheduleState(schedule, today) === 'active';
    return needsPause ? pauseSchedule(schedule, context) : schedule;
  }

  for (const schedule of plan.missingRecords.schedules) {
    schedules.push(adaptSchedule(schedule));
  }
  return schedules;
}

/** More active schedules than the free plan allows mean that Pro once existed and locks none of them. */
function adoptSettings({ settings, displayTimeZone }: LocalState, backup: Backup): Settings {
  const backupDate = getLocalDate(Date.parse(backup.createdAt), displayTimeZone);
  const hadPro = countActiveSchedules(backup.schedules, backupDate) > FREE_SCHEDULE_LIMIT;
  const proEndedAt = settings.proEndedAt ?? (hadPro ? backup.createdAt : null);
  return { ...settings, ...backup.preferences, proEndedAt };
}

const keepIfEqual = <Value>(storedValue: Value, value: Value): Value =>
  isEqual(storedValue, value) ? storedValue : value;

/** The phone's collections with the missing records of `backup` added. */
export function mergeBackup(local: LocalState, backup: Backup) {
  const plan = planRestore(local, backup);
  const { missingRecords } = plan;
  const compounds = [
    ...differenceBy(local.compounds, missingRecords.compounds, 'id'),
    ...missingRecords.compounds,
  ];
  const localCollections: Collections = local;
  const merged = mapCollections((name) => localCollections[name].concat(missingRecords[name]));
  const { skippedSlots, vials } = merged;
  const logs = [...local.logs, ...detachFromFilledSlots(missingRecords.logs, local.logs)];
  const logIndex = createLogIndex(logs);
  const schedules = mergeSchedules(local, plan, compounds, {
    // The file says nothing about the days since it was made, so a pause starts there.
    nowMs: Math.min(local.nowMs, Date.parse(backup.createdAt)),
    scheduleTimeZone: local.displayTimeZone,
    displayTimeZone: local.displayTimeZone,
    logIndex,
    skippedSlotIds: new Set(skippedSlots.map(getSlotId)),
    hasLostLogs: false,
  });

  return {
    ...merged,
    settings: plan.adoptsPreferences
      ? keepIfEqual(local.settings, adoptSettings(local, backup))
      : local.settings,
    sites: keepIfEqual(local.sites, mergeSites(local, backup, plan)),
    compounds: addPlaceholderCompounds({ compounds, schedules, vials, logIndex }, local.nowMs),
    logs,
    schedules,
  };
}
