import difference from 'lodash/difference';
import union from 'lodash/union';

import type { Compound, Rotation } from '../../types/compound';
import type { Site } from '../../types/site';
import { isSiteEnabled, type RotationRecords, suggestSite } from './rotation';

/** One key for each two of `compoundIds`, whatever their order. */
const listPairKeys = (compoundIds: string[]): string[] =>
  [...compoundIds]
    .sort()
    .flatMap((id, index, sortedIds) => sortedIds.slice(index + 1).map((other) => `${id} ${other}`));

/** "Same site" is on for a group only where the user has turned it on for each two of its routines. */
export const hasSameSite = (sameSitePairs: string[], compoundIds: string[]): boolean =>
  difference(listPairKeys(compoundIds), sameSitePairs).length === 0;

export const setSameSite = (sameSitePairs: string[], compoundIds: string[], isOn: boolean) =>
  (isOn ? union : difference)(sameSitePairs, listPairKeys(compoundIds));

/** Passes over `excludedSiteIds`, unless that leaves no site. */
function suggestOtherSite(rotation: Rotation, excludedSiteIds: string[], records: RotationRecords) {
  const restingSiteIds = union(rotation.restingSiteIds, excludedSiteIds);
  return suggestSite({ ...rotation, restingSiteIds }, records) ?? suggestSite(rotation, records);
}

/**
 * A site for each of `compounds`, in their order. With "Same site" it is the first one's next site
 * that all of them use. Otherwise no two get the same.
 */
export function suggestGroupSites(
  compounds: Compound[],
  sameSitePairs: string[],
  records: RotationRecords,
): (Site | null)[] {
  const [firstCompound] = compounds;
  if (
    firstCompound &&
    hasSameSite(
      sameSitePairs,
      compounds.map(({ id }) => id),
    )
  ) {
    const unsharedSiteIds = firstCompound.siteIds.filter((siteId) =>
      compounds.some((compound) => !isSiteEnabled(compound, siteId)),
    );
    const site = suggestOtherSite(firstCompound, unsharedSiteIds, records);
    return compounds.map(() => site);
  }

  const takenSiteIds: string[] = [];
  return compounds.map((compound) => {
    const site = suggestOtherSite(compound, takenSiteIds, records);
    if (site) takenSiteIds.push(site.id);
    return site;
  });
}
