import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppLogo } from '../../../components/content/AppLogo';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { SIZES, SPACING } from '../../../theme/metrics';

/** Below this width the button wraps onto a line of its own. */
const MIN_SUMMARY_WIDTH = 200;

type PlanCardProps = {
  title: string;
  caption: string;
  note?: string;
  action: Pick<ComponentProps<typeof Button>, 'label' | 'accessibilityLabel' | 'onPress'>;
};

export function PlanCard({ title, caption, note, action }: PlanCardProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
          <AppLogo size={SIZES.iconTile} />
          <View accessible style={styles.texts}>
            <AppText variant="cardTitle">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          </View>
        </View>
        <Button {...action} variant="tinted" isCompact style={styles.button} />
      </View>
      {note ? (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  // The summary takes nearly all spare width, and the button fills a line only after wrapping.
  summary: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  button: { flexGrow: 1 },
  texts: { flex: 1 },
});
