import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import type { Compound } from '../../types/compound';
import type { Site } from '../../types/site';
import { countDaysBetween, getLocalDate, getToday } from '../time/localTime';
import {
  findLastUsedSite,
  isSiteEnabled,
  isSiteResting,
  listRotationSites,
  type RotationRecords,
  suggestSite,
} from './rotation';
import { listOrderedSites } from './siteCatalog';
import { countRecentSiteUses, getSiteLastUsedAt } from './siteUse';

type SiteRecords = RotationRecords & { compounds: Compound[]; displayTimeZone: string };

export type SiteSummary = {
  site: Site;
  lastUsedAt: string | null;
  /** Calendar days since `lastUsedAt`. */
  daysSinceUse: number | null;
  recentUseCount: number;
  /** The compounds in view whose rotation has the site. */
  compounds: Compound[];
  /** Those of `compounds` that suggest it. */
  nextCompounds: Compound[];
  /** Those of `compounds` that rest it. */
  restingCompounds: Compound[];
  isEnabled: boolean;
  isResting: boolean;
  isLastUsed: boolean;
};

/**
 * Every site that is not deleted, as part of the rotation of `compound` or outside it. A null
 * `compound` puts all routines in view, and a site is then enabled where any of them enables it.
 */
export function groupSites(compound: Compound | null, records: SiteRecords) {
  const compoundsInView = compound
    ? [compound]
    : records.compounds.filter(({ archivedAt }) => !archivedAt);
  const listCompounds = (site: Site) =>
    compoundsInView.filter(({ siteIds }) => siteIds.includes(site.id));
  const sites = listOrderedSites(records.sites);
  const rotationSites = compound
    ? listRotationSites(compound, records.sites)
    : sites.filter((site) => listCompounds(site).length > 0);
  const lastUsedSite = findLastUsedSite(compound ? rotationSites : sites, records);
  const nextSites = new Map(compoundsInView.map((item) => [item, suggestSite(item, records)]));
  const today = getToday(records);

  function countDaysSince(timestamp: string): number {
    const date = getLocalDate(Date.parse(timestamp), records.displayTimeZone);
    // A log may be dated a few minutes ahead, and so on the next day.
    return Math.max(0, countDaysBetween(date, today));
  }

  function summarizeSite(site: Site): SiteSummary {
    const lastUsedAt = getSiteLastUsedAt(site.id, records);
    const compounds = listCompounds(site);
    const isEnabled = compounds.some((item) => isSiteEnabled(item, site.id));
    return {
      site,
      lastUsedAt,
      daysSinceUse: lastUsedAt === null ? null : countDaysSince(lastUsedAt),
      recentUseCount: countRecentSiteUses(site.id, records),
      compounds,
      nextCompounds: compounds.filter((item) => nextSites.get(item) === site),
      restingCompounds: compounds.filter((item) => !isSiteEnabled(item, site.id)),
      isEnabled,
      isResting: !isEnabled && isSiteResting(compound, site.id, records.compounds),
      isLastUsed: site === lastUsedSite,
    };
  }

  return {
    rotation: rotationSites.filter(({ archivedAt }) => !archivedAt).map(summarizeSite),
    // The user's own sites come first, so that a new one is not at the end of a long list.
    others: sortBy(difference(sites, rotationSites), ({ locationKey }) => locationKey !== null).map(
      summarizeSite,
    ),
  };
}
