import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import type { Site } from '../../types/site';
import { Icon } from '../content/Icon';
import { FIGURE_VIEW_BOX, SITE_POSITIONS } from './bodyGeometry';
import { OUTLINE_PATH } from './bodyPaths';

/** As wide as a routine's tile, so that the texts beside both align. */
const FIGURE_SIZE = { width: SIZES.smallIconTile, height: 56 };

export function SiteThumbnail({ site }: { site: Site | null | undefined }) {
  const { colors } = useTheme();
  const position = site?.locationKey && SITE_POSITIONS[site.locationKey];
  return (
    <View aria-hidden style={styles.thumbnail}>
      {position ? (
        <Svg {...FIGURE_SIZE} viewBox={FIGURE_VIEW_BOX}>
          <Path d={OUTLINE_PATH} fill={colors.bodyDiagramFill} />
          <Circle cx={position.x} cy={position.y} r={42} fill={colors.primary} fillOpacity={0.22} />
          <Circle cx={position.x} cy={position.y} r={23} fill={colors.primary} />
        </Svg>
      ) : (
        <Icon icon={site ? MapPin : MapPinOff} color={site ? 'primary' : 'textSecondary'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { ...FIGURE_SIZE, alignItems: 'center', justifyContent: 'center' },
});
