import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useTranslation } from 'react-i18next';

import { useActions } from '../../hooks/useAppStore';
import { useSubmit } from '../../hooks/useSubmit';
import { FieldError } from '../fields/FieldError';
import { FullScreenMessage } from '../layout/FullScreenMessage';

export function LoadFailure() {
  const { t } = useTranslation();
  const actions = useActions();
  const { submit, isBusy, errorMessage } = useSubmit();
  return (
    <FullScreenMessage
      icon={DatabaseZap}
      tone="warning"
      title={t('ui.loadFailure.title')}
      message={t('ui.loadFailure.message')}
      action={{
        label: t('ui.tryAgain'),
        isBusy,
        onPress: () => submit(() => actions.reloadRecords()),
      }}
    >
      <FieldError message={errorMessage} />
    </FullScreenMessage>
  );
}
