import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { NeutralFillContext } from '../../theme/tones';
import { ScreenBody } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { Snackbar } from '../overlays/Snackbar';
import { StackHeader, type StackHeaderProps } from './StackHeader';

/** Keeps the error line below a focused field clear of the footer. */
const FOCUSED_FIELD_CLEARANCE = 56;

type StackScreenProps = StackHeaderProps & {
  /** Drawn on the background, between the header and the panel. */
  headerContent?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False leaves the panel without padding or scrolling, for a list that has its own. */
  isScrollable?: boolean;
  /** False where the content ends in a button, and places its own `Snackbar` above that. */
  hasSnackbar?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
};

export function StackScreen({
  headerContent,
  footer,
  isScrollable = true,
  hasSnackbar = true,
  scrollRef,
  children,
  ...headerProps
}: StackScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const [bodyHeight, setBodyHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isContentBeneathFooter = Math.round(contentHeight - bodyHeight) > SPACING.lg;

  return (
    <ScreenFrame>
      <StackHeader {...headerProps} />
      <View
        onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
        style={[styles.body, { marginBottom: footerHeight }]}
      >
        <ScreenBody
          headerContent={headerContent}
          isScrollable={isScrollable}
          bottomClearance={footer ? 0 : insets.bottom}
          renderScrollView={(props) => (
            <KeyboardAwareScrollView
              {...props}
              ref={scrollRef}
              bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              keyboardShouldPersistTaps="handled"
            />
          )}
        >
          {children}
        </ScreenBody>
      </View>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        pointerEvents="box-none"
        style={styles.overlay}
      >
        <View style={[styles.snackbar, !footer && { marginBottom: insets.bottom + SPACING.lg }]}>
          {hasSnackbar && <Snackbar />}
        </View>
        {footer ? (
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              isContentBeneathFooter && styles.dividedFooter,
              { paddingBottom: insets.bottom + SPACING.md },
            ]}
          >
            <NeutralFillContext value="card">{footer}</NeutralFillContext>
          </View>
        ) : null}
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { flex: 1 },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  snackbar: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm, pointerEvents: 'box-none' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.panel,
    backgroundColor: colors.panel,
  },
  dividedFooter: { borderTopColor: colors.divider },
}));
