import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

/** An explanatory sentence between the cards or fields of a panel. */
export function Note({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs } });
