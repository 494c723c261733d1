import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { TextFieldHandle } from '../../../components/fields/TextField';
import { getAmountRules, parseAmount, parseNote, toLogInput } from '../../../domain/logs/logDraft';
import { isTooFarInFuture } from '../../../domain/schedules/recentLog';
import type { SlotContext } from '../../../domain/schedules/slotStatus';
import { setSameSite } from '../../../domain/sites/groupSites';
import { useAppStore } from '../../../hooks/useAppStore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';
import type { LoggedRoutine } from '../../../navigation/routes';
import type { Compound } from '../../../types/compound';
import type { SlotReference } from '../../../types/slot';
import { formatFieldError } from '../../../utils/i18n/fieldError';
import type { ValidLog } from '../components/SaveFooter';
import { useGroupRows } from './useGroupRows';
import { useRowSelections } from './useRowSelections';

export type GroupLogFormProps = {
  routines: LoggedRoutine[];
  newVialId: string | undefined;
  slotContext: SlotContext;
};

export type GroupFormRow = ReturnType<typeof useGroupLogForm>['rows'][number];

export function useGroupLogForm({ routines, newVialId, slotContext }: GroupLogFormProps) {
  const { state, actions, services } = useAppStore();
  const formatter = useFormatter();
  const { submit } = useSubmitWithSnackbar();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const amountFieldsRef = useRef<(TextFieldHandle | null)[]>([]);
  const [amountTexts, setAmountTexts] = useState<Record<string, string>>({});
  const [pickedTimeMs, setPickedTimeMs] = useState<number | null>(null);
  const [noteText, setNoteText] = useState('');
  const [isSaveRefused, setIsSaveRefused] = useState(false);

  const group = useGroupRows(routines, newVialId);
  const { selectedRows, nowMs, ...selections } = useRowSelections(
    group.rows,
    pickedTimeMs,
    slotContext,
  );
  const hasAmount = Object.values(amountTexts).some((text) => text.trim() !== '');
  const { allowLeaving } = useDiscardGuard(
    hasAmount || group.hasChangedRows || pickedTimeMs !== null || noteText !== '',
  );

  const rows = selectedRows.map((row) => {
    const { compound, draft, vialSelection } = row;
    const amountText = amountTexts[compound.id] ?? '';
    const vial = vialSelection.statusWithoutLog?.vial;
    const amountRules = getAmountRules(compound, null, formatter.decimalSeparator, vial);
    const amount = parseAmount(amountText, amountRules);
    // An empty amount is an error only where every row is empty.
    const isOmitted = hasAmount && amountText.trim() === '';
    return {
      ...row,
      draft: { ...draft, amountText },
      amountRules,
      amount: amount.ok ? amount.value : null,
      isOmitted,
      error: isSaveRefused && !isOmitted ? formatFieldError(amount, formatter) : undefined,
      updateDraft: (fields: Partial<typeof draft>) => group.updateDrafts(compound.id, fields),
      changeAmount: (text: string) =>
        setAmountTexts((texts) => ({ ...texts, [compound.id]: text })),
    };
  });
  const note = parseNote(noteText);
  const isTimeInFuture = pickedTimeMs !== null && isTooFarInFuture(pickedTimeMs, nowMs);

  const focusAmount = (rowIndex: number) => amountFieldsRef.current[rowIndex]?.focus();

  function validateForm(): ValidLog[] | null {
    const invalidIndex = rows.findIndex(({ amount, isOmitted }) => !amount && !isOmitted);
    const areAmountsValid = invalidIndex === -1;
    if (!areAmountsValid || !note.ok || isTimeInFuture) {
      setIsSaveRefused(true);
      if (areAmountsValid) {
        Keyboard.dismiss();
        scrollRef.current?.scrollToEnd();
      } else {
        focusAmount(invalidIndex);
      }
      return null;
    }

    const takenAtMs = pickedTimeMs ?? services.clock.getNowMs();
    return rows.flatMap(
      ({ logId, compound, draft, amount, slotSelection, vialSelection }, index) => {
        if (!amount) return [];
        const fields = { id: logId, amount, note: note.value, vialId: vialSelection.vialId, nowMs };
        // A millisecond apart, because a rotation starts again after two sites with the same time.
        const createInput = (slot: SlotReference | null) =>
          toLogInput({ ...draft, takenAtMs: takenAtMs + index }, { ...fields, slot });
        return [{ compound, selection: slotSelection, createInput }];
      },
    );
  }

  function changeSameSite(isOn: boolean) {
    const compoundIds = rows.map(({ compound }) => compound.id);
    const sameSitePairs = setSameSite(state.getState().settings.sameSitePairs, compoundIds, isOn);
    group.resetSites();
    void submit(() => actions.updateSettings({ sameSitePairs }));
  }

  function addCompound(compound: Compound) {
    // The larger group has its own "Same site", which a site chosen for all would contradict.
    if (selections.isSameSite) group.resetSites();
    group.addRow(compound);
  }

  return {
    ...selections,
    rows,
    noteText,
    errors: {
      time: isTimeInFuture ? formatter.t('ui.errors.futureTime') : undefined,
      note: formatFieldError(note, formatter),
    },
    scrollRef,
    focusAmount,
    registerAmountField(rowIndex: number, field: TextFieldHandle | null) {
      amountFieldsRef.current[rowIndex] = field;
    },
    addCompound,
    changeSameSite,
    changeSharedSite: (siteId: string | null) => group.updateDrafts(null, { siteId }),
    changeTime: setPickedTimeMs,
    changeNote: setNoteText,
    allowLeaving,
    validateForm,
  };
}
