import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '../services/appServices';
import type { AppState } from '../store/appState';
import type { AppActions } from '../store/createAppActions';
import type { AppStore } from '../store/createAppStore';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const appStore = use(AppStoreContext);
  if (!appStore) throw new Error('useAppStore requires an AppStoreContext provider');
  return appStore;
}

/** `selector` must return a stable reference or a primitive; use `useShallow` for several. */
export function useAppState<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useAppStore().state, selector);
}

export const useActions = (): AppActions => useAppStore().actions;

export const useServices = (): AppServices => useAppStore().services;
