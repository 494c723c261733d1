import isEqual from 'lodash/isEqual';
import { shallow } from 'zustand/vanilla/shallow';

import { listPendingSlots } from '../domain/schedules/slotStatus';
import { countRemainingPieces, projectSupplyRunOut } from '../domain/supplies/countedSupplies';
import { getRoutineStock } from '../domain/supplies/routineStock';
import { isReorderDue, projectVialRunOut, type RunOut } from '../domain/supplies/runOut';
import { getStockContext } from '../domain/supplies/stock';
import { listVialStatuses } from '../domain/supplies/vials';
import type { Supply } from '../types/supply';
import type { AppState } from './appState';
import { createSelector, selectSlotContext } from './selectors';

export type Forecast = { runOut: RunOut | null; isReorderDue: boolean };
export type SupplyStatus = Forecast & { supply: Supply; remainingCount: number };

/** The result changes with every minute tick. Those of the selectors below change only with their content. */
export const selectStockContext = createSelector(
  ({ logIndex, nowMs, displayTimeZone }) => ({ logIndex, nowMs, displayTimeZone }),
  getStockContext,
);

export const selectVialStatuses = createSelector(
  (state) => ({ vials: state.vials, context: selectStockContext(state) }),
  ({ vials, context }) => listVialStatuses(vials, context),
  isEqual,
);

export const selectRoutineStocks = createSelector(
  (state) => ({
    compounds: state.compounds,
    vials: state.vials,
    context: selectStockContext(state),
  }),
  ({ compounds, vials, context }) =>
    compounds
      .filter(({ archivedAt }) => !archivedAt)
      .map((compound) => getRoutineStock(compound, vials, context)),
  isEqual,
);

/** A projection is costly, so a tick replaces this context only with the day or a pending slot. */
const selectProjectionContext = createSelector(
  (state) => ({
    schedules: state.schedules,
    context: selectSlotContext(state),
    today: selectStockContext(state).today,
  }),
  ({ schedules, context, today }) => ({
    context,
    today,
    slotKeys: schedules.map((schedule) => listPendingSlots(schedule, 1, context)[0]?.key).join(),
  }),
  (previous, next) =>
    previous.today === next.today &&
    previous.slotKeys === next.slotKeys &&
    shallow({ ...previous.context, nowMs: 0 }, { ...next.context, nowMs: 0 }),
);

const selectProjectionInput = (state: AppState) => ({
  schedules: state.schedules,
  leadDayCount: state.settings.reorderLeadDayCount,
  ...selectProjectionContext(state),
});

/** By compound id. */
export const selectVialForecasts = createSelector(
  (state) => ({ ...selectProjectionInput(state), vials: state.vials }),
  ({ schedules, vials, leadDayCount, context, today }): Partial<Record<string, Forecast>> =>
    Object.fromEntries(
      schedules.map(({ compoundId }) => {
        const runOut = projectVialRunOut(compoundId, { vials, schedules }, context);
        return [compoundId, { runOut, isReorderDue: isReorderDue(runOut, leadDayCount, today) }];
      }),
    ),
  isEqual,
);

export const selectSupplyStatuses = createSelector(
  (state) => ({ ...selectProjectionInput(state), supplies: state.supplies }),
  ({ schedules, supplies, leadDayCount, context, today }) =>
    supplies.map((supply): SupplyStatus => {
      const runOut = projectSupplyRunOut(supply, schedules, context);
      return {
        supply,
        remainingCount: countRemainingPieces(supply, context.logIndex),
        runOut,
        isReorderDue: isReorderDue(runOut, leadDayCount, today),
      };
    }),
  isEqual,
);
