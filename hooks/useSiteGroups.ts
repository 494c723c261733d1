import { useShallow } from 'zustand/react/shallow';

import type { LogIndex } from '../domain/logs/logIndex';
import { groupSites } from '../domain/sites/siteList';
import type { Compound } from '../types/compound';
import { useAppState } from './useAppStore';

/** `logIndex` replaces the stored logs, for a form that leaves out the log that it edits. */
export function useSiteGroups(compound: Compound | null, logIndex?: LogIndex) {
  const records = useAppState(
    useShallow((state) => ({
      sites: state.sites,
      compounds: state.compounds,
      logIndex: logIndex ?? state.logIndex,
      nowMs: state.nowMs,
      displayTimeZone: state.displayTimeZone,
    })),
  );
  return groupSites(compound, records);
}
