import sortBy from 'lodash/sortBy';

import type { Compound } from '../../types/compound';
import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule } from '../../types/schedule';
import { countLoggedSlots } from '../history/dayStatus';
import { getDateRange } from '../time/localTime';
import { type ExportFilter, type ExportRecords, listExportedLogs } from './logExport';
import type { SlotContext } from '../schedules/slotStatus';
import { findCurrentSchedule } from '../schedules/timing';

export type ReportRoutine = {
  compound: Compound;
  /** The schedule as it is now, which may differ from the one in the report's period. */
  schedule: Schedule | null;
  logCount: number;
  loggedCount: number;
  plannedCount: number;
};

/** A null `siteId` stands for the logs without a site. */
export type SiteUse = { siteId: string | null; useCount: number; lastUsedAt: string };

export type Report = {
  filter: ExportFilter;
  routines: ReportRoutine[];
  siteUses: SiteUse[];
  logs: InjectionLog[];
};

/** Most used first. `logs` must be ordered by `takenAt`. */
function listSiteUses(logs: InjectionLog[]): SiteUse[] {
  const uses = new Map<string | null, SiteUse>();
  for (const { siteId, takenAt } of logs) {
    uses.set(siteId, {
      siteId,
      useCount: (uses.get(siteId)?.useCount ?? 0) + 1,
      lastUsedAt: takenAt,
    });
  }
  return sortBy([...uses.values()], [({ siteId }) => siteId === null, ({ useCount }) => -useCount]);
}

/** Lists the compounds that have a log or a due slot in the period. */
export function createReport(
  filter: ExportFilter,
  { compounds, schedules }: ExportRecords,
  context: SlotContext,
): Report {
  const range = getDateRange(filter.firstDate, filter.lastDate, context.displayTimeZone);
  const logs = listExportedLogs(filter, context);
  const routines = compounds
    .filter(({ id }) => filter.compoundId === null || id === filter.compoundId)
    .map((compound) => ({
      compound,
      schedule: findCurrentSchedule(schedules, compound.id),
      logCount: logs.filter(({ compoundId }) => compoundId === compound.id).length,
      ...countLoggedSlots(schedules, range, context, { compoundId: compound.id }),
    }))
    .filter(({ logCount, plannedCount }) => logCount > 0 || plannedCount > 0);
  return { filter, routines, siteUses: listSiteUses(logs), logs };
}
