import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { TextFieldHandle } from '../../components/fields/TextField';
import { getLocalDate } from '../../domain/time/localTime';
import { findUsualAmountMg } from '../../domain/logs/amountWarnings';
import {
  getAmountRules,
  hasFutureTime,
  parseAmount,
  parseLogConcentration,
  parseNote,
  toLogInput,
} from '../../domain/logs/logDraft';
import { getLogGroup } from '../../domain/logs/logIndex';
import type { SlotContext } from '../../domain/schedules/slotStatus';
import { useAppState, useServices } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { findById } from '../../store/recordLists';
import type { SlotReference } from '../../types/slot';
import { formatFieldError } from '../../utils/i18n/fieldError';
import type { ValidLog } from './components/SaveFooter';
import type { LogFormStart } from './logFormStart';
import { useContextWithoutLogs } from './useContextWithoutLogs';
import { useLogDraft } from './useLogDraft';
import { useSlotSelection } from './useSlotSelection';
import { useVialSelection } from './useVialSelection';

export type LogFormProps = {
  start: LogFormStart;
  newVialId: string | undefined;
  slotContext: SlotContext;
};

export function useLogForm({ start, newVialId, slotContext }: LogFormProps) {
  const { editedLog } = start;
  const services = useServices();
  const formatter = useFormatter();
  const [logIds] = useState(() => [editedLog?.id ?? services.generateId()] as const);
  const [logId] = logIds;
  const [isSaveRefused, setIsSaveRefused] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const amountRef = useRef<TextFieldHandle>(null);

  const { draft, isDirty, ...draftActions } = useLogDraft(start.draft, newVialId);
  const { allowLeaving } = useDiscardGuard(isDirty);
  const compound =
    useAppState((state) => findById(state.compounds, draft.compoundId)) ?? start.compound;

  const context = useContextWithoutLogs(slotContext, logIds);
  const { logIndex } = slotContext;
  const otherLogs = context.logIndex;
  const takenAtMs = draft.takenAtMs ?? context.nowMs;
  const logDate = getLocalDate(takenAtMs, context.displayTimeZone);
  const slotSelection = useSlotSelection(draft, start, context);
  const vialSelection = useVialSelection(draft, {
    editedLog,
    logDate,
    nowMs: context.nowMs,
    logIndex,
    otherLogs,
  });

  const vial = vialSelection.statusWithoutLog?.vial;
  const defaultRules = getAmountRules(compound, editedLog, formatter.decimalSeparator, vial);
  const concentration = parseLogConcentration(draft, defaultRules);
  const amountRules = concentration.ok
    ? { ...defaultRules, concentrationMgPerMl: concentration.value }
    : defaultRules;
  const amount = parseAmount(draft.amountText, amountRules);
  const note = parseNote(draft.note);
  const isTimeInFuture = hasFutureTime(draft, context.nowMs);

  function validateForm(): ValidLog[] | null {
    if (amount.ok && concentration.ok && note.ok && !isTimeInFuture) {
      const createInput = (slot: SlotReference | null) =>
        toLogInput(draft, {
          id: logId,
          amount: amount.value,
          note: note.value,
          slot,
          vialId: vialSelection.vialId,
          nowMs: services.clock.getNowMs(),
        });
      return [{ compound, selection: slotSelection, createInput }];
    }
    setIsSaveRefused(true);
    if (amount.ok) {
      Keyboard.dismiss();
      scrollRef.current?.scrollToEnd();
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
      amountRef.current?.focus();
    }
    return null;
  }

  return {
    ...draftActions,
    draft,
    compound,
    otherLogs,
    takenAtMs,
    logDate,
    amountRules,
    amount: amount.ok && concentration.ok ? amount.value : null,
    usualAmountMg: findUsualAmountMg(
      getLogGroup(otherLogs.byCompoundId, compound.id),
      draft.takenAtMs,
    ),
    slotSelection,
    vialSelection,
    errors: {
      amount: isSaveRefused ? formatFieldError(amount, formatter) : undefined,
      time: isTimeInFuture ? formatter.t('ui.errors.futureTime') : undefined,
      concentration: formatFieldError(concentration, formatter),
      note: formatFieldError(note, formatter),
    },
    scrollRef,
    amountRef,
    allowLeaving,
    validateForm,
  };
}
