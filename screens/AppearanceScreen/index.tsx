import upperFirst from 'lodash/upperFirst';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';

import { RadioRowGroup } from '../../components/rows/RadioRowGroup';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { StackScreen } from '../../components/layout/StackScreen';
import { useFormatter } from '../../hooks/useFormatter';
import { useSetting } from '../../hooks/useSetting';

const FIRST_WEEKDAYS = [1, 6, 7] as const;

export function AppearanceScreen() {
  const { t, formatWeekday } = useFormatter();
  const [colorScheme, saveColorScheme] = useSetting('colorScheme');
  const [timeFormat, saveTimeFormat] = useSetting('timeFormat');
  const [firstWeekday, saveFirstWeekday] = useSetting('firstWeekday');
  const systemOption = { value: 'system', label: t('settings.system') } as const;

  return (
    <StackScreen title={t('settings.appearance.title')}>
      <SectionLabel label={t('settings.appearance.theme')} />
      <RadioRowGroup
        accessibilityLabel={t('settings.appearance.theme')}
        options={[
          { ...systemOption, icon: Smartphone },
          { value: 'light', label: t('settings.appearance.light'), icon: Sun },
          { value: 'dark', label: t('settings.appearance.dark'), icon: Moon },
        ]}
        value={colorScheme}
        onChange={saveColorScheme}
      />
      <SectionLabel label={t('settings.appearance.timeFormat')} />
      <RadioRowGroup
        accessibilityLabel={t('settings.appearance.timeFormat')}
        options={[
          systemOption,
          { value: '12h', label: t('settings.appearance.hours12') },
          { value: '24h', label: t('settings.appearance.hours24') },
        ]}
        value={timeFormat}
        onChange={saveTimeFormat}
      />
      <SectionLabel label={t('settings.appearance.firstWeekday')} />
      <RadioRowGroup<typeof firstWeekday>
        accessibilityLabel={t('settings.appearance.firstWeekday')}
        options={[
          systemOption,
          ...FIRST_WEEKDAYS.map((value) => ({
            value,
            label: upperFirst(formatWeekday(value, 'long')),
          })),
        ]}
        value={firstWeekday}
        onChange={saveFirstWeekday}
      />
    </StackScreen>
  );
}
