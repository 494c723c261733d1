import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { TextFieldHandle } from '../../components/TextField';
import { getLocalDate } from '../../domain/localTime';
import {
  getAmountRules,
  hasFutureTime,
  parseAmount,
  parseNote,
  toLogInput,
} from '../../domain/logDraft';
import { removeFromLogIndex } from '../../domain/logIndex';
import { useAppState, useServices } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useSlotContext } from '../../hooks/useSlotContext';
import { findById } from '../../store/recordLists';
import { formatFieldError } from '../../utils/fieldError';
import type { LogFormStart } from './logFormStart';
import { useLogDraft } from './useLogDraft';
import { useSaveLog } from './useSaveLog';
import { useSlotSelection } from './useSlotSelection';
import { useVialSelection } from './useVialSelection';

/** The form's own log must count neither as a conflict nor as the last use of anything. */
function useContextWithoutLog(logId: string) {
  // Deferred, so that the form does not work through its own saved log just before it closes.
  const context = useDeferredValue(useSlotContext());
  const { logIndex } = context;
  const otherLogs = useMemo(() => removeFromLogIndex(logIndex, logId), [logIndex, logId]);
  const otherContext = useMemo(() => ({ ...context, logIndex: otherLogs }), [context, otherLogs]);
  return { context: otherContext, logIndex };
}

export function useLogForm(start: LogFormStart, newVialId: string | undefined) {
  const { editedLog } = start;
  const services = useServices();
  const formatter = useFormatter();
  const [logId] = useState(() => editedLog?.id ?? services.generateId());
  const [isSaveAttempted, setIsSaveAttempted] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const amountRef = useRef<TextFieldHandle>(null);

  const { draft, isDirty, ...draftActions } = useLogDraft(start.draft, newVialId);
  const { allowLeaving } = useDiscardGuard(isDirty);
  const { saveLog, isBusy, errorMessage } = useSaveLog(editedLog, allowLeaving);
  const compound =
    useAppState((state) => findById(state.compounds, draft.compoundId)) ?? start.compound;

  const { context, logIndex } = useContextWithoutLog(logId);
  const otherLogs = context.logIndex;
  const takenAtMs = draft.takenAtMs ?? context.nowMs;
  const logDate = getLocalDate(takenAtMs, context.timeZone);
  const slotSelection = useSlotSelection(draft, start, context);
  const vialSelection = useVialSelection(draft, { editedLog, logDate, logIndex, otherLogs });

  const vial = vialSelection.statusWithoutLog?.vial;
  const amountRules = getAmountRules(compound, editedLog, formatter.decimalSeparator, vial);
  const amount = parseAmount(draft.amountText, amountRules);
  const note = parseNote(draft.note);
  const isTimeInFuture = hasFutureTime(draft, context.nowMs);

  function handleSave() {
    setIsSaveAttempted(true);
    if (!amount.ok) {
      scrollRef.current?.scrollTo({ y: 0 });
      amountRef.current?.focus();
    } else if (isTimeInFuture || !note.ok) {
      Keyboard.dismiss();
      scrollRef.current?.scrollToEnd();
    } else {
      void saveLog(
        toLogInput(draft, {
          id: logId,
          amount: amount.value,
          note: note.value,
          slot: slotSelection.selectedReference,
          vialId: vialSelection.vialId,
          nowMs: services.clock.getNowMs(),
        }),
      );
    }
  }

  return {
    ...draftActions,
    draft,
    compound,
    otherLogs,
    takenAtMs,
    logDate,
    amountRules,
    volumeMl: amount.ok ? amount.value.volumeMl : null,
    slotSelection,
    vialSelection,
    errors: {
      amount: isSaveAttempted ? formatFieldError(amount, formatter) : undefined,
      time: isTimeInFuture ? formatter.t('ui.errors.futureTime') : undefined,
      note: formatFieldError(note, formatter),
      save: errorMessage,
    },
    scrollRef,
    amountRef,
    isBusy,
    allowLeaving,
    handleSave,
  };
}
