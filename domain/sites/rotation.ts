import sortBy from 'lodash/sortBy';

import { SITE_LOCATION_KEYS } from '../../constants/siteCatalog';
import type { Compound } from '../../types/compound';
import { ZERO_TIMESTAMP } from '../../types/fields';
import type { Site } from '../../types/site';
import { getLastTakenAt } from '../logs/logGroup';
import { findLatestLog, getLogGroup, type LogIndex } from '../logs/logIndex';

export type RotationRecords = { sites: Site[]; compounds: Compound[]; logIndex: LogIndex };

export const getSiteLastUsedAt = (logIndex: LogIndex, siteId: string): string | null =>
  getLastTakenAt(getLogGroup(logIndex.bySiteId, siteId));

export const listOrderedSites = (sites: Site[]): Site[] =>
  sortBy(
    sites.filter((site) => !site.archivedAt),
    'order',
  );

const getListedSiteIds = (compounds: Compound[]): Set<string> =>
  new Set(compounds.flatMap((compound) => (compound.archivedAt ? [] : compound.siteIds)));

/**
 * The sites that `compound` lists plus those that no compound lists, in order. Disabled and deleted
 * sites are included, because a rotation continues from the position of the last used one.
 */
function listRotationPositions(compound: Compound | null, sites: Site[], compounds: Compound[]) {
  const listedSiteIds = getListedSiteIds(compounds);
  const isInRotation = ({ id }: Site) =>
    !compound?.siteIds.length || compound.siteIds.includes(id) || !listedSiteIds.has(id);
  return sortBy(sites.filter(isInRotation), 'order');
}

/** The enabled sites of a compound in order. A null `compound` stands for all of them. */
export const listRotationSites = (
  compound: Compound | null,
  sites: Site[],
  compounds: Compound[],
) => listRotationPositions(compound, sites, compounds).filter((site) => site.enabled);

/**
 * A disabled site that `compound` does not list belongs to its rotation only through its own logs.
 * Otherwise the sites that another compound has just released would move the rotation.
 */
function countsAsUse(site: Site, compound: Compound | null, logIndex: LogIndex): boolean {
  if (site.enabled || !compound?.siteIds.length || compound.siteIds.includes(site.id)) return true;
  return findLatestLog(logIndex.bySiteId, site.id)?.compoundId === compound.id;
}

/** Null where no site was used or the latest use is a tie. */
function findLastUsedSite(positions: Site[], logIndex: LogIndex): Site | null {
  const uses = positions.map((site) => ({
    site,
    usedAt: getSiteLastUsedAt(logIndex, site.id) ?? '',
  }));
  const [latestUse, previousUse] = sortBy(uses, 'usedAt').reverse();
  return latestUse?.usedAt && latestUse.usedAt !== previousUse?.usedAt ? latestUse.site : null;
}

export function getRotationState(compound: Compound | null, records: RotationRecords) {
  const positions = listRotationPositions(compound, records.sites, records.compounds);
  const lastUsedSite = findLastUsedSite(
    positions.filter((site) => countsAsUse(site, compound, records.logIndex)),
    records.logIndex,
  );
  const startIndex = lastUsedSite ? positions.indexOf(lastUsedSite) + 1 : 0;
  const followingSites = [...positions.slice(startIndex), ...positions.slice(0, startIndex)];
  return { lastUsedSite, nextSite: followingSites.find((site) => site.enabled) ?? null };
}

export const suggestSite = (compound: Compound | null, records: RotationRecords): Site | null =>
  getRotationState(compound, records).nextSite;

/**
 * Enables the selected sites. A released site that none of `compounds` lists is disabled, because it
 * would otherwise join every rotation.
 */
export function applySiteSelection(
  sites: Site[],
  selection: { selectedSiteIds: string[]; releasedSiteIds: string[] },
  compounds: Compound[],
): Site[] {
  const listedSiteIds = getListedSiteIds(compounds);
  return sites.map((site) => {
    if (site.archivedAt) return site;
    if (selection.selectedSiteIds.includes(site.id)) return { ...site, enabled: true };
    const isUnused = selection.releasedSiteIds.includes(site.id) && !listedSiteIds.has(site.id);
    return isUnused ? { ...site, enabled: false } : site;
  });
}

/** Arranges the sites in `orderedSiteIds` over the positions they hold; the others stay put. */
export function reorderSites(sites: Site[], orderedSiteIds: string[]): Site[] {
  const remainingIds = orderedSiteIds.filter((id) => sites.some((site) => site.id === id));
  const siteIds = sortBy(sites, 'order').map(({ id }) =>
    orderedSiteIds.includes(id) ? remainingIds.shift() : id,
  );
  return sites.map((site) => ({ ...site, order: siteIds.indexOf(site.id) }));
}

export const getNextSiteOrder = (sites: Site[]): number =>
  Math.max(-1, ...sites.map((site) => site.order)) + 1;

/** Appends each built-in site that `sites` lacks, enabled where a compound lists it. */
export function addMissingBuiltInSites(sites: Site[], compounds: Compound[]): Site[] {
  const listedSiteIds = getListedSiteIds(compounds);
  const missingKeys = SITE_LOCATION_KEYS.filter((key) => !sites.some(({ id }) => id === key));
  const missingSites = missingKeys.map((locationKey, index): Site => ({
    id: locationKey,
    name: '',
    side: locationKey.endsWith('L') ? 'L' : 'R',
    enabled: listedSiteIds.has(locationKey),
    order: getNextSiteOrder(sites) + index,
    locationKey,
    archivedAt: null,
    updatedAt: ZERO_TIMESTAMP,
  }));
  return [...sites, ...missingSites];
}
