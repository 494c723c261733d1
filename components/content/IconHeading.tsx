import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { AppText } from './AppText';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';

type IconHeadingProps = {
  icon: IconComponent;
  tone?: Tone;
  size?: 'small' | 'medium';
  title: string;
  caption: string;
};

export function IconHeading({ icon, tone = 'primary', size, title, caption }: IconHeadingProps) {
  return (
    <View style={styles.header}>
      <IconTile icon={icon} tone={tone} size={size} />
      <View style={styles.texts}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, justifyContent: 'center' },
});
