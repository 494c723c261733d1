import type { Settings } from '../../types/settings';
import type { StoreContext } from '../storeContext';

/** Pro status is not among them: only the app store's answer sets it. */
type EditableSettings = Omit<Settings, 'isPro' | 'proExpiresAt' | 'proEndedAt'>;

export function createSettingsActions({ commit }: StoreContext) {
  return {
    updateSettings: (changes: Partial<EditableSettings>) =>
      commit(({ settings }) => ({ settings: { ...settings, ...changes } })),
  };
}
