import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/controls/IconButton';
import { useAppStore } from '../../../hooks/useAppStore';
import { useHasCompound } from '../../../hooks/useHasCompound';
import { useLimitedNavigation } from '../../../hooks/useLimitedNavigation';
import type { LocalDate } from '../../../types/fields';
import { getLogFormParams } from '../logFormParams';

export function HeaderButtons({ selectedDate }: { selectedDate: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLimitedRoute = useLimitedNavigation();
  const { state } = useAppStore();
  const hasCompound = useHasCompound();

  const addAction = hasCompound
    ? {
        accessibilityLabel: t('today.addEntry'),
        accessibilityHint: t('measurements.kind.hint'),
        onPress: () =>
          navigation.navigate('LogForm', {
            ...getLogFormParams(selectedDate, state.getState()),
            offersKinds: true,
          }),
      }
    : {
        accessibilityLabel: t('today.addFirstRoutine'),
        onPress: () => openLimitedRoute({ name: 'Setup' }),
      };

  return (
    <>
      <IconButton icon={Plus} {...addAction} />
      <IconButton
        icon={Settings}
        accessibilityLabel={t('today.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
