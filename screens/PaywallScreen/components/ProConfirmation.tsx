import { useNavigation } from '@react-navigation/native';

import { AppLogo } from '../../../components/content/AppLogo';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSubscriptionManagement } from '../../../hooks/useSubscriptionManagement';
import { useVialFormatter } from '../../../hooks/useVialFormatter';

const LOGO_SIZE = 76;

export function ProConfirmation({ isNewSubscription }: { isNewSubscription: boolean }) {
  const { t } = useVialFormatter();
  const navigation = useNavigation();
  const openSubscriptionManagement = useSubscriptionManagement();
  const textKey = isNewSubscription ? 'paywall.success' : 'paywall.alreadyPro';
  useAnnouncement(t(`${textKey}.title`));

  return (
    <StackScreen
      title={t('paywall.title')}
      leadingButton="close"
      footer={<Button label={t('ui.done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        illustration={<AppLogo size={LOGO_SIZE} />}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      >
        <Button label={t('paywall.manage')} variant="text" onPress={openSubscriptionManagement} />
      </EmptyState>
    </StackScreen>
  );
}
