import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useFormatter } from '../../../hooks/useFormatter';
import { RADIUS, SIZES, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/themeContext';
import { useToneColors } from '../../../theme/tones';
import { usePairedFieldStyle } from './FieldPair';

type VolumeTileProps = {
  volumeMl: number | null;
  concentrationMgPerMl: number;
  isOverCapacity: boolean;
};

export function VolumeTile({ volumeMl, concentrationMgPerMl, isOverCapacity }: VolumeTileProps) {
  const { t, formatConcentration, formatVolume } = useFormatter();
  const { colors } = useTheme();
  const { fill, foreground } = useToneColors(isOverCapacity ? 'warning' : 'primary');
  const fieldStyle = usePairedFieldStyle();
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.tile, fieldStyle, { backgroundColor: colors[fill] }]}
    >
      <AppText variant="caption" color="textSecondary">
        {t('logForm.atConcentration', { concentration: formatConcentration(concentrationMgPerMl) })}
      </AppText>
      <AppText variant="display" color={foreground} isTabular>
        {volumeMl === null ? '–' : formatVolume(volumeMl)}
        <AppText weight="medium" color={foreground} style={styles.unit}>
          {' ml'}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: 2,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm + SIZES.selectedBorder,
    borderRadius: RADIUS.field,
  },
  // A nested line height would replace that of the whole line on a phone.
  unit: { lineHeight: undefined, letterSpacing: 0 },
});
