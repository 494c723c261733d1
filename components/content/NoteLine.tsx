import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { SPACING } from '../../theme/metrics';

export function NoteLine({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color="textSecondary" />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
