import memoize from 'lodash/memoize';

import { MAX_IMPORT_SIZE_BYTES } from '../../constants/limits';
import { fitsInBackup } from '../../domain/backup/backupSize';
import { mergeRecords } from '../../domain/backup/merge/mergeRecords';
import { createEarlierLogs, type EarlierInjections } from '../../domain/import/earlierInjections';
import { ImportError } from '../../domain/import/importError';
import {
  type ImportChoices,
  type ImportPlan,
  NO_IMPORT_CHOICES,
  planImport,
} from '../../domain/import/planImport';
import { type ImportFile, readImportFile } from '../../domain/import/readImportFile';
import {
  COLLECTION_NAMES,
  type Collections,
  mapCollections,
} from '../../domain/records/collections';
import type { FractionListener } from '../../domain/records/mapInChunks';
import type { Language } from '../../types/settings';
import { createVocabulary } from '../../utils/import/createVocabulary';
import { ActionError } from '../actionError';
import { selectSlotContext } from '../selectors';
import type { StoreContext } from '../storeContext';
import type { FileSource, PickFile } from './filePicker';
import { createMergeActions } from './mergeActions';

type ImportPreview = { choices: ImportChoices; plan: ImportPlan };
export type PickedImport = { fileName: string; file: ImportFile; preview: ImportPreview };

export function createImportActions(
  context: StoreContext,
  pickFile: PickFile,
  saveSnapshot: () => Promise<void>,
) {
  const { getCurrentState, getFormatter, services } = context;
  const { applyMerge } = createMergeActions(context, saveSnapshot);
  // The wrapper keeps the module of `createVocabulary` from being evaluated at launch.
  const getVocabulary = memoize((language: Language) => createVocabulary(language));

  function getPlanContext() {
    const state = getCurrentState();
    return {
      nowMs: state.nowMs,
      timeZone: state.displayTimeZone,
      vocabulary: getVocabulary(getFormatter().language),
      local: state,
      slotContext: selectSlotContext(state),
      generateId: services.generateId,
    };
  }

  const previewImport = (file: ImportFile, choices: ImportChoices, onProgress?: FractionListener) =>
    planImport(file, choices, getPlanContext(), onProgress);

  async function readFile(source: FileSource, onProgress?: FractionListener) {
    const refuseFile = () => Promise.reject(new ImportError('unreadable'));
    const picked = await pickFile(source).catch(refuseFile);
    if (!picked) return null;
    if (picked.sizeBytes > MAX_IMPORT_SIZE_BYTES) throw new ImportError('tooLarge');
    const bytes = await picked.readBytes().catch(refuseFile);
    return {
      fileName: picked.name,
      file: await readImportFile(bytes, getPlanContext(), onProgress),
    };
  }

  /** Resolves to the error of a refused file, and to null when the user cancels. */
  async function pickImportFile(
    source: FileSource,
    onProgress?: FractionListener,
  ): Promise<PickedImport | ImportError | null> {
    try {
      const picked = await readFile(source, (fraction) => onProgress?.(fraction / 2));
      if (!picked) return null;
      const plan = await previewImport(picked.file, NO_IMPORT_CHOICES, (fraction) =>
        onProgress?.((1 + fraction) / 2),
      );
      return { ...picked, preview: { choices: NO_IMPORT_CHOICES, plan } };
    } catch (error) {
      if (error instanceof ImportError) return error;
      throw error;
    }
  }

  const canImportLastFile = (): Promise<boolean> => readFile('lastFile').then(Boolean, () => false);

  const saveRecords = (records: Partial<Collections>, onProgress?: FractionListener) =>
    applyMerge(
      'import',
      (state) => {
        const incoming = { ...mapCollections(() => []), ...records };
        const merged = mergeRecords(state, incoming, selectSlotContext(state));
        if (!fitsInBackup(merged.records)) throw new ActionError('backupLimit');
        return { ...merged.records, settings: state.settings };
      },
      onProgress,
    );

  /** Plans again where the records have changed since `preview`, as by logging from a reminder. */
  async function importFile(
    file: ImportFile,
    preview: ImportPreview,
    onProgress?: FractionListener,
  ) {
    const state = getCurrentState();
    const isCurrent = COLLECTION_NAMES.every((name) => preview.plan.local[name] === state[name]);
    const plan = isCurrent ? preview.plan : await previewImport(file, preview.choices);
    await saveRecords(plan.records, onProgress);
    return plan;
  }

  function addEarlierInjections(injections: EarlierInjections): Promise<void> {
    const { nowMs, displayTimeZone } = getCurrentState();
    const moment = { nowMs, timeZone: displayTimeZone };
    return saveRecords({ logs: createEarlierLogs(injections, moment, services.generateId) });
  }

  return { pickImportFile, canImportLastFile, previewImport, importFile, addEarlierInjections };
}
