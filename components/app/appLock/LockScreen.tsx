import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useSubmit } from '../../../hooks/useSubmit';
import { AppLogo } from '../../content/AppLogo';
import { FieldError } from '../../fields/FieldError';
import { FullScreenMessage } from '../../layout/FullScreenMessage';

const LOGO_SIZE = 76;

export function LockScreen() {
  const { t } = useTranslation();
  const actions = useActions();
  const isForeground = useAppState((state) => state.isForeground);
  const { submit, isBusy, errorMessage } = useSubmit();
  const [hasFailed, setHasFailed] = useState(false);
  const hasPromptedRef = useRef(false);

  const requestUnlock = () =>
    submit(async () => {
      setHasFailed(false);
      setHasFailed((await actions.unlockApp(t('settings.lock.prompt'))) === 'failure');
    });

  // The prompt itself takes the app out of the foreground, so prompting on every return would loop.
  const promptOnce = useEffectEvent(() => {
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void requestUnlock();
  });

  useEffect(() => {
    Keyboard.dismiss();
    if (isForeground) promptOnce();
  }, [isForeground]);

  return (
    <FullScreenMessage
      illustration={<AppLogo size={LOGO_SIZE} />}
      title={t('settings.lock.title')}
      message={hasFailed ? t('settings.lock.notConfirmed') : t('settings.lock.message')}
      action={{ label: t('settings.lock.unlock'), icon: LockOpen, isBusy, onPress: requestUnlock }}
    >
      <FieldError message={errorMessage} />
    </FullScreenMessage>
  );
}
