import sortBy from 'lodash/sortBy';

import { SITE_LOCATION_KEYS } from '../../constants/siteCatalog';
import { ZERO_TIMESTAMP } from '../../types/fields';
import type { Site } from '../../types/site';

/** The sites that are not deleted, in the order of lists that span several routines. */
export const listOrderedSites = (sites: Site[]): Site[] =>
  sortBy(
    sites.filter((site) => !site.archivedAt),
    'order',
  );

export const getNextSiteOrder = (sites: Site[]): number =>
  Math.max(-1, ...sites.map((site) => site.order)) + 1;

export function addMissingBuiltInSites(sites: Site[]): Site[] {
  const missingKeys = SITE_LOCATION_KEYS.filter((key) => !sites.some(({ id }) => id === key));
  const missingSites = missingKeys.map((locationKey, index): Site => ({
    id: locationKey,
    name: '',
    side: locationKey.endsWith('L') ? 'L' : 'R',
    order: getNextSiteOrder(sites) + index,
    locationKey,
    archivedAt: null,
    updatedAt: ZERO_TIMESTAMP,
  }));
  return [...sites, ...missingSites];
}
