import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws above native pickers and dialogs, which a view inside the app cannot cover. */
export function LockOverlay({ children }: PropsWithChildren) {
  const { t } = useTranslation();

  // iOS refuses to present a modal while another one, such as a picker, is showing.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }

  // The modal's window takes the keyboard focus and the back button from the hidden screens.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('settings.lock.title')}
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
