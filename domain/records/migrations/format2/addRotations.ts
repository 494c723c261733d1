import * as v from 'valibot';

import { listMatchingRecords, type MigrationStep, updateRecords } from '../migrationStep';

const CompoundFieldsSchema = v.object({
  id: v.string(),
  siteIds: v.array(v.string()),
  archivedAt: v.nullable(v.string()),
});
const SiteFieldsSchema = v.object({
  id: v.string(),
  enabled: v.boolean(),
  order: v.number(),
  archivedAt: v.nullable(v.string()),
});
const LogFieldsSchema = v.object({
  compoundId: v.string(),
  siteId: v.string(),
  takenAt: v.string(),
});

type CompoundFields = v.InferInput<typeof CompoundFieldsSchema>;
type SiteFields = v.InferInput<typeof SiteFieldsSchema>;
type LogFields = v.InferInput<typeof LogFieldsSchema>;

function mapLatestLogsBySiteId(logs: LogFields[]): Map<string, LogFields> {
  const latestLogs = new Map<string, LogFields>();
  for (const log of logs) {
    if (log.takenAt >= (latestLogs.get(log.siteId)?.takenAt ?? '')) latestLogs.set(log.siteId, log);
  }
  return latestLogs;
}

/** Format 1 recreated a listed built-in site whose record was lost: enabled, at the end. */
function listSitesInOrder(sites: SiteFields[], listedSiteIds: Set<string>): SiteFields[] {
  const missingSites = [...listedSiteIds]
    .filter((id) => !sites.some((site) => site.id === id))
    .map((id) => ({ id, enabled: true, order: Infinity, archivedAt: null }));
  return [...[...sites].sort((first, second) => first.order - second.order), ...missingSites];
}

/**
 * In format 1 the sites had one order and one switch each, and a rotation also had the enabled sites
 * that no compound listed, or all of them where its compound listed none. In format 2 a compound
 * lists its rotation in full and in order. The last used site stays in it, resting where it was
 * disabled, because the suggestion continues from its position.
 */
export const addRotations: MigrationStep = ({ compounds, sites, logs }) => {
  const listedSiteIds = new Set(
    listMatchingRecords(compounds, CompoundFieldsSchema).flatMap(({ siteIds, archivedAt }) =>
      archivedAt ? [] : siteIds,
    ),
  );
  const orderedSites = listSitesInOrder(
    listMatchingRecords(sites, SiteFieldsSchema),
    listedSiteIds,
  );
  const latestLogs = mapLatestLogsBySiteId(listMatchingRecords(logs, LogFieldsSchema));
  const getUsedAt = ({ id }: SiteFields) => latestLogs.get(id)?.takenAt;

  function computeRotation(compound: CompoundFields) {
    if (compound.archivedAt) return { restingSiteIds: [] };
    const isListed = ({ id }: SiteFields) => compound.siteIds.includes(id);
    // An unlisted site that was disabled moved the rotation only through the compound's own log.
    const isCounted = (site: SiteFields) =>
      compound.siteIds.length === 0 ||
      isListed(site) ||
      (!listedSiteIds.has(site.id) &&
        (site.enabled || latestLogs.get(site.id)?.compoundId === compound.id));
    const countedSites = orderedSites.filter(isCounted);
    const lastUsedAt = countedSites
      .flatMap((site) => getUsedAt(site) ?? [])
      .sort()
      .at(-1);
    const keptSites = countedSites.filter(
      (site) =>
        site.enabled ||
        (isListed(site) && !site.archivedAt) ||
        (lastUsedAt !== undefined && getUsedAt(site) === lastUsedAt),
    );
    return {
      siteIds: keptSites.map(({ id }) => id),
      restingSiteIds: keptSites.filter(({ enabled }) => !enabled).map(({ id }) => id),
    };
  }

  return { compounds: updateRecords(compounds, CompoundFieldsSchema, computeRotation) };
};
