import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';

type SectionLabelProps = { label: string; hint?: string };

export const SectionLabel = memo(function SectionLabel({ label, hint }: SectionLabelProps) {
  return (
    <View style={styles.line}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      {hint ? (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  text: { flexShrink: 1 },
});
