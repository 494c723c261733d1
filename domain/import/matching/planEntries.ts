import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { MAX_IMPORT_NAME_COUNT } from '../../../constants/limits';
import type { InjectionLog } from '../../../types/injectionLog';
import type { Site } from '../../../types/site';
import type { Collections } from '../../records/collections';
import { type FractionListener, mapInChunks } from '../../records/mapInChunks';
import type { SlotContext } from '../../schedules/slotStatus';
import { getNextSiteOrder } from '../../sites/siteCatalog';
import { toTimestamp } from '../../time/localTime';
import { type ImportContext, type InjectionRow, omitRow, type OmittedRow } from '../importRow';
import { fillSlots } from './fillSlots';
import { createRowIdGenerator, findNewRecords } from './findNewRecords';
import { createImportedLog, getAmountKey } from './importedLog';
import {
  type CompoundTarget,
  findCompoundByName,
  getCompoundKey,
  getIdentityKey,
  matchCompounds,
} from './matchCompounds';
import { matchSites, type SiteMatch, type SiteTarget } from './matchSites';
import { createCompounds, type NewRoutine } from './newRoutines';

export type MatchChoices = {
  /** By the key of a `CompoundMatch`. */
  compounds: ReadonlyMap<string, CompoundTarget>;
  /** By the key of a `SiteMatch`. */
  sites: ReadonlyMap<string, SiteTarget>;
};

export type PlanContext = ImportContext & {
  local: Collections;
  slotContext: SlotContext;
  generateId(): string;
};

/** The first `MAX_IMPORT_NAME_COUNT` groups of `rows`, by `getCompoundKey`. */
function groupByCompound(rows: InjectionRow[]): Map<string, InjectionRow[]> {
  const groups = new Map<string, InjectionRow[]>();
  for (const row of rows) {
    const key = getCompoundKey(row);
    if (!groups.has(key) && groups.size < MAX_IMPORT_NAME_COUNT) groups.set(key, []);
    groups.get(key)?.push(row);
  }
  return groups;
}

/** Targets with one name and kind share a routine, which is the user's own if there is one. */
function createRoutineResolver({ local, vocabulary, generateId }: PlanContext) {
  const newRoutines = new Map<string, NewRoutine>();

  function resolveRoutine(target: CompoundTarget | null): NewRoutine | undefined {
    if (target?.type === 'existing')
      return local.compounds.find(({ id }) => id === target.compoundId);
    if (target?.type !== 'new') return undefined;
    const { name, kind } = target;
    const candidates = local.compounds.filter(
      (compound) => compound.kind === kind && !compound.archivedAt,
    );
    const key = `${kind} ${getIdentityKey(name, vocabulary)}`;
    if (!newRoutines.has(key)) newRoutines.set(key, { id: generateId(), name, kind });
    return findCompoundByName(name, candidates, vocabulary) ?? newRoutines.get(key);
  }
  return { resolveRoutine, newRoutines };
}

/** The sites of `matches` that are new and that one of `logs` uses. */
function createSites(
  matches: SiteMatch[],
  logs: InjectionLog[],
  getSiteId: (match: SiteMatch) => string | null,
  { local, nowMs }: PlanContext,
): Site[] {
  const usedIds = new Set(logs.map(({ siteId }) => siteId));
  return matches.flatMap((match, index) => {
    const id = getSiteId(match);
    if (match.target.type !== 'new' || id === null || !usedIds.has(id)) return [];
    const order = getNextSiteOrder(local.sites) + index;
    const updatedAt = toTimestamp(nowMs);
    return {
      id,
      name: match.name,
      side: null,
      order,
      locationKey: null,
      archivedAt: null,
      updatedAt,
    };
  });
}

function findNewLogs(logs: InjectionLog[], { local, timeZone, vocabulary }: PlanContext) {
  const defaultUnits = new Map(local.compounds.map(({ id, defaultUnit }) => [id, defaultUnit]));
  const getContentKey = (log: InjectionLog) =>
    `${log.compoundId} ${getAmountKey(log, defaultUnits.get(log.compoundId) ?? '', vocabulary)}`;
  return sortBy(findNewRecords(logs, local.logs, getContentKey, timeZone), 'takenAt');
}

/** The logs that `rows` add, with the compounds and sites that these need. */
export async function planEntries(
  rows: InjectionRow[],
  choices: MatchChoices,
  context: PlanContext,
  onProgress?: FractionListener,
) {
  const { local, vocabulary } = context;
  const timestamp = toTimestamp(context.nowMs);
  const { resolveRoutine, newRoutines } = createRoutineResolver(context);
  const groups = groupByCompound(rows);
  const compoundMatches = matchCompounds(groups, choices.compounds, local.compounds, vocabulary);
  const routinesByKey = new Map(
    compoundMatches.map(({ key, target }) => [key, resolveRoutine(target)]),
  );

  const siteNames = [...groups].flatMap(([key, groupRows]) =>
    routinesByKey.get(key) ? groupRows.map(({ siteName }) => siteName) : [],
  );
  const siteMatchesByName = matchSites(siteNames, choices.sites, local.sites, vocabulary);
  const siteMatches = uniq([...siteMatchesByName.values()]);
  const getSiteId = memoize(({ target }: SiteMatch) => {
    if (target.type === 'note') return null;
    return target.type === 'new' ? context.generateId() : target.siteId;
  });
  const generateRowId = createRowIdGenerator(context.timeZone);

  function toLog(row: InjectionRow): InjectionLog | OmittedRow {
    const key = getCompoundKey(row);
    const compound = routinesByKey.get(key);
    if (!compound) {
      return omitRow(row.position, groups.has(key) ? 'excluded' : 'tooManyNames', row.compoundName);
    }
    const siteMatch = siteMatchesByName.get(row.siteName);
    const id = generateRowId(row.time, `${row.compoundName ? key : compound.id} ${row.amountText}`);
    const siteId = siteMatch ? getSiteId(siteMatch) : null;
    return createImportedLog(row, { id, compound, siteId, timestamp });
  }
  const results = await mapInChunks(rows, toLog, onProgress);
  const fileLogs = results.filter((result) => 'id' in result);
  const logs = fillSlots(findNewLogs(fileLogs, context), local.schedules, context.slotContext);

  return {
    logs,
    compounds: createCompounds([...newRoutines.values()], logs, {
      ...local,
      timestamp,
      vocabulary,
    }),
    sites: createSites(siteMatches, logs, getSiteId, context),
    presentCount: fileLogs.length - logs.length,
    omittedRows: results.filter((result) => 'reason' in result),
    compoundMatches,
    siteMatches,
    routinesByKey,
  };
}
