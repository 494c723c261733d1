import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';

import { SIZES, SPACING } from '../../theme/metrics';
import { ScreenBody } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { ScreenTitle } from './ScreenTitle';
import { Snackbar } from '../overlays/Snackbar';

/** That of a header with an eyebrow, so that the panel stays in place between tabs. */
const HEADER_MIN_HEIGHT = 74;

type TabScreenProps = {
  title: string;
  eyebrow?: string;
  headerButtons?: ReactNode;
  /** Drawn on the background, between the title and the panel. */
  headerContent?: ReactNode;
  floatingButton?: ReactNode;
  /** False leaves the panel without padding or scrolling, for a list that has its own. */
  isScrollable?: boolean;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  children?: ReactNode;
};

export function TabScreen({
  title,
  eyebrow,
  headerButtons,
  headerContent,
  floatingButton,
  isScrollable = true,
  scrollRef,
  children,
}: TabScreenProps) {
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <View style={styles.title}>
          <ScreenTitle title={title} eyebrow={eyebrow} isSingleLine />
        </View>
        {headerButtons}
      </View>
      <ScreenBody
        headerContent={headerContent}
        isScrollable={isScrollable}
        bottomClearance={floatingButton ? SIZES.floatingButtonClearance - SPACING.lg : 0}
        renderScrollView={(props) => <Animated.ScrollView {...props} ref={scrollRef} />}
      >
        {children}
      </ScreenBody>
      <View style={styles.overlay}>
        <Snackbar />
        {floatingButton}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.lg,
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
});
