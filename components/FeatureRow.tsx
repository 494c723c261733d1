import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';

type FeatureRowProps = { icon: IconComponent; title: string; caption: string };

export function FeatureRow({ icon, title, caption }: FeatureRowProps) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone="primary" />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
