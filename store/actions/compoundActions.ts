import { toTimestamp } from '../../domain/time/localTime';
import { isPlaceholderCompound } from '../../domain/compounds/placeholderCompounds';
import { removeCompoundRecords } from '../../domain/records/collections';
import { setPlannedAmount } from '../../domain/compounds/plannedAmounts';
import { getNextRoutineColor } from '../../domain/compounds/routineColor';
import { omitKeys } from '../../domain/records/omitKeys';
import { selectRotationSites } from '../../domain/sites/rotation';
import { archiveSchedule, createSchedule } from '../../domain/schedules/scheduleRevision';
import { findCurrentSchedule } from '../../domain/schedules/timing';
import type { Compound, CompoundInput } from '../../types/compound';
import { type LocalDate, ZERO_TIMESTAMP } from '../../types/fields';
import type { Timing } from '../../types/schedule';
import type { AppState, RecordChanges } from '../appState';
import { isCollectionBlocked } from '../persistence/storageProblems';
import { findById, updateById, upsertById } from '../recordLists';
import { selectSlotContext, selectToday } from '../selectors';
import type { StoreContext } from '../storeContext';
import { assertWithinScheduleLimit } from './scheduleLimit';

const hasLogs = (state: AppState, compoundId: string): boolean =>
  state.logIndex.byCompoundId.has(compoundId);

/** What a compound's logs record an injection of. A typed name can still be corrected. */
function getFixedFields(compound: Compound) {
  const { kind, presetKey, name } = compound;
  if (isPlaceholderCompound(compound)) return { kind };
  return presetKey ? { kind, presetKey, name } : { kind, presetKey };
}

function computePlannedAmounts(
  stored: Compound | undefined,
  input: CompoundInput,
  today: LocalDate,
) {
  // The amounts of another kind have another unit. Only a compound without logs changes its kind.
  const isNewPlan = stored?.kind !== input.kind;
  const plannedAmounts = isNewPlan ? [] : stored.plannedAmounts;
  if (input.defaultAmount === undefined) return plannedAmounts;
  const replaced = plannedAmounts.find(({ startDate }) => startDate === today);
  return setPlannedAmount(plannedAmounts, {
    startDate: today,
    amountText: input.defaultAmount,
    unit: input.defaultUnit,
    isInitial: replaced?.isInitial ?? isNewPlan,
  });
}

function computeSaveChanges(state: AppState, input: CompoundInput): RecordChanges {
  const stored = findById(state.compounds, input.id);
  const fields = { ...input, ...(stored && hasLogs(state, stored.id) && getFixedFields(stored)) };
  const compounds = upsertById(state.compounds, {
    ...omitKeys(fields, ['defaultAmount']),
    ...selectRotationSites(stored, input.siteIds, state.compounds),
    plannedAmounts: computePlannedAmounts(stored, fields, selectToday(state)),
    color: input.color ?? getNextRoutineColor(state.compounds),
    createdAt: stored?.createdAt ?? toTimestamp(state.nowMs),
    archivedAt: stored?.archivedAt ?? null,
    updatedAt: ZERO_TIMESTAMP,
  });
  return { compounds };
}

function computeArchiveChanges(state: AppState, { id }: Compound) {
  const archivedAt = toTimestamp(state.nowMs);
  const isCurrent = (record: { compoundId: string; archivedAt: string | null }) =>
    record.compoundId === id && !record.archivedAt;
  return {
    schedules: state.schedules.map((schedule) =>
      isCurrent(schedule) ? archiveSchedule(schedule, selectSlotContext(state)) : schedule,
    ),
    vials: state.vials.map((vial) => (isCurrent(vial) ? { ...vial, archivedAt } : vial)),
    compounds: updateById(state.compounds, id, (compound) => ({
      ...compound,
      plannedAmounts: compound.plannedAmounts.filter(
        ({ startDate }) => startDate <= selectToday(state),
      ),
      archivedAt,
    })),
  };
}

export function createCompoundActions({ commit, services }: StoreContext) {
  /** Adds a compound with its schedule. A null `timing` makes it "as needed". */
  async function addRoutine(input: CompoundInput, timing: Timing | null): Promise<void> {
    await commit((state) => {
      const changes = computeSaveChanges(state, input);
      if (!timing || findCurrentSchedule(state.schedules, input.id)) return changes;
      const ids = { id: services.generateId(), compoundId: input.id };
      const schedule = createSchedule(ids, timing, state.nowMs);
      assertWithinScheduleLimit(schedule, state);
      return { ...changes, schedules: [...state.schedules, schedule] };
    });
    services.telemetry.track('routine_added', { hasSchedule: timing !== null });
  }

  const updateCompound = (input: CompoundInput) =>
    commit((state) => computeSaveChanges(state, input));

  /** A compound that has logs, or may have unread ones, is archived so that History keeps its name. */
  const deleteCompound = (compoundId: string) =>
    commit((state) => {
      const compound = findById(state.compounds, compoundId);
      if (!compound) return {};
      return hasLogs(state, compoundId) || isCollectionBlocked(state.storageProblems, 'logs')
        ? computeArchiveChanges(state, compound)
        : omitKeys(removeCompoundRecords(state, compoundId), ['logs']);
    });

  return { addRoutine, updateCompound, deleteCompound };
}
