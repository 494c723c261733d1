import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Icon, type IconComponent } from '../../../components/content/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import type { ColorToken } from '../../../theme/colors';
import { SIZES, SPACING } from '../../../theme/metrics';

type CardEyebrowProps = { icon: IconComponent; color: ColorToken; text: string };

/** The first line of a large card. It leaves room for `CardMenuButton`. */
export function CardEyebrow({ icon, color, text }: CardEyebrowProps) {
  return (
    <View style={styles.eyebrow}>
      <Icon icon={icon} color={color} size={SIZES.smallIcon} />
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** Sits in the card's top corner. Render it last, so that a screen reader reaches it last. */
export function CardMenuButton({ name, onPress }: { name: string; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Ellipsis}
      accessibilityLabel={t('today.card.moreActions', { name })}
      isPlain
      onPress={onPress}
      style={styles.menuButton}
    />
  );
}

const styles = StyleSheet.create({
  eyebrow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginRight: SIZES.touchTarget - SPACING.md,
  },
  text: { flex: 1 },
  menuButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
