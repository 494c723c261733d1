import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SwitchRow } from '../../../components/rows/SwitchRow';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';

export function AppLockRow() {
  const { t } = useTranslation();
  const actions = useActions();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();
  const isEnabled = useAppState((state) => state.settings.appLockEnabled);

  async function changeAppLock(shouldEnable: boolean): Promise<void> {
    const promptMessage = shouldEnable
      ? t('settings.appLock.enablePrompt')
      : t('settings.appLock.disablePrompt');
    const result = await actions.setAppLockEnabled(shouldEnable, promptMessage);
    if (result !== 'success') showSnackbar({ message: t(`settings.appLock.${result}`) });
  }

  return (
    <SwitchRow
      icon={Lock}
      label={t('settings.appLock.label')}
      caption={
        Platform.OS === 'android'
          ? t('settings.appLock.captionAndroid')
          : t('settings.appLock.captionIos')
      }
      isOn={isEnabled}
      onChange={(shouldEnable) => submit(() => changeAppLock(shouldEnable))}
    />
  );
}
