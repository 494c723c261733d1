import difference from 'lodash/difference';
import partition from 'lodash/partition';

import type { Compound } from '../../types/compound';
import type { Site } from '../../types/site';
import {
  getRotationState,
  getSiteLastUsedAt,
  listOrderedSites,
  listRotationSites,
  type RotationRecords,
} from './rotation';

export type SiteSummary = {
  site: Site;
  /** The position in the rotation, from 1. Null outside it. */
  number: number | null;
  lastUsedAt: string | null;
  isNext: boolean;
  isLastUsed: boolean;
};

/** Every site that is not deleted, by its relation to the rotation of `compound`. */
export function groupSites(compound: Compound | null, records: RotationRecords) {
  const rotationSites = listRotationSites(compound, records.sites, records.compounds);
  const { nextSite, lastUsedSite } = getRotationState(compound, records);
  const [otherSites, disabledSites] = partition(
    difference(listOrderedSites(records.sites), rotationSites),
    'enabled',
  );
  const summarize = (site: Site): SiteSummary => ({
    site,
    number: rotationSites.includes(site) ? rotationSites.indexOf(site) + 1 : null,
    lastUsedAt: getSiteLastUsedAt(records.logIndex, site.id),
    isNext: site === nextSite,
    isLastUsed: site === lastUsedSite,
  });
  return {
    rotation: rotationSites.map(summarize),
    otherRotations: otherSites.map(summarize),
    disabled: disabledSites.map(summarize),
  };
}

/** `toIndex` must be an index of `siteIds`. */
export function moveSiteId(siteIds: string[], siteId: string, toIndex: number): string[] {
  const otherIds = siteIds.filter((id) => id !== siteId);
  return [...otherIds.slice(0, toIndex), siteId, ...otherIds.slice(toIndex)];
}
