import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { HORMONE_UNIT, PEPTIDE_UNITS, PRESETS } from '../../../constants/presets';
import { DEFAULT_SITE_IDS } from '../../../constants/siteCatalog';
import type { Compound, CompoundKind } from '../../../types/compound';
import type { InjectionLog } from '../../../types/injectionLog';
import { getNextRoutineColor } from '../../compounds/routineColor';
import { toAmountUnit } from '../cells/amountCell';
import { toNameKey, type Vocabulary } from '../vocabulary';

/** The sites of this many latest logs make up a new routine's rotation. */
const ROTATION_LOG_COUNT = 12;

export type NewRoutine = { id: string; name: string; kind: CompoundKind };

function findPeptideUnit({ amountText, unit }: InjectionLog, vocabulary: Vocabulary): string {
  const writtenUnit = toAmountUnit(unit || amountText.replace(/^[\d.,\s]+/, ''), vocabulary);
  return PEPTIDE_UNITS.find((knownUnit) => knownUnit === writtenUnit) ?? '';
}

/** A compound for each of `routines` that has one of `logs`. None gets a planned amount. */
export function createCompounds(
  routines: NewRoutine[],
  logs: InjectionLog[],
  context: { compounds: Compound[]; timestamp: string; vocabulary: Vocabulary },
): Compound[] {
  const { timestamp, vocabulary } = context;
  const compounds: Compound[] = [];
  for (const { id, name, kind } of routines) {
    const recentLogs = logs
      .filter(({ compoundId }) => compoundId === id)
      .slice(-ROTATION_LOG_COUNT);
    const latestLog = recentLogs.at(-1);
    if (!latestLog) continue;
    const isHormone = kind === 'oil';
    const presetKey = (isHormone && vocabulary.presets.get(toNameKey(name))) || null;
    const route = isHormone ? (latestLog.route ?? 'IM') : 'SC';
    const siteIds = uniq(compact(recentLogs.map(({ siteId }) => siteId)));
    compounds.push({
      id,
      kind,
      name: presetKey ? PRESETS[presetKey].name : name,
      presetKey,
      concentrationMgPerMl: latestLog.concentrationMgPerMl,
      defaultUnit: isHormone ? HORMONE_UNIT : findPeptideUnit(latestLog, vocabulary),
      plannedAmounts: [],
      defaultRoute: isHormone ? latestLog.route : null,
      defaultSyringeMl: isHormone ? latestLog.syringeMl : null,
      defaultSyringeScale: isHormone ? latestLog.syringeScale : 'ml',
      isPen: false,
      deadSpaceMl: 0,
      siteIds: siteIds.length > 0 ? siteIds : [...DEFAULT_SITE_IDS[route]],
      restingSiteIds: [],
      color: getNextRoutineColor([...context.compounds, ...compounds]),
      createdAt: timestamp,
      archivedAt: null,
      updatedAt: timestamp,
    });
  }
  return compounds;
}
