import type { DecimalSeparator } from '../../domain/input/decimal';
import {
  createLogDraft,
  findLikelyCompound,
  type LogDraft,
  toLogDraft,
} from '../../domain/logs/logDraft';
import { findLogById } from '../../domain/logs/logIndex';
import { suggestSite } from '../../domain/sites/rotation';
import type { RootStackParamList } from '../../navigation/routes';
import type { AppState } from '../../store/appState';
import { findById } from '../../store/recordLists';
import { selectSlotContext } from '../../store/selectors';
import type { Compound } from '../../types/compound';
import type { InjectionLog } from '../../types/injectionLog';
import type { SlotReference } from '../../types/slot';

type LogFormParams = NonNullable<RootStackParamList['LogForm']>;

/** The records as they were when the form opened. */
export type LogFormStart = {
  compound: Compound;
  draft: LogDraft;
  editedLog: InjectionLog | null;
  openedSlot: SlotReference | null;
  opensTimePicker?: boolean;
};

/** Null where the log of `params.logId` is gone, or there is no compound for a new log. */
export function getLogFormStart(
  params: LogFormParams,
  state: AppState,
  decimalSeparator: DecimalSeparator,
): LogFormStart | null {
  if (params.logId) {
    const editedLog = findLogById(state.logIndex, params.logId);
    const compound = findById(state.compounds, editedLog?.compoundId);
    if (!editedLog || !compound) return null;
    return {
      compound,
      draft: toLogDraft(editedLog, decimalSeparator),
      editedLog,
      openedSlot: null,
      opensTimePicker: params.opensTimePicker,
    };
  }

  const openedSchedule = findById(state.schedules, params.slot?.scheduleId);
  const compound =
    findById(state.compounds, params.compoundId ?? openedSchedule?.compoundId) ??
    findLikelyCompound(state.compounds, state.schedules, selectSlotContext(state));
  if (!compound) return null;
  const suggestedSiteId = params.siteId ?? suggestSite(compound, state)?.id ?? null;
  const draft = createLogDraft(compound, suggestedSiteId, params.takenAtMs ?? null);
  return { compound, draft, editedLog: null, openedSlot: params.slot ?? null };
}
