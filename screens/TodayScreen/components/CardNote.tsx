import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Icon, type IconComponent } from '../../../components/content/Icon';
import { SIZES, SPACING } from '../../../theme/metrics';

export function CardNote({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View style={styles.note}>
      <Icon icon={icon} size={SIZES.smallIcon} />
      <AppText variant="caption" weight="medium" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs },
  text: { flex: 1 },
});
