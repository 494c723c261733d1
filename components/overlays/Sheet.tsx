import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MOTION_MS, RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { Button } from '../controls/Button';
import { useOpenSheetRegistration } from '../app/SheetProvider';

const ANIMATION_CONFIG = { duration: MOTION_MS.long };

/** Aligns the text of rows, which have their own padding, with the title of their sheet. */
export const SHEET_ROWS_STYLE = { marginHorizontal: -SPACING.md };

type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** Keeps `title` for screen readers only, where the content has its own header. */
  isTitleHidden?: boolean;
  /** Shows a Done button beside the title. */
  onDone?(): void;
  /** Turn it off where the content has a vertical gesture of its own, such as a picker wheel. */
  isContentDraggable?: boolean;
}>;

/**
 * Closing unmounts the modal, which slides out with its last content. This avoids `dismiss()`,
 * which breaks a sheet that is not showing. The content renders in a portal, outside the screen's
 * route context, and must hold no text input.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  title,
  isTitleHidden,
  onDone,
  isContentDraggable = true,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useAndroidBack(onClose);
  useOpenSheetRegistration();
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // The library also reports the end of the slide-out after an unmount, when the ref is null.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      maxDynamicContentSize={windowHeight - insets.top - SPACING.xxl}
      enableContentPanningGesture={isContentDraggable}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {!isTitleHidden && (
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              {onDone && (
                <Button label={t('ui.done')} variant="tinted" isCompact onPress={onDone} />
              )}
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetContainer({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, styles.backdrop]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('ui.close')}
      accessibilityHint={t('ui.closeSheetHint')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.xs,
  },
  title: { flex: 1 },
}));
