import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type GestureResponderEvent, Pressable, View } from 'react-native';

import { AppText } from '../components/content/AppText';
import { acceptTap } from '../components/controls/doubleTap';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/themeContext';
import { COLUMN_MAX_FONT_SCALE } from '../theme/typography';

const ICON_SIZE = 22;

export const getTabColor = (isFocused: boolean) => (isFocused ? 'primary' : 'textSecondary');

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - SPACING.sm, 0) }]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isFocused = index === state.index;
        const color = getTabColor(isFocused);

        function handlePress(event: GestureResponderEvent) {
          if (!acceptTap(route.key, event)) return;
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isFocused) navigation.navigate(route.name);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            onPress={handlePress}
            style={styles.tab}
          >
            {({ pressed }) => (
              <>
                <View
                  aria-hidden
                  style={[
                    styles.pill,
                    pressed && styles.pressedPill,
                    isFocused && styles.focusedPill,
                  ]}
                >
                  {options?.tabBarIcon?.({
                    focused: isFocused,
                    color: colors[color],
                    size: ICON_SIZE,
                  })}
                </View>
                <AppText
                  variant="badge"
                  weight={isFocused ? 'bold' : 'medium'}
                  color={color}
                  align="center"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
                >
                  {options?.title}
                </AppText>
              </>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.xs, backgroundColor: colors.background },
  tab: {
    flex: 1,
    minHeight: SIZES.control,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  pressedPill: { backgroundColor: colors.pressedOverlay },
  focusedPill: { backgroundColor: colors.primaryTint },
}));
