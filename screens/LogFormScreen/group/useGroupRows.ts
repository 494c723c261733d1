import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import { createLogDraft, type LogDraft } from '../../../domain/logs/logDraft';
import { useAppStore } from '../../../hooks/useAppStore';
import type { LoggedRoutine } from '../../../navigation/routes';
import { findById } from '../../../store/recordLists';
import type { Compound } from '../../../types/compound';
import type { SlotReference } from '../../../types/slot';

/** One routine of the form. The amount is kept apart, so that typing selects no slot or vial anew. */
export type GroupRow = {
  logId: string;
  compound: Compound;
  openedSlot: SlotReference | null;
  draft: LogDraft;
  /** Until then the row follows the suggestion, and `draft.siteId` is unused. */
  isSiteChosen: boolean;
};

/** `newVialId` is the vial just added from the form. */
export function useGroupRows(routines: LoggedRoutine[], newVialId: string | undefined) {
  const { state, services } = useAppStore();

  const createRow = (compound: Compound, openedSlot: SlotReference | null): GroupRow => ({
    logId: services.generateId(),
    compound,
    openedSlot,
    draft: createLogDraft(compound, null, null),
    isSiteChosen: false,
  });

  const [initialRows] = useState(() =>
    routines.flatMap(({ compoundId, slot = null }) => {
      const compound = findById(state.getState().compounds, compoundId);
      return compound ? [createRow(compound, slot)] : [];
    }),
  );
  const [rows, setRows] = useState(initialRows);

  /** Changes the draft of the row for `compoundId`, or of every row where that is null. */
  const updateDrafts = (compoundId: string | null, fields: Partial<LogDraft>) =>
    setRows((previousRows) =>
      previousRows.map((row) =>
        compoundId === null || row.compound.id === compoundId
          ? {
              ...row,
              draft: { ...row.draft, ...fields },
              isSiteChosen: row.isSiteChosen || 'siteId' in fields,
            }
          : row,
      ),
    );

  const [appliedVialId, setAppliedVialId] = useState(newVialId);
  if (newVialId !== appliedVialId) {
    setAppliedVialId(newVialId);
    const vial = findById(state.getState().vials, newVialId);
    if (vial) updateDrafts(vial.compoundId, { chosenVialId: vial.id });
  }

  return {
    rows,
    hasChangedRows: !isEqual(rows, initialRows),
    updateDrafts,
    addRow(compound: Compound) {
      const row = createRow(compound, null);
      setRows((previousRows) => [...previousRows, row]);
    },
    /** Returns every row to its suggested site. */
    resetSites: () =>
      setRows((previousRows) => previousRows.map((row) => ({ ...row, isSiteChosen: false }))),
  };
}
