import sortBy from 'lodash/sortBy';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import { COLUMN_MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../content/AppText';
import {
  type BodyView,
  FIGURE_HEIGHT,
  FIGURE_VIEW_BOX,
  FIGURE_WIDTH,
  findNearestSite,
  SITE_POSITIONS,
} from './bodyGeometry';
import type { BodyMarker } from './bodyMarkers';
import { DETAIL_PATHS, OUTLINE_PATH } from './bodyPaths';
import { SiteMarker } from './SiteMarker';

const DEFAULT_HEIGHT = 350;
const FADE_START_Y = 340;
const SIDE_LABEL_WIDTH = 56;

type BodyDiagramProps = {
  view: BodyView;
  /** Markers of the other view are left out. */
  markers: readonly BodyMarker[];
  onSelectSite?(siteId: string): void;
  height?: number;
};

/** One image to a screen reader, so the same sites must also be offered as controls. */
export function BodyDiagram({
  view,
  markers,
  onSelectSite,
  height = DEFAULT_HEIGHT,
}: BodyDiagramProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();

  // A badge reaches beyond its marker, so that marker is drawn above its neighbours.
  const orderedMarkers = sortBy(markers, ({ isChecked, isResting }) => isChecked || isResting);

  const tapGesture = Gesture.Tap()
    .withTestId('bodyDiagramTap')
    .runOnJS(true)
    .onStart((tap) => {
      const marker = findNearestSite(markers, view, tap, height);
      if (marker) onSelectSite?.(marker.siteId);
    });

  return (
    <View style={styles.diagram}>
      <GestureDetector gesture={tapGesture}>
        <View accessible role="img" aria-label={t(`ui.body.diagram.${view}`)} collapsable={false}>
          <Svg
            width={(height * FIGURE_WIDTH) / FIGURE_HEIGHT}
            height={height}
            viewBox={FIGURE_VIEW_BOX}
          >
            <Defs>
              <LinearGradient
                id={gradientId}
                gradientUnits="userSpaceOnUse"
                x1={0}
                x2={0}
                y1={FADE_START_Y}
                y2={FIGURE_HEIGHT}
              >
                <Stop offset={0} stopColor={colors.bodyDiagramFill} />
                <Stop offset={1} stopColor={colors.bodyDiagramFill} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={OUTLINE_PATH} fill={`url(#${gradientId})`} />
            <Path
              d={DETAIL_PATHS[view]}
              fill="none"
              stroke={colors.outline}
              strokeOpacity={0.35}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
            {orderedMarkers
              .filter((marker) => SITE_POSITIONS[marker.locationKey].view === view)
              .map((marker) => (
                <SiteMarker key={marker.siteId} {...marker} />
              ))}
          </Svg>
        </View>
      </GestureDetector>
      <SideLabel side="left" label={t('ui.body.yourLeft')} />
      <SideLabel side="right" label={t('ui.body.yourRight')} />
    </View>
  );
}

function SideLabel({ side, label }: { side: 'left' | 'right'; label: string }) {
  return (
    <View style={[styles.sideLabel, styles[side]]}>
      <AppText
        variant="badge"
        weight="semibold"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
      >
        {label.replace(' ', '\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { alignItems: 'center' },
  sideLabel: {
    position: 'absolute',
    top: '43%',
    minWidth: SIDE_LABEL_WIDTH,
    pointerEvents: 'none',
  },
  left: { left: SPACING.md },
  right: { right: SPACING.md },
});
