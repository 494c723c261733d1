import type { i18n as I18n } from 'i18next';
import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import { shallow } from 'zustand/vanilla/shallow';

import { getHomeTimeZone } from '../domain/time/homeTime';
import { getToday } from '../domain/time/localTime';
import { isAheadOfClock } from '../domain/schedules/recentLog';
import { getSlotId } from '../domain/schedules/slots';
import type { SlotContext } from '../domain/schedules/slotStatus';
import { type LocalDate, ZERO_TIMESTAMP } from '../types/fields';
import type { Schedule } from '../types/schedule';
import { resolveDisplayOptions } from '../utils/i18n/displayOptions';
import { createFormatter, type Formatter } from '../utils/format/formatter';
import type { AppState } from './appState';
import { hasUnacknowledgedLogLoss } from './persistence/storageProblems';

/**
 * Returns the previous result for as long as `selectInput` returns a shallowly equal value, or
 * `isSameOutput` accepts the new result as equal.
 */
export function createSelector<Input, Output>(
  selectInput: (state: AppState) => Input,
  computeOutput: (input: Input) => Output,
  isSameOutput: (previous: Output, next: Output) => boolean = Object.is,
): (state: AppState) => Output {
  let previous: { state: AppState; input: Input; output: Output } | null = null;
  return (state) => {
    // Every mounted component calls this with the same state.
    if (previous?.state === state) return previous.output;
    const input = selectInput(state);
    let output =
      previous && shallow(previous.input, input) ? previous.output : computeOutput(input);
    if (previous && isSameOutput(previous.output, output)) output = previous.output;
    previous = { state, input, output };
    return output;
  };
}

export const selectToday = (state: AppState): LocalDate => getToday(state);

export const selectAreRemindersOff = ({ reminderStatus: { permission } }: AppState): boolean =>
  permission === 'denied' || permission === 'undetermined';

/** Schedules follow the phone's zone, unless the user keeps home time. */
export const selectScheduleTimeZone = (state: AppState): string =>
  getHomeTimeZone(state.settings) ?? state.displayTimeZone;

const selectLastSkippedAt = createSelector(
  ({ skippedSlots }) => ({ skippedSlots }),
  ({ skippedSlots }) => max(skippedSlots.map(({ createdAt }) => createdAt)) ?? ZERO_TIMESTAMP,
);

/**
 * A skip that a wrong clock has dated in the future holds back no reminder. Without such a skip,
 * the result does not depend on the time, and a tick or a save keeps it.
 */
const selectSkippedSlotIds = createSelector(
  (state) => ({
    skippedSlots: state.skippedSlots,
    nowMs: isAheadOfClock(selectLastSkippedAt(state), state.nowMs) ? state.nowMs : Infinity,
  }),
  ({ skippedSlots, nowMs }) =>
    new Set(
      skippedSlots.filter(({ createdAt }) => !isAheadOfClock(createdAt, nowMs)).map(getSlotId),
    ),
);

/** The result changes with every minute tick. */
export const selectSlotContext = createSelector(
  (state): SlotContext => ({
    nowMs: state.nowMs,
    scheduleTimeZone: selectScheduleTimeZone(state),
    displayTimeZone: state.displayTimeZone,
    logIndex: state.logIndex,
    skippedSlotIds: selectSkippedSlotIds(state),
    unconfirmedSlotIds: state.settings.unconfirmedSlotIds,
    hasLostLogs: hasUnacknowledgedLogLoss(state.storageProblems),
  }),
  (context) => context,
);

/** For a view of the slots. Its result stays the same object through a tick that changes nothing. */
export const createSlotSelector = <Output>(
  computeOutput: (schedules: Schedule[], context: SlotContext) => Output,
) =>
  createSelector(
    (state) => ({ schedules: state.schedules, context: selectSlotContext(state) }),
    ({ schedules, context }) => computeOutput(schedules, context),
    isEqual,
  );

export type FormatterSelector = (state: AppState) => Formatter;

export const createFormatterSelector = (i18n: I18n): FormatterSelector =>
  createSelector(
    (state) => resolveDisplayOptions(state.settings, state.deviceLocale, state.displayTimeZone),
    (options) => createFormatter(i18n.getFixedT(options.language), options),
  );

/** Accepting the disclaimer precedes every record. Other settings can be written before it. */
export const isStorageEmpty = ({ settings }: AppState): boolean => !settings.disclaimerAccepted;

/** The key that a new backup is encrypted with. Null for a plain file. */
export const selectBackupKey = ({ settings }: AppState): string | null =>
  settings.isBackupEncrypted ? settings.backupKey : null;
