import { toTimestamp } from '../../domain/time/localTime';
import { getNextSiteOrder, reorderSites } from '../../domain/sites/rotation';
import type { Site } from '../../types/site';
import { findById, updateById, upsertById } from '../recordLists';
import type { StoreContext } from '../storeContext';

export function createSiteActions({ commit }: StoreContext) {
  return {
    /** Adds a site of the user's own at the end of the rotation, or renames it. */
    saveSite: (input: Pick<Site, 'id' | 'name' | 'side'>) =>
      commit(({ sites }) => {
        const defaults = {
          enabled: true,
          order: getNextSiteOrder(sites),
          locationKey: null,
          archivedAt: null,
        };
        return {
          sites: upsertById(sites, { ...defaults, ...findById(sites, input.id), ...input }),
        };
      }),

    setSiteEnabled: (siteId: string, enabled: boolean) =>
      commit(({ sites }) => ({
        sites: updateById(sites, siteId, (site) => ({ ...site, enabled })),
      })),

    reorderSites: (orderedSiteIds: string[]) =>
      commit(({ sites }) => ({ sites: reorderSites(sites, orderedSiteIds) })),

    /** The record stays, so that History keeps its name. */
    deleteSite: (siteId: string) =>
      commit(({ sites, nowMs }) => ({
        sites: updateById(sites, siteId, (site) => ({
          ...site,
          enabled: false,
          archivedAt: toTimestamp(nowMs),
        })),
      })),
  };
}
