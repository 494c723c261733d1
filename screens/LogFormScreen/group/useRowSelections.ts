import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { selectVial } from '../../../domain/logs/vialSelection';
import { selectSlot } from '../../../domain/schedules/slotSelection';
import type { SlotContext } from '../../../domain/schedules/slotStatus';
import { hasSameSite, suggestGroupSites } from '../../../domain/sites/groupSites';
import { getLocalDate } from '../../../domain/time/localTime';
import { useAppState } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';
import { useContextWithoutLogs } from '../useContextWithoutLogs';
import type { GroupRow } from './useGroupRows';

/** Gives each row its slot, vial and site, by the rules of the form for one routine. */
export function useRowSelections(
  rows: GroupRow[],
  pickedTimeMs: number | null,
  slotContext: SlotContext,
) {
  const today = useToday();
  const records = useAppState(
    useShallow(({ schedules, snoozedSlots, vials, sites, settings }) => ({
      schedules,
      snoozedSlots,
      vials,
      sites,
      sameSitePairs: settings.sameSitePairs,
      lastTimeZoneChange: settings.lastTimeZoneChange,
    })),
  );
  const logIds = useMemo(() => rows.map(({ logId }) => logId), [rows]);
  const context = useContextWithoutLogs(slotContext, logIds);

  return useMemo(() => {
    const { schedules, snoozedSlots, vials, sites, sameSitePairs, lastTimeZoneChange } = records;
    const { nowMs, logIndex } = context;
    const takenAtMs = pickedTimeMs ?? nowMs;
    const logDate = getLocalDate(takenAtMs, context.displayTimeZone);
    const compounds = rows.map(({ compound }) => compound);
    const suggestedSites = suggestGroupSites(compounds, sameSitePairs, { sites, logIndex, nowMs });

    const selectedRows = rows.map(
      ({ logId, compound, openedSlot, isSiteChosen, ...row }, index) => {
        const suggestedSiteId = suggestedSites[index]?.id ?? null;
        const siteId = isSiteChosen ? row.draft.siteId : suggestedSiteId;
        const draft = { ...row.draft, siteId, takenAtMs: pickedTimeMs };
        const slotRequest = {
          schedules: schedules.filter(({ compoundId }) => compoundId === compound.id),
          takenAtMs,
          snoozedSlots,
          settings: { lastTimeZoneChange },
          answerId: draft.answerId,
          openedSlot,
          editedLog: null,
        };
        const vialOptions = {
          vials,
          editedLog: null,
          logDate,
          today,
          nowMs,
          logIndex,
          otherLogs: logIndex,
        };
        return {
          logId,
          compound,
          draft,
          suggestedSiteId,
          slotSelection: selectSlot(slotRequest, context),
          vialSelection: selectVial(draft, vialOptions),
        };
      },
    );
    const isSameSite = hasSameSite(
      sameSitePairs,
      compounds.map(({ id }) => id),
    );
    return { selectedRows, isSameSite, takenAtMs, logDate, nowMs, otherLogs: logIndex };
  }, [rows, pickedTimeMs, records, context, today]);
}
