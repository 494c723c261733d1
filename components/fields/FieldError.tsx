import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SIZES, SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} color="danger" size={SIZES.smallIcon} />
      </View>
      <AppText role="alert" variant="caption" weight="medium" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  icon: { paddingTop: 1 },
  message: { flex: 1 },
});
