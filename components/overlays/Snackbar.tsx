import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SnackbarContext, useSnackbar } from '../../hooks/useSnackbar';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MOTION_MS, RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { Touchable } from '../controls/Touchable';

const ENTERING_ANIMATION = FadeIn.duration(MOTION_MS.medium);

/** Each screen layout places one above its own bottom controls. Only the focused one draws. */
export function Snackbar({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const snackbar = use(SnackbarContext);
  const setSnackbar = useSnackbar();
  const isFocused = useIsFocused();
  if (!snackbar || !isFocused) return null;

  const { message, action } = snackbar;
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={[styles.snackbar, style]}>
      <AppText role="status" weight="medium" color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            setSnackbar(null);
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText weight="bold" color="inversePrimary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  message: { flex: 1, padding: SPACING.md },
  action: {
    minHeight: SIZES.touchTarget,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
}));
