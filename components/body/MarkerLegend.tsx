import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import { AppText } from '../content/AppText';
import { type BodyMarker, MARKER_COLORS } from './bodyMarkers';

const LEGEND_VARIANTS = ['lastUsed', 'recent', 'earlier', 'next'] as const;
const SWATCH_SIZE = 12;

/** Explains the kinds of marker among `markers`. A screen reader gets the same facts from each site. */
export function MarkerLegend({ markers }: { markers: readonly BodyMarker[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const variants = LEGEND_VARIANTS.filter((variant) =>
    markers.some((marker) => marker.variant === variant),
  );
  return (
    <View aria-hidden style={styles.legend}>
      {variants.map((variant) => {
        const { fill, stroke } = MARKER_COLORS[variant];
        return (
          <View key={variant} style={styles.item}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: colors[fill], borderColor: colors[stroke] },
              ]}
            />
            <AppText variant="caption" color="textSecondary">
              {t(`sites.legend.${variant}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: RADIUS.pill, borderWidth: 1 },
});
