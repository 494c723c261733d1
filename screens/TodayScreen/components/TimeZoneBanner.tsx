import Globe from 'lucide-react-native/icons/globe';

import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';
import { formatZoneName } from '../../../utils/format/logZoneText';

export function TimeZoneBanner() {
  const formatter = useFormatter();
  const { t } = formatter;
  const actions = useActions();
  const { submit } = useSubmitWithSnackbar();
  const previousTimeZone = useAppState(
    ({ settings }) => settings.lastTimeZoneChange?.previousTimeZone,
  );

  return (
    <Banner
      tone="info"
      icon={Globe}
      title={t('today.notice.timeZoneChanged.title')}
      text={t('today.notice.timeZoneChanged.text')}
    >
      {previousTimeZone ? (
        <Button
          variant="text"
          isCompact
          label={t('homeTime.keep', { zone: formatZoneName(previousTimeZone, formatter) })}
          onPress={() => submit(() => actions.setHomeTimeZone(previousTimeZone))}
        />
      ) : null}
      <Button
        variant="text"
        isCompact
        label={t('today.notice.dismiss')}
        onPress={() => submit(() => actions.updateSettings({ hasTimeZoneNotice: false }))}
      />
    </Banner>
  );
}
