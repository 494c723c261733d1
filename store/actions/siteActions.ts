import intersection from 'lodash/intersection';

import { enableSite, removeSite, restSite, selectRotationSites } from '../../domain/sites/rotation';
import { getNextSiteOrder } from '../../domain/sites/siteCatalog';
import { toTimestamp } from '../../domain/time/localTime';
import type { Compound, Rotation } from '../../types/compound';
import type { Site } from '../../types/site';
import { findById, updateById, upsertById } from '../recordLists';
import type { StoreContext } from '../storeContext';

export function createSiteActions({ commit }: StoreContext) {
  const updateRotations = (
    compoundIds: string[],
    getRotation: (rotation: Rotation, compounds: Compound[]) => Rotation,
  ) =>
    commit(({ compounds }) => ({
      compounds: compounds.map((compound) =>
        compoundIds.includes(compound.id)
          ? { ...compound, ...getRotation(compound, compounds) }
          : compound,
      ),
    }));

  return {
    /** Adds or edits a site of the user's own. Exactly the rotations of `compoundIds` then have it. */
    saveSite: (input: Pick<Site, 'id' | 'name' | 'side'>, compoundIds: string[]) =>
      commit(({ sites, compounds }) => {
        const defaults = { order: getNextSiteOrder(sites), locationKey: null, archivedAt: null };
        const getRotation = (compound: Compound) =>
          compoundIds.includes(compound.id)
            ? selectRotationSites(compound, [...compound.siteIds, input.id], compounds)
            : removeSite(compound, input.id);
        return {
          sites: upsertById(sites, { ...defaults, ...findById(sites, input.id), ...input }),
          compounds: compounds.map((compound) => ({ ...compound, ...getRotation(compound) })),
        };
      }),

    /** The record stays, so that History keeps its name. */
    deleteSite: (siteId: string) =>
      commit(({ sites, nowMs }) => ({
        sites: updateById(sites, siteId, (site) => ({ ...site, archivedAt: toTimestamp(nowMs) })),
      })),

    enableSite: (siteId: string, compoundIds: string[]) =>
      updateRotations(compoundIds, (rotation) => enableSite(rotation, siteId)),

    restSite: (siteId: string, compoundIds: string[]) =>
      updateRotations(compoundIds, (rotation) => restSite(rotation, siteId)),

    removeSiteFromRotations: (siteId: string, compoundIds: string[]) =>
      updateRotations(compoundIds, (rotation) => removeSite(rotation, siteId)),

    /** Undoes a change to the rotations of `earlierCompounds`, and leaves their other fields. */
    restoreRotations: (earlierCompounds: Compound[]) =>
      commit(({ compounds }) => ({
        compounds: compounds.map((compound) => {
          const { siteIds, restingSiteIds } = findById(earlierCompounds, compound.id) ?? compound;
          return { ...compound, siteIds, restingSiteIds };
        }),
      })),

    selectRotationSites: (compoundId: string, siteIds: string[]) =>
      updateRotations([compoundId], (rotation, compounds) =>
        selectRotationSites(rotation, siteIds, compounds),
      ),

    /** `siteIds` are the sites on display, so a deleted site loses its hidden position. */
    reorderRotation: (compoundId: string, siteIds: string[]) =>
      updateRotations([compoundId], ({ restingSiteIds }) => ({
        siteIds,
        restingSiteIds: intersection(restingSiteIds, siteIds),
      })),
  };
}
