import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Line, Rect } from 'react-native-svg';

import { AppText } from '../../../components/content/AppText';
import { U100_SCALE_NAME } from '../../../constants/syringes';
import { exceedsSyringe } from '../../../domain/logs/amountWarnings';
import type { Amount } from '../../../domain/logs/logDraft';
import { getSyringeCapacity, getSyringeReading } from '../../../domain/logs/volume';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../theme/themeContext';
import { COLUMN_MAX_FONT_SCALE } from '../../../theme/typography';
import type { SyringeMl, SyringeScale } from '../../../types/compound';

const WIDTH = 326;
const HEIGHT = 38;
const CENTER_Y = HEIGHT / 2;
const BARREL = { x: 36, y: 7, width: 236, height: 24, rx: 6 };
/** The scale ends before the barrel does, to leave room for the stopper. */
const SCALE_WIDTH = 220;
const STOPPER_WIDTH = 7;
/** The intervals between labels, and the ticks in each of them. */
const GRADUATIONS = {
  0.3: { intervalCount: 3, ticksPerInterval: 10 },
  0.5: { intervalCount: 5, ticksPerInterval: 5 },
  1: { intervalCount: 2, ticksPerInterval: 5 },
  3: { intervalCount: 2, ticksPerInterval: 3 },
  5: { intervalCount: 5, ticksPerInterval: 5 },
};

const toPercent = (x: number) => `${(x / WIDTH) * 100}%` as const;

type SyringeDrawingProps = {
  amount: Amount | null;
  syringeMl: SyringeMl;
  syringeScale: SyringeScale;
};

/** Decorative: the volume and the syringe size are both stated in text beside it. */
export function SyringeDrawing({ amount, syringeMl, syringeScale }: SyringeDrawingProps) {
  const { colors } = useTheme();
  const { t, formatNumber } = useFormatter();
  const hasUnitScale = syringeScale === 'u100';
  const capacity = getSyringeCapacity(syringeMl, syringeScale);
  const reading = amount ? getSyringeReading(amount, syringeScale) : 0;
  const fillWidth = Math.min(1, reading / capacity) * SCALE_WIDTH;
  const stopperX = BARREL.x + fillWidth;
  const { intervalCount, ticksPerInterval } = GRADUATIONS[syringeMl];
  const tickCount = intervalCount * ticksPerInterval;
  const labels = [
    ...range(intervalCount).map((index) => formatNumber((capacity * index) / intervalCount)),
    hasUnitScale
      ? formatNumber(capacity)
      : t('logForm.milliliters', { volume: formatNumber(capacity) }),
  ];

  return (
    <View aria-hidden>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Defs>
            <ClipPath id="syringe-barrel">
              <Rect {...BARREL} />
            </ClipPath>
          </Defs>
          <Line
            x1={0}
            x2={26}
            y1={CENTER_Y}
            y2={CENTER_Y}
            stroke={colors.outline}
            strokeWidth={1.5}
          />
          <G fill={colors.outline} opacity={0.65}>
            <Rect x={24} y={CENTER_Y - 5} width={13} height={10} rx={2} />
            <Rect x={stopperX} y={CENTER_Y - 1.5} width={WIDTH - 6 - stopperX} height={3} />
            <Rect x={WIDTH - 8} y={BARREL.y} width={3} height={BARREL.height} rx={1.5} />
          </G>
          <G clipPath="url(#syringe-barrel)">
            <Rect
              {...BARREL}
              rx={0}
              width={fillWidth}
              fill={
                exceedsSyringe(amount, { syringeMl, syringeScale })
                  ? colors.warningAccent
                  : colors.accent
              }
              opacity={0.75}
            />
            <Rect
              {...BARREL}
              rx={0}
              x={stopperX}
              width={STOPPER_WIDTH}
              fill={colors.textSecondary}
            />
          </G>
          {range(1, tickCount + 1).map((tickIndex) => {
            const x = BARREL.x + (tickIndex / tickCount) * SCALE_WIDTH;
            const length = tickIndex % ticksPerInterval === 0 ? 11 : 6;
            return (
              <Line
                key={tickIndex}
                x1={x}
                x2={x}
                y1={BARREL.y}
                y2={BARREL.y + length}
                stroke={colors.textSecondary}
              />
            );
          })}
          <Rect {...BARREL} fill="none" stroke={colors.outline} strokeWidth={1.5} />
          <Rect
            x={BARREL.x + BARREL.width - 1}
            width={3}
            height={HEIGHT}
            rx={1.5}
            fill={colors.outline}
          />
        </Svg>
      </View>
      <View style={styles.labels}>
        {labels.map((label) => (
          <AppText
            key={label}
            variant="badge"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        ))}
      </View>
      {hasUnitScale && (
        <AppText
          variant="badge"
          color="textSecondary"
          maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
          style={styles.scaleName}
        >
          {U100_SCALE_NAME}
        </AppText>
      )}
    </View>
  );
}

const LABEL_WIDTH = 60;

const styles = StyleSheet.create({
  drawing: { aspectRatio: WIDTH / HEIGHT },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: toPercent(BARREL.x),
    width: toPercent(SCALE_WIDTH),
  },
  scaleName: { position: 'absolute', right: 0, bottom: 0 },
  // The negative margins centre each label on its tick.
  label: { width: LABEL_WIDTH, marginHorizontal: -LABEL_WIDTH / 2 },
});
