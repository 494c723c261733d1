import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { RADIUS, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import { type Tone, useToneColors } from '../../theme/tones';
import { Icon, type IconComponent } from './Icon';

const DIMENSIONS = {
  small: { tileSize: SIZES.smallIconTile, iconSize: SIZES.icon, borderRadius: RADIUS.tile },
  medium: { tileSize: SIZES.iconTile, iconSize: 24, borderRadius: RADIUS.tile },
  large: { tileSize: 64, iconSize: 32, borderRadius: RADIUS.card },
};

type IconTileProps = {
  icon: IconComponent;
  tone?: Tone;
  /** Replaces the tint of `tone`, on a card that has the same one. */
  fill?: ColorToken;
  size?: keyof typeof DIMENSIONS;
};

export function IconTile({ icon, tone = 'neutral', fill, size = 'medium' }: IconTileProps) {
  const { colors } = useTheme();
  const { fill: tint, foreground } = useToneColors(tone);
  const { tileSize, iconSize, borderRadius } = DIMENSIONS[size];
  return (
    <View
      style={[
        styles.tile,
        { width: tileSize, height: tileSize, borderRadius, backgroundColor: colors[fill ?? tint] },
      ]}
    >
      <Icon icon={icon} color={foreground} size={iconSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
