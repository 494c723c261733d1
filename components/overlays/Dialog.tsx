import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DialogChoice, DialogOptions } from '../../hooks/useConfirm';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MOTION_MS, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { Button } from '../controls/Button';

const MAX_WIDTH = 360;
const ENTERING_ANIMATION = FadeIn.duration(MOTION_MS.short);

type DialogProps = DialogOptions & { onChoose(choice: DialogChoice): void };

/**
 * A view, not a native modal. iOS's app switcher blur leaves a modal readable, and iOS refuses to
 * present a share sheet or picker while one is closing.
 */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  alternativeLabel,
  isDestructive,
  onChoose,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const cancelDialog = () => onChoose('cancel');
  useAndroidBack(cancelDialog);
  useAnnouncement(title);

  return (
    <Animated.View
      accessibilityViewIsModal
      entering={ENTERING_ANIMATION}
      style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
        <View
          aria-modal
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={cancelDialog}
          style={styles.dialog}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          <View style={styles.actions}>
            {alternativeLabel ? (
              <Button
                label={alternativeLabel}
                variant="tinted"
                onPress={() => onChoose('alternative')}
              />
            ) : null}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onChoose('confirm')}
            />
            <Button label={cancelLabel ?? t('ui.cancel')} variant="text" onPress={cancelDialog} />
          </View>
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    gap: SPACING.sm,
    padding: SPACING.xxl,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
  actions: { gap: SPACING.sm, paddingTop: SPACING.md },
}));
