import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { SPACING } from '../../../theme/metrics';

/** With less room for each, the tiles stack. */
const MIN_TILE_WIDTH = 150;

type SummaryTileProps = {
  label: string;
  /** What a screen reader says for `children`. */
  spokenValue: string;
  leading?: ReactNode;
  onPress(): void;
  children: ReactNode;
};

export function SummaryTile({ label, spokenValue, leading, onPress, children }: SummaryTileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessibilityLabel={`${label}, ${spokenValue}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      {leading}
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
