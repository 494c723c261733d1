import type { Settings } from '../../types/settings';
import { computeTimeZoneChanges } from '../reminders/reminderRecords';
import type { StoreContext } from '../storeContext';

/** Pro status is not among them: only the app store's answer sets it. */
type EditableSettings = Omit<Settings, 'isPro' | 'proExpiresAt' | 'proEndedAt'>;

export function createSettingsActions({ commit }: StoreContext) {
  return {
    updateSettings: (changes: Partial<EditableSettings>) =>
      commit(({ settings }) => ({ settings: { ...settings, ...changes } })),

    /** For the schedules this is a zone change like a flight, but one that needs no notice. */
    setHomeTimeZone: (homeTimeZone: string | null) =>
      commit((state) => {
        const settings = { ...state.settings, homeTimeZone };
        const changes = { settings, ...computeTimeZoneChanges({ ...state, settings }) };
        return { ...changes, settings: { ...changes.settings, hasTimeZoneNotice: false } };
      }),
  };
}
