import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { MINUTE_MS } from '../../../constants/time';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';
import { SPACING } from '../../../theme/metrics';
import { FOLLOW_UP_MINUTES } from '../../../types/settings';

export function FollowUpSetting() {
  const { t, formatDuration } = useFormatter();
  const actions = useActions();
  const { submit } = useSubmitWithSnackbar();
  const followUpMinutes = useAppState((state) => state.settings.followUpMinutes);

  const options = [null, ...FOLLOW_UP_MINUTES].map((minutes) => ({
    value: minutes,
    label: minutes === null ? t('reminders.off') : formatDuration(minutes * MINUTE_MS),
  }));

  return (
    <>
      <SectionLabel label={t('reminders.followUp.title')} />
      <Card style={styles.card}>
        <SegmentedControl
          accessibilityLabel={t('reminders.followUp.title')}
          options={options}
          value={followUpMinutes}
          onChange={(minutes) => submit(() => actions.updateSettings({ followUpMinutes: minutes }))}
          isCompact
        />
        <AppText variant="caption" color="textSecondary">
          {t('reminders.followUp.caption')}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
