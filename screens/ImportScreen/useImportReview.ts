import { useState } from 'react';

import type { DateOrder } from '../../domain/import/cells/dateCell';
import type { CompoundTarget } from '../../domain/import/matching/matchCompounds';
import type { SiteTarget } from '../../domain/import/matching/matchSites';
import { type ImportChoices, type ImportPlan } from '../../domain/import/planImport';
import type { ColumnRole } from '../../domain/import/table/columnRoles';
import { useActions } from '../../hooks/useAppStore';
import { useProgressSubmit } from '../../hooks/useProgressSubmit';
import type { PickedImport } from '../../store/actions/importActions';

/** The user's choices, and the plan that follows from them. Both change together. */
export function useImportReview(picked: PickedImport, onImport: (plan: ImportPlan) => void) {
  const actions = useActions();
  const { submit, ...status } = useProgressSubmit();
  const [isSaving, setIsSaving] = useState(false);
  const [preview, setPreview] = useState(picked.preview);
  const { choices, plan } = preview;

  const updateChoices = (changes: Partial<ImportChoices>) =>
    submit(async (onProgress) => {
      setIsSaving(false);
      const nextChoices = { ...choices, ...changes };
      const nextPlan = await actions.previewImport(picked.file, nextChoices, onProgress);
      setPreview({ choices: nextChoices, plan: nextPlan });
    });

  function setCompoundTarget(key: string, target: CompoundTarget | null) {
    const compounds = new Map(choices.compounds);
    if (target) compounds.set(key, target);
    else compounds.delete(key);
    return updateChoices({ compounds });
  }

  return {
    ...status,
    isSaving,
    choices,
    plan,
    /** A null `target` brings the automatic match back. */
    setCompoundTarget,
    setDateOrder: (dateOrder: DateOrder) => updateChoices({ dateOrder }),
    setColumnRole: (columnId: string, role: ColumnRole) =>
      updateChoices({
        columnRoles: [...choices.columnRoles.filter(([id]) => id !== columnId), [columnId, role]],
      }),
    setSiteTarget: (key: string, target: SiteTarget) =>
      updateChoices({ sites: new Map(choices.sites).set(key, target) }),
    importFile: () =>
      submit(async (onProgress) => {
        setIsSaving(true);
        onImport(await actions.importFile(picked.file, preview, onProgress));
      }),
  };
}

export type ImportReviewState = ReturnType<typeof useImportReview>;

export type ReviewPage =
  { type: 'columns' | 'sites' | 'omittedRows' | 'dateOrder' } | { type: 'compound'; key: string };

export type PageProps = { review: ImportReviewState; onBack(): void };
export type QuestionProps = PageProps & { onAnswer(): void };
