import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../../components/content/AppLogo';
import { AppText } from '../../../components/content/AppText';
import { IconHeading } from '../../../components/content/IconHeading';
import { SPACING } from '../../../theme/metrics';

const LOGO_SIZE = 76;
const FEATURES = [
  { key: 'reminders', icon: Bell },
  { key: 'sites', icon: PersonStanding },
  { key: 'storage', icon: Lock },
] as const;

export function WelcomeIntro() {
  const { t } = useTranslation();
  return (
    <View style={styles.intro}>
      <AppLogo size={LOGO_SIZE} />
      <AppText role="heading" variant="display">
        {t('welcome.headline')}
      </AppText>
      {FEATURES.map(({ key, icon }) => (
        <IconHeading
          key={key}
          icon={icon}
          title={t(`welcome.${key}.title`)}
          caption={t(`welcome.${key}.caption`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxl,
  },
});
