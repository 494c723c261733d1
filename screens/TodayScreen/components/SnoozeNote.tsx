import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { SIZES, SPACING } from '../../../theme/metrics';

export function SnoozeNote({ text }: { text: string | null | undefined }) {
  if (!text) return null;
  return (
    <View style={styles.note}>
      <Icon icon={AlarmClock} size={SIZES.smallIcon} />
      <AppText variant="caption" weight="medium" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xs },
  text: { flex: 1 },
});
