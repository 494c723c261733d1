import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { createVialDraft, parseVialDraft, toVialDraft } from '../../domain/supplies/vialDraft';
import { listCorrectedLogs, type VialStatus } from '../../domain/supplies/vials';
import { useAppState, useAppStore, useServices } from '../../hooks/useAppStore';
import { useDialog } from '../../hooks/useConfirm';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useVialFormatter } from '../../hooks/useVialFormatter';
import { useVialLimit } from '../../hooks/useVialLimit';
import { findById } from '../../store/recordLists';
import type { Compound } from '../../types/compound';
import type { VialInput } from '../../types/vial';

export type VialFormOptions = {
  editedVial: VialStatus | null;
  initialCompound: Compound;
  returnsToLogForm: boolean;
};

export function useVialForm({ editedVial, initialCompound, returnsToLogForm }: VialFormOptions) {
  const { decimalSeparator } = useFormatter();
  const navigation = useNavigation();
  const { state, actions } = useAppStore();
  const { generateId } = useServices();
  const showDialog = useDialog();
  const runWithinLimit = useVialLimit();
  const today = useToday();
  const compounds = useAppState((appState) => appState.compounds);
  const [id] = useState(() => editedVial?.vial.id ?? generateId());

  const createDraft = (compound: Compound) =>
    createVialDraft(compound, { vials: state.getState().vials, today }, decimalSeparator);
  const form = useDraftForm(
    (separator) =>
      editedVial
        ? toVialDraft(editedVial.vial, initialCompound, separator)
        : createDraft(initialCompound),
    (draft, separator) => parseVialDraft(draft, { id, stored: editedVial }, separator),
    (draft) => draft.compoundId,
  );
  const { t, formatConcentration } = useVialFormatter(form.draft.compoundId);

  function changeCompound(compoundId: string) {
    const compound = findById(compounds, compoundId);
    const { totalText, openedAt, expiresAt } = form.draft;
    if (compound) form.updateDraft({ ...createDraft(compound), totalText, openedAt, expiresAt });
  }

  /** Resolves to whether the vial's logs take a changed concentration, or to null on Cancel. */
  async function askAboutLogs(input: VialInput): Promise<boolean | null> {
    const { concentrationMgPerMl } = input;
    const count = listCorrectedLogs(input, state.getState().logIndex).length;
    const isChanged = concentrationMgPerMl !== editedVial?.vial.concentrationMgPerMl;
    if (!concentrationMgPerMl || !isChanged || count === 0) return false;
    const concentration = formatConcentration(concentrationMgPerMl);
    const choice = await showDialog({
      title: t('vials.form.correctEntries.title'),
      message: t('vials.form.correctEntries.message', { count, concentration }),
      confirmLabel: t('vials.form.correctEntries.confirm'),
      alternativeLabel: t('vials.form.correctEntries.keep'),
    });
    return choice === 'cancel' ? null : choice === 'confirm';
  }

  async function saveVial(input: VialInput) {
    const correctsLogs = await askAboutLogs(input);
    if (correctsLogs === null) return;
    if (!(await runWithinLimit(() => actions.saveVial(input, { correctsLogs })))) return;
    if (returnsToLogForm) {
      form.allowLeaving();
      navigation.dispatch(StackActions.popTo('LogForm', { newVialId: id }, { merge: true }));
    } else {
      form.closeForm(t(editedVial ? 'vials.form.updated' : 'vials.form.added'));
    }
  }

  return {
    ...form,
    compound: findById(compounds, form.draft.compoundId) ?? initialCompound,
    compoundOptions: compounds.filter(
      (compound) => !compound.archivedAt || compound.id === initialCompound.id,
    ),
    hasLogs: Boolean(editedVial?.lastUsedAt),
    changeCompound,
    handleSave: () => form.submitInput(saveVial),
  };
}
