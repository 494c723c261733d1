import sortBy from 'lodash/sortBy';

import { MAX_IMPORT_NAME_COUNT, MAX_NAME_LENGTH } from '../../../constants/limits';
import { countCharacters } from '../../../types/fields';
import type { Site } from '../../../types/site';
import { toNameKey, toSiteKey, toWords, type Vocabulary } from '../vocabulary';

export type SiteTarget = { type: 'existing'; siteId: string } | { type: 'new' } | { type: 'note' };

/** The spellings of one site in the file. `name` is the first of them. */
export type SiteMatch = { key: string; name: string; rowCount: number; target: SiteTarget };

export const canNameSite = (name: string): boolean => countCharacters(name) <= MAX_NAME_LENGTH;

function findDefaultTarget(name: string, sites: Site[], vocabulary: Vocabulary): SiteTarget {
  const keys = [toSiteKey(name, vocabulary), toNameKey(name)];
  const isOwnMatch = (site: Site) =>
    keys.includes(toSiteKey(`${site.name} ${site.side ?? ''}`, vocabulary)) ||
    (!site.side && keys.includes(toNameKey(site.name)));
  const ownSites = sites.filter(({ locationKey }) => !locationKey);
  const siteId =
    sortBy(ownSites, ({ archivedAt }) => archivedAt !== null).find(isOwnMatch)?.id ??
    keys.map((key) => vocabulary.sites.get(key)).find(Boolean);
  if (siteId) return { type: 'existing', siteId };
  // A dash stands for no site.
  return canNameSite(name) && toWords(name).length > 0 ? { type: 'new' } : { type: 'note' };
}

/** By each of `names` as written. A name past `MAX_IMPORT_NAME_COUNT` has no match. */
export function matchSites(
  names: string[],
  choices: ReadonlyMap<string, SiteTarget>,
  sites: Site[],
  vocabulary: Vocabulary,
): Map<string, SiteMatch> {
  const matchesByKey = new Map<string, SiteMatch>();
  const matchesByName = new Map<string, SiteMatch>();

  function addMatch(name: string): SiteMatch | undefined {
    const key = toSiteKey(name, vocabulary);
    if (!matchesByKey.has(key) && matchesByKey.size < MAX_IMPORT_NAME_COUNT) {
      const target = choices.get(key) ?? findDefaultTarget(name, sites, vocabulary);
      matchesByKey.set(key, { key, name: name.replace(/\s+/g, ' '), rowCount: 0, target });
    }
    const match = matchesByKey.get(key);
    if (match) matchesByName.set(name, match);
    return match;
  }

  for (const name of names.filter(Boolean)) {
    const match = matchesByName.get(name) ?? addMatch(name);
    if (match) match.rowCount++;
  }
  return matchesByName;
}
