import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { SIZES, SPACING } from '../theme/metrics';
import { ScreenBody } from './ScreenBody';
import { ScreenTitle } from './ScreenTitle';
import { Snackbar } from './Snackbar';

const HEADER_MIN_HEIGHT = 70;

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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.title}>
          <ScreenTitle title={title} eyebrow={eyebrow} />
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
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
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
}));
