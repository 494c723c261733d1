import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import without from 'lodash/without';

import type { Compound, Rotation } from '../../types/compound';
import type { Site } from '../../types/site';
import { getSiteLastUsedAt, type SiteLogs } from './siteUse';

export type RotationRecords = SiteLogs & { sites: Site[] };

/** Includes resting and deleted sites, because a rotation continues from the last used position. */
export const listRotationSites = ({ siteIds }: Rotation, sites: Site[]): Site[] =>
  siteIds.flatMap((siteId) => sites.find(({ id }) => id === siteId) ?? []);

export const isSiteEnabled = (rotation: Rotation, siteId: string): boolean =>
  rotation.siteIds.includes(siteId) && !rotation.restingSiteIds.includes(siteId);

/** Null where none of `sites` was used or the latest use is a tie. */
export function findLastUsedSite(sites: Site[], logs: SiteLogs): Site | null {
  const uses = sites.map((site) => ({ site, usedAt: getSiteLastUsedAt(site.id, logs) ?? '' }));
  const [latestUse, previousUse] = sortBy(uses, 'usedAt').reverse();
  return latestUse?.usedAt && latestUse.usedAt !== previousUse?.usedAt ? latestUse.site : null;
}

/** The first enabled site after the last used one, whichever compound was injected there. */
export function suggestSite(rotation: Rotation, records: RotationRecords): Site | null {
  const sites = listRotationSites(rotation, records.sites);
  const lastUsedSite = findLastUsedSite(sites, records);
  const startIndex = lastUsedSite ? sites.indexOf(lastUsedSite) + 1 : 0;
  const followingSites = [...sites.slice(startIndex), ...sites.slice(0, startIndex)];
  return (
    followingSites.find(({ id, archivedAt }) => !archivedAt && isSiteEnabled(rotation, id)) ?? null
  );
}

/**
 * A site of `rotation` rests where `rotation` says so. Any other site rests where one of `compounds`
 * rests it, so that choosing it for a further routine does not end its rest.
 */
export const isSiteResting = (
  rotation: Rotation | null | undefined,
  siteId: string,
  compounds: Compound[],
): boolean =>
  rotation?.siteIds.includes(siteId)
    ? rotation.restingSiteIds.includes(siteId)
    : compounds.some(
        ({ archivedAt, restingSiteIds }) => !archivedAt && restingSiteIds.includes(siteId),
      );

/** The rotation that has exactly `siteIds`. Retained sites keep their order, and new ones follow. */
export function selectRotationSites(
  rotation: Rotation | undefined,
  siteIds: string[],
  compounds: Compound[],
): Rotation {
  const orderedIds = union(intersection(rotation?.siteIds, siteIds), siteIds);
  return {
    siteIds: orderedIds,
    restingSiteIds: orderedIds.filter((siteId) => isSiteResting(rotation, siteId, compounds)),
  };
}

/** Ends the rest of `siteId`, or appends it where `rotation` lacks it. */
export const enableSite = (rotation: Rotation, siteId: string): Rotation => ({
  siteIds: union(rotation.siteIds, [siteId]),
  restingSiteIds: without(rotation.restingSiteIds, siteId),
});

export const restSite = ({ siteIds, restingSiteIds }: Rotation, siteId: string): Rotation => ({
  siteIds,
  restingSiteIds: intersection(siteIds, [...restingSiteIds, siteId]),
});

export const removeSite = (rotation: Rotation, siteId: string): Rotation => ({
  siteIds: without(rotation.siteIds, siteId),
  restingSiteIds: without(rotation.restingSiteIds, siteId),
});

/** `toIndex` must be an index of `siteIds`. */
export function moveSiteId(siteIds: string[], siteId: string, toIndex: number): string[] {
  const otherIds = without(siteIds, siteId);
  return [...otherIds.slice(0, toIndex), siteId, ...otherIds.slice(toIndex)];
}
