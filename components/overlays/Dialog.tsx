import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DialogChoice, DialogOptions } from '../../hooks/useConfirm';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { Button } from '../controls/Button';

const MAX_WIDTH = 360;

type DialogProps = DialogOptions & { onChoose(choice: DialogChoice): void };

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
  const isMotionReduced = useReducedMotion();
  const cancelDialog = () => onChoose('cancel');

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={cancelDialog}
    >
      <View style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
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
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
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
