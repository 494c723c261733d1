import { shallow } from 'zustand/vanilla/shallow';

import { getDeviceSettings } from '../../domain/backup/snapshot';
import { COLLECTION_NAMES } from '../../domain/records/collections';
import type { AppState } from '../appState';
import type { AppActions } from '../createAppActions';
import type { StoreContext } from '../storeContext';
import { isStorageDamaged } from './snapshotActions';

/** Long enough for the first frame, or for the screen that confirms a save, to be drawn. */
export const SNAPSHOT_DELAY_MS = 2000;

const selectContents = (state: AppState) => [
  ...COLLECTION_NAMES.map((name) => state[name]),
  state.settings.preferencesUpdatedAt,
  state.settings.disclaimerAccepted,
];

const hasContentChanged = (state: AppState, previous: AppState): boolean =>
  !shallow(selectContents(state), selectContents(previous)) ||
  (state.settings !== previous.settings &&
    !shallow(getDeviceSettings(state.settings), getDeviceSettings(previous.settings)));

/** Writes a snapshot `SNAPSHOT_DELAY_MS` after the last change, or when the user leaves the app. */
export function subscribeToSnapshotChanges({ store }: StoreContext, actions: AppActions) {
  let saveTimer: ReturnType<typeof setTimeout> | null = null;
  let hasUnsavedChange = false;

  function cancelTimer(): void {
    if (saveTimer !== null) clearTimeout(saveTimer);
    saveTimer = null;
  }

  function saveSnapshot(): void {
    cancelTimer();
    void actions.saveSnapshot({ onlyIfOutdated: !hasUnsavedChange });
    hasUnsavedChange = false;
  }

  function scheduleSave(): void {
    cancelTimer();
    saveTimer = setTimeout(saveSnapshot, SNAPSHOT_DELAY_MS);
  }

  const unsubscribe = store.subscribe((state, previous) => {
    if (state.loadStatus !== 'ready') return;
    const isFirstLoad = previous.loadStatus !== 'ready';
    const hasNewDamage =
      state.storageProblems !== previous.storageProblems && isStorageDamaged(state);
    if (isFirstLoad || hasNewDamage) void actions.checkSnapshots();
    if (isFirstLoad) return scheduleSave();

    if (hasContentChanged(state, previous)) {
      hasUnsavedChange = true;
      scheduleSave();
      actions.refreshSnapshotOffer();
    }
    const hasLockChanged = state.settings.appLockEnabled !== previous.settings.appLockEnabled;
    if (saveTimer !== null && (hasLockChanged || !state.isForeground)) saveSnapshot();
  });

  return () => {
    cancelTimer();
    unsubscribe();
  };
}
