import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/content/AppText';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { FieldError } from '../../components/fields/FieldError';
import { Icon } from '../../components/content/Icon';
import { StackScreen } from '../../components/layout/StackScreen';
import { Switch } from '../../components/controls/Switch';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useSubmit } from '../../hooks/useSubmit';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { WelcomeIntro } from './components/WelcomeIntro';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const actions = useActions();
  const { submit, isBusy, errorMessage } = useSubmit();
  const storedChoice = useAppState((state) => state.settings.analyticsEnabled);
  const [choice, setChoice] = useState<boolean | null>(null);
  // After Delete all data, an earlier opt-out is stored again only once this screen has mounted.
  const analyticsEnabled = choice ?? storedChoice;

  // One write, so that telemetry never sees an accepted disclaimer without the user's choice.
  const acceptDisclaimer = () =>
    submit(() => actions.updateSettings({ disclaimerAccepted: true, analyticsEnabled }));

  // The button scrolls with the content, so that it cannot be reached before the disclaimer.
  return (
    <StackScreen leadingButton="none" headerContent={<WelcomeIntro />}>
      <Card style={styles.disclaimer}>
        <View style={styles.line}>
          <Icon icon={Info} color="primary" />
          <AppText role="heading" variant="cardTitle" style={styles.fill}>
            {t('welcome.disclaimer.title')}
          </AppText>
        </View>
        <AppText color="textSecondary">{t('welcome.disclaimer.text')}</AppText>
      </Card>
      <View style={styles.fill}>
        <View style={[styles.line, styles.analytics]}>
          <AppText variant="caption" color="textSecondary" style={styles.fill}>
            {t('welcome.analytics')}
          </AppText>
          <Switch
            accessibilityLabel={t('welcome.analytics')}
            isOn={analyticsEnabled}
            onChange={setChoice}
          />
        </View>
        <Button
          label={t('welcome.privacy')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Privacy')}
          style={styles.privacyLink}
        />
      </View>
      <FieldError message={errorMessage} />
      <Button label={t('welcome.accept')} isBusy={isBusy} onPress={acceptDisclaimer} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { gap: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flexGrow: 1, flexShrink: 1 },
  analytics: { paddingHorizontal: SPACING.md },
  privacyLink: { alignSelf: 'flex-start' },
});
