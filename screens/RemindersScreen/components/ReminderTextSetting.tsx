import { View } from 'react-native';

import { AppLogo } from '../../../components/content/AppLogo';
import { AppText } from '../../../components/content/AppText';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';
import { findById } from '../../../store/recordLists';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

const LOGO_SIZE = 36;
/** Previewed while the user has no schedule. */
const EXAMPLE_TIME = '08:00';

export function ReminderTextSetting() {
  const { t, formatCompoundName, formatTime } = useFormatter();
  const styles = useStyles();
  const actions = useActions();
  const { submit } = useSubmitWithSnackbar();
  const showsNames = useAppState((state) => state.settings.showNamesInNotifications);
  const schedule = useAppState(({ schedules }) => schedules.find(({ archivedAt }) => !archivedAt));
  const compound = useAppState(
    ({ compounds }) => schedule && findById(compounds, schedule.compoundId),
  );

  const name = compound ? formatCompoundName(compound) : t('reminders.text.exampleName');
  const time = formatTime(schedule?.reminderTime ?? EXAMPLE_TIME);

  return (
    <>
      <SectionLabel label={t('reminders.text.title')} />
      <RowGroup>
        <View accessible style={styles.preview}>
          <AppLogo size={LOGO_SIZE} />
          <View style={styles.texts}>
            <AppText variant="label">{showsNames ? name : t('notification.title')}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('notification.reminder', { time })}
            </AppText>
          </View>
        </View>
        <SwitchRow
          label={t('reminders.text.showNames')}
          caption={t('reminders.text.showNamesCaption')}
          isOn={showsNames}
          onChange={(isOn) =>
            submit(() => actions.updateSettings({ showNamesInNotifications: isOn }))
          }
        />
      </RowGroup>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    margin: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.panel,
  },
  texts: { flex: 1 },
}));
