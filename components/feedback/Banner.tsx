import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZES, SPACING } from '../../theme/metrics';
import { useToneColors } from '../../theme/tones';
import { joinSpokenDetails } from '../../utils/format/joinDetails';
import { AppText } from '../content/AppText';
import { Card } from '../layout/Card';
import { Icon, type IconComponent } from '../content/Icon';

const DEFAULT_ICONS = { warning: TriangleAlert, danger: CircleAlert, info: Info };

/** The action goes below the text where it would leave less than this. */
const MIN_TEXT_WIDTH = 160;

type BannerProps = {
  title: string;
  text?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconComponent;
  /** Makes the whole banner a button, which ends in `actionLabel` or else in a chevron. */
  onPress?(): void;
  actionLabel?: string;
  /** Buttons below the text, for a banner with several actions and no `onPress`. */
  children?: ReactNode;
};

export function Banner({
  title,
  text,
  tone = 'warning',
  icon,
  onPress,
  actionLabel,
  children,
}: BannerProps) {
  const { fill, foreground } = useToneColors(tone === 'info' ? 'primary' : tone);
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      fill={fill}
      onPress={onPress}
      accessibilityLabel={joinSpokenDetails([title, text, actionLabel])}
      style={[styles.banner, children ? styles.bannerWithButtons : null]}
    >
      <Icon icon={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
          {text ? (
            <AppText variant="caption" color="textSecondary">
              {text}
            </AppText>
          ) : null}
        </View>
        {onPress && actionLabel ? (
          <AppText variant="label" color={foreground} style={styles.action}>
            {actionLabel}
          </AppText>
        ) : null}
        {children ? <View style={styles.buttons}>{children}</View> : null}
      </View>
      {onPress && !actionLabel && <Icon icon={ChevronRight} color={foreground} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  // The buttons have their own padding.
  bannerWithButtons: { alignItems: 'flex-start', paddingBottom: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  buttons: {
    flexBasis: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.md,
  },
  action: { flexShrink: 1 },
});
