import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import { usePairedFieldStyle } from '../../../components/fields/FieldPair';
import { exceedsSyringe } from '../../../domain/logs/amountWarnings';
import type { Amount } from '../../../domain/logs/logDraft';
import { calculateSyringeUnits } from '../../../domain/logs/volume';
import { useChangeAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import { RADIUS, SIZES, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/themeContext';
import { useToneColors } from '../../../theme/tones';
import { LONG_AMOUNT_FONT_SIZE } from '../../../theme/typography';
import type { Syringe } from '../../../types/compound';
import { joinDetails } from '../../../utils/format/joinDetails';

/** A longer volume, such as "< 0.01", does not fit the tile of a small phone in display type. */
const MAX_LARGE_TEXT_LENGTH = 4;

type VolumeTileProps = Syringe & {
  /** Null while the typed amount is empty or invalid. */
  amount: Amount | null;
  concentrationMgPerMl: number;
  /** Makes the tile a button. */
  onEditConcentration?(): void;
};

export function VolumeTile({
  amount,
  concentrationMgPerMl,
  syringeMl,
  syringeScale,
  onEditConcentration,
}: VolumeTileProps) {
  const { t, formatConcentration, formatSyringeUnits, formatVolume } = useFormatter();
  const volumeMl = amount?.volumeMl ?? null;
  const isOverCapacity = exceedsSyringe(amount, { syringeMl, syringeScale });
  const { colors } = useTheme();
  const { fill, foreground } = useToneColors(isOverCapacity ? 'warning' : 'primary');
  const fieldStyle = usePairedFieldStyle();
  const volumeText = volumeMl === null ? '–' : formatVolume(volumeMl);
  const isLong = volumeText.length > MAX_LARGE_TEXT_LENGTH;
  const hasUnitScale = syringeScale === 'u100';
  const unitCount = amount && hasUnitScale ? calculateSyringeUnits(amount) : null;
  const unitText = unitCount === null ? null : formatSyringeUnits(unitCount);
  useChangeAnnouncement(volumeMl === null ? null : joinDetails([`${volumeText} ml`, unitText]));

  const tileStyle = [styles.tile, fieldStyle, { backgroundColor: colors[fill] }];
  const content = (
    <>
      <AppText
        variant="caption"
        color="textSecondary"
        style={onEditConcentration && styles.editable}
      >
        {t('logForm.atConcentration', { concentration: formatConcentration(concentrationMgPerMl) })}
      </AppText>
      <AppText variant="display" color={foreground} isTabular style={isLong && styles.longVolume}>
        {volumeText}
        <AppText weight="medium" color={foreground} style={styles.unit}>
          {' ml'}
        </AppText>
      </AppText>
      {hasUnitScale && (
        <AppText variant="label" color={foreground} isTabular>
          {unitText ?? `– ${t('format.unit.units')}`}
        </AppText>
      )}
    </>
  );

  return onEditConcentration ? (
    <Touchable
      accessibilityHint={t('vials.form.concentration')}
      onPress={onEditConcentration}
      style={tileStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={tileStyle}>
      {content}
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
  editable: { textDecorationLine: 'underline' },
  longVolume: { fontSize: LONG_AMOUNT_FONT_SIZE },
  // A nested line height would replace that of the whole line on a phone.
  unit: { lineHeight: undefined, letterSpacing: 0 },
});
