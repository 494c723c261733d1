import type { Preferences, Settings } from '../types/settings';
import { useActions, useAppState } from './useAppStore';
import { useSubmitWithSnackbar } from './useSubmit';

type SettingName = keyof Preferences | 'analyticsEnabled';

/** A setting's value and a function that saves a new one. A failed save shows in the snackbar. */
export function useSetting<Name extends SettingName>(name: Name) {
  const actions = useActions();
  const { submit } = useSubmitWithSnackbar();
  const value = useAppState((state) => state.settings[name]);
  const saveValue = (nextValue: Settings[Name]) =>
    submit(() => actions.updateSettings({ [name]: nextValue }));
  return [value, saveValue] as const;
}
