import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { StackScreen } from '../layout/StackScreen';

type MissingRecordProps = { screenTitle: string; title: string; message: string };

/** Replaces a form whose route names a record that has been deleted. */
export function MissingRecord({ screenTitle, title, message }: MissingRecordProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={screenTitle} leadingButton="close">
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={title}
        message={message}
        action={{ label: t('ui.back'), onPress: navigation.goBack }}
      />
    </StackScreen>
  );
}
