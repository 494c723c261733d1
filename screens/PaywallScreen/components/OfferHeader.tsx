import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../../components/content/AppLogo';
import { AppText } from '../../../components/content/AppText';
import { IconHeading } from '../../../components/content/IconHeading';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import { SPACING } from '../../../theme/metrics';

const LOGO_SIZE = 64;
const FEATURES = [
  { key: 'schedules', icon: Repeat },
  { key: 'vials', icon: PillBottle },
  { key: 'records', icon: ShieldCheck },
] as const;

export function OfferHeader({ reason }: { reason: string }) {
  const { t } = useVialFormatter();
  return (
    <View style={styles.header}>
      <AppLogo size={LOGO_SIZE} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {t('paywall.title')}
        </AppText>
        <AppText color="textSecondary">{reason}</AppText>
      </View>
      {FEATURES.map(({ key, icon }) => (
        <IconHeading
          key={key}
          icon={icon}
          title={t(`paywall.features.${key}.title`)}
          caption={t(`paywall.features.${key}.caption`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.xxl, paddingBottom: SPACING.xl },
  texts: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
