import { useState } from 'react';

import {
  createRefillDraft,
  parseRefillDraft,
  toRefillDraft,
} from '../../domain/supplies/refillDraft';
import { listRefills } from '../../domain/supplies/sealedVials';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';
import { useVialFormatter } from '../../hooks/useVialFormatter';
import type { Compound } from '../../types/compound';

export function useRefillForm(compound: Compound, vialId: string | undefined) {
  const { t } = useVialFormatter(compound.id);
  const { state, actions } = useAppStore();
  const confirm = useConfirm();
  const { submit } = useSubmitWithSnackbar();
  const [vials] = useState(state.getState().vials);
  const [editedRefill] = useState(() =>
    listRefills(vials, compound.id).find(({ vialIds }) => vialIds.some((id) => id === vialId)),
  );
  const form = useDraftForm(
    (separator) =>
      editedRefill
        ? toRefillDraft(editedRefill, compound, separator)
        : createRefillDraft(compound, vials, separator),
    parseRefillDraft,
  );

  const handleSave = () =>
    form.submitInput(async ({ label, count }) => {
      await actions.saveRefill(label, count, editedRefill?.vialIds);
      form.closeForm(t('supplies.refill.saved'));
    });

  async function handleDelete() {
    if (!editedRefill) return;
    const isConfirmed = await confirm({
      title: t('supplies.refill.deleteTitle'),
      message: t('supplies.refill.deleteMessage', { count: editedRefill.vialIds.length }),
      confirmLabel: t('ui.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await submit(async () => {
      await actions.saveRefill(editedRefill.label, 0, editedRefill.vialIds);
      form.closeForm(t('supplies.refill.deleted'));
    });
  }

  return { ...form, isEditing: editedRefill !== undefined, handleSave, handleDelete };
}
