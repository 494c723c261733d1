import { useState } from 'react';

import { MissingRecord } from '../../components/feedback/MissingRecord';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import {
  createSupplyDraft,
  parseSupplyDraft,
  toSupplyDraft,
} from '../../domain/supplies/supplyDraft';
import { useAppState, useAppStore, useServices } from '../../hooks/useAppStore';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import type { Supply } from '../../types/supply';

export function SupplyFormScreen({ route }: RootScreenProps<'SupplyForm'>) {
  const { t } = useFormatter();
  const supplyId = route.params?.supplyId;
  const editedSupply = useAppState((state) => findById(state.supplies, supplyId));
  if (!supplyId || editedSupply) return <SupplyForm editedSupply={editedSupply} />;
  return (
    <MissingRecord
      screenTitle={t('supplies.edit')}
      title={t('supplies.missing.title')}
      message={t('supplies.missing.message')}
    />
  );
}

function SupplyForm({ editedSupply }: { editedSupply: Supply | undefined }) {
  const { t, formatCompoundName } = useFormatter();
  const { state, actions } = useAppStore();
  const { generateId } = useServices();
  const [id] = useState(() => editedSupply?.id ?? generateId());
  const [compounds] = useState(() =>
    state.getState().compounds.filter(({ archivedAt }) => !archivedAt),
  );
  const form = useDraftForm(
    () => (editedSupply ? toSupplyDraft(editedSupply, compounds) : createSupplyDraft(compounds)),
    (supplyDraft, separator) => parseSupplyDraft(supplyDraft, id, separator),
  );
  const { draft, updateDraft, getFieldProps } = form;

  const handleSave = () =>
    form.submitInput(async (input) => {
      await actions.saveSupply(input);
      form.closeForm(t('supplies.form.saved'));
    });

  return (
    <FormScreen
      title={t(editedSupply ? 'supplies.edit' : 'supplies.add')}
      form={form}
      onSave={handleSave}
    >
      <TextField
        label={t('supplies.form.name')}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        hint={t('supplies.examples')}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus={!editedSupply}
        {...getFieldProps('name')}
      />
      {draft.countText !== null && (
        <TextField
          label={t('supplies.form.count')}
          value={draft.countText}
          onChangeText={(countText) => updateDraft({ countText })}
          inputMode="numeric"
          isLarge
          {...getFieldProps('count')}
        />
      )}
      {compounds.length > 0 && (
        <SectionLabel label={t('supplies.form.uses')} hint={t('supplies.form.usesHint')} />
      )}
      {compounds.map((compound) => (
        <TextField
          key={compound.id}
          label={formatCompoundName(compound)}
          value={draft.useTexts[compound.id] ?? ''}
          onChangeText={(text) =>
            updateDraft({ useTexts: { ...draft.useTexts, [compound.id]: text } })
          }
          inputMode="numeric"
          {...getFieldProps(compound.id)}
        />
      ))}
    </FormScreen>
  );
}
