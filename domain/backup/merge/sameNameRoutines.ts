import differenceBy from 'lodash/differenceBy';
import once from 'lodash/once';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import type { Compound } from '../../../types/compound';
import type { Schedule } from '../../../types/schedule';
import { isPlaceholderCompound } from '../../compounds/placeholderCompounds';
import { setPlannedAmount } from '../../compounds/plannedAmounts';
import { isDuplicateName } from '../../input/fieldValidation';
import { type Collections, mapCollections } from '../../records/collections';
import type { SlotContext } from '../../schedules/slotStatus';
import { findCurrentSchedule } from '../../schedules/timing';
import {
  createSlotContext,
  dateAfter,
  type MergeContext,
  removeJoinedRecords,
} from './derivedChanges';
import { hasSameSlots, joinSchedules, listNextDueTimes, sortByAge } from './joinSchedules';

export type Routine = { compound: Compound; schedule: Schedule | null; nextDueAtMs: number | null };

/** One routine that the phone and the file have under different ids. */
export type RoutinePair = {
  /** The id of the older compound, which the joined routine keeps. */
  id: string;
  local: Routine;
  incoming: Routine;
  /** Strength or schedule differ, so the user has to say which continues. */
  isConflicting: boolean;
};

export type RoutineChoice = 'local' | 'incoming' | 'keepBoth';

/** These belong to the strength and the schedule that they were chosen for. */
const REGIMEN_FIELDS = [
  'concentrationMgPerMl',
  'defaultUnit',
  'defaultRoute',
  'defaultSyringeMl',
  'defaultSyringeScale',
  'isPen',
  'deadSpaceMl',
] as const;

const listCurrentCompounds = ({ compounds }: Collections): Compound[] =>
  compounds.filter((compound) => !compound.archivedAt && !isPlaceholderCompound(compound));

const hasSameName = (first: Compound, second: Compound): boolean =>
  first.kind === second.kind && isDuplicateName(first.name, [second.name]);

function createPair(local: Routine, incoming: Routine, context: SlotContext): RoutinePair {
  const [older = local.compound] = sortByAge([local.compound, incoming.compound]);
  const hasOtherSlots =
    local.schedule !== null &&
    incoming.schedule !== null &&
    !hasSameSlots(local.schedule, incoming.schedule, context);
  const isConflicting =
    hasOtherSlots || local.compound.concentrationMgPerMl !== incoming.compound.concentrationMgPerMl;
  return { id: older.id, local, incoming, isConflicting };
}

/** Two routines that one side has side by side are the user's own choice, and form no pair. */
export function listRoutinePairs(
  { local, incoming, merged }: Record<'local' | 'incoming' | 'merged', Collections>,
  context: MergeContext,
): RoutinePair[] {
  const getSlotContext = once(() => createSlotContext(merged, context));
  const listMissingFrom = (side: Collections) =>
    sortByAge(differenceBy(listCurrentCompounds(merged), listCurrentCompounds(side), 'id'));

  function toRoutine(compound: Compound): Routine {
    const schedule = findCurrentSchedule(merged.schedules, compound.id);
    const [nextDueAtMs = null] = schedule ? listNextDueTimes(schedule, getSlotContext()) : [];
    return { compound, schedule, nextDueAtMs };
  }

  const unpairedCompounds = new Set(listMissingFrom(local));
  return listMissingFrom(incoming).flatMap((compound) => {
    const match = [...unpairedCompounds].find((other) => hasSameName(compound, other));
    if (!match) return [];
    unpairedCompounds.delete(match);
    return createPair(toRoutine(compound), toRoutine(match), getSlotContext());
  });
}

/** Makes every record of the compound `fromId` a record of `toId`. */
function moveRecords(records: Collections, fromId: string, toId: string): Collections {
  const moved = mapCollections((name) =>
    records[name].map((record) =>
      'compoundId' in record && record.compoundId === fromId
        ? dateAfter({ ...record, compoundId: toId })
        : record,
    ),
  );
  const supplies = records.supplies.map((supply) => {
    if (!supply.uses.some(({ compoundId }) => compoundId === fromId)) return supply;
    const uses = supply.uses.map((use) =>
      use.compoundId === fromId ? { ...use, compoundId: toId } : use,
    );
    return dateAfter({ ...supply, uses: uniqBy(uses, 'compoundId') });
  });
  return { ...moved, supplies };
}

function adoptRegimen(older: Compound, newer: Compound): Compound {
  const noAmount = {
    startDate: newer.createdAt.slice(0, 10),
    amountText: '',
    unit: newer.defaultUnit,
    isInitial: true,
  };
  const [firstAmount = noAmount, ...laterAmounts] = newer.plannedAmounts;
  const earlierAmounts = older.plannedAmounts.filter(
    ({ startDate }) => startDate < firstAmount.startDate,
  );
  const plannedAmounts = [...setPlannedAmount(earlierAmounts, firstAmount), ...laterAmounts];
  return dateAfter({ ...older, ...pick(newer, REGIMEN_FIELDS), plannedAmounts }, newer);
}

/** Without a `choice` the newer routine continues. */
export function joinRoutines(
  records: Collections,
  pair: RoutinePair,
  choice: RoutineChoice | undefined,
  context: MergeContext,
): Collections {
  if (choice === 'keepBoth') return records;
  const isLocalOlder = pair.local.compound.id === pair.id;
  const [older, newer] = isLocalOlder ? [pair.local, pair.incoming] : [pair.incoming, pair.local];
  const continuing = choice ? pair[choice] : newer;
  const other = continuing === older ? newer : older;

  const compound =
    pair.isConflicting && continuing === newer
      ? adoptRegimen(older.compound, newer.compound)
      : older.compound;
  const compounds = records.compounds.map((stored) => (stored.id === pair.id ? compound : stored));

  let result = removeJoinedRecords({ ...records, compounds }, 'compounds', [newer.compound]);
  if (continuing.schedule && other.schedule) {
    const schedules = { continuing: continuing.schedule, other: other.schedule };
    result = joinSchedules(result, schedules, context);
  }
  return moveRecords(result, newer.compound.id, pair.id);
}
