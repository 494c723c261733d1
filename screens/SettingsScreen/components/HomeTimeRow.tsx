import upperFirst from 'lodash/upperFirst';
import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../../components/content/AppText';
import { Sheet, SHEET_ROWS_STYLE } from '../../../components/overlays/Sheet';
import { RadioRowGroup } from '../../../components/rows/RadioRowGroup';
import { Row } from '../../../components/rows/Row';
import { getHomeTimeZone, listHomeTimeZones } from '../../../domain/time/homeTime';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';
import { SPACING } from '../../../theme/metrics';
import { formatZoneName } from '../../../utils/format/logZoneText';

const OFF = 'off';

export function HomeTimeRow() {
  const formatter = useFormatter();
  const { t } = formatter;
  const actions = useActions();
  const { submit } = useSubmitWithSnackbar();
  const homeTimeZone = useAppState(({ settings }) => getHomeTimeZone(settings));
  const timeZones = useAppState(useShallow(listHomeTimeZones));
  const [isOpen, setIsOpen] = useState(false);
  const formatZone = (timeZone: string) => upperFirst(formatZoneName(timeZone, formatter));

  function selectZone(timeZone: string | null) {
    setIsOpen(false);
    void submit(() => actions.setHomeTimeZone(timeZone));
  }

  return (
    <>
      <Row
        icon={House}
        label={t('homeTime.title')}
        value={homeTimeZone ? formatZone(homeTimeZone) : t('reminders.off')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('homeTime.title')}>
        <AppText color="textSecondary" style={styles.explanation}>
          {t('homeTime.explanation')}
        </AppText>
        <View style={SHEET_ROWS_STYLE}>
          <RadioRowGroup
            accessibilityLabel={t('homeTime.title')}
            options={[
              { value: OFF, label: t('reminders.off'), caption: t('homeTime.offCaption') },
              ...timeZones.map((value) => ({ value, label: formatZone(value) })),
            ]}
            value={homeTimeZone ?? OFF}
            onChange={(value) => selectZone(value === OFF ? null : value)}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.xs },
});
