import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { usePairedFieldStyle } from '../../../components/fields/FieldPair';
import { useChangeAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import { RADIUS, SIZES, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/themeContext';
import { useToneColors } from '../../../theme/tones';
import { LONG_AMOUNT_FONT_SIZE } from '../../../theme/typography';

/** A longer volume, such as "< 0.01", does not fit the tile of a small phone in display type. */
const MAX_LARGE_TEXT_LENGTH = 4;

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
  const volumeText = volumeMl === null ? '–' : formatVolume(volumeMl);
  const isLong = volumeText.length > MAX_LARGE_TEXT_LENGTH;
  useChangeAnnouncement(volumeMl === null ? null : `${volumeText} ml`);

  return (
    <View accessible style={[styles.tile, fieldStyle, { backgroundColor: colors[fill] }]}>
      <AppText variant="caption" color="textSecondary">
        {t('logForm.atConcentration', { concentration: formatConcentration(concentrationMgPerMl) })}
      </AppText>
      <AppText variant="display" color={foreground} isTabular style={isLong && styles.longVolume}>
        {volumeText}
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
  longVolume: { fontSize: LONG_AMOUNT_FONT_SIZE },
  // A nested line height would replace that of the whole line on a phone.
  unit: { lineHeight: undefined, letterSpacing: 0 },
});
