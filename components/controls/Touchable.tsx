import { type ReactNode, useId } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/themeContext';
import { acceptTap } from './doubleTap';

type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  fill?: ColorToken;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control. A press tints the surface beneath the text, which never fades. */
export function Touchable({
  role = 'button',
  fill = 'transparent',
  style,
  children,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const { colors } = useTheme();
  // A control whose label has changed is another one to the user.
  const controlId = `${useId()} ${pressableProps['aria-label']}`;
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={(event) => acceptTap(controlId, event) && onPress?.(event)}
      style={[styles.surface, { backgroundColor: colors[fill] }, style]}
    >
      {({ pressed }) => (
        <>
          {pressed && <View style={[styles.overlay, { backgroundColor: colors.pressedOverlay }]} />}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
