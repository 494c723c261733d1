import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import type { Site } from '../../types/site';
import { Icon } from '../content/Icon';
import { FIGURE_VIEW_BOX, SITE_POSITIONS } from './bodyGeometry';
import { OUTLINE_PATH } from './bodyPaths';

const DEFAULT_SIZE = 56;

type SiteThumbnailProps = { site: Site | null | undefined; size?: number };

export function SiteThumbnail({ site, size = DEFAULT_SIZE }: SiteThumbnailProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const position = site?.locationKey && SITE_POSITIONS[site.locationKey];
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {position ? (
        <Svg width={size} height={size} viewBox={FIGURE_VIEW_BOX}>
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

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.background,
  },
}));
