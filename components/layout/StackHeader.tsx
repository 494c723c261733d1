import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme/metrics';
import { COLUMN_MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../content/AppText';
import { IconButton } from '../controls/IconButton';

const LEADING_ICONS = { back: ArrowLeft, close: X };

export type StackHeaderProps = {
  title?: string;
  leadingButton?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?(): void;
  /** Takes the place of the title. */
  headerCenter?: ReactNode;
  headerTrailing?: ReactNode;
};

export const StackHeader = memo(function StackHeader({
  title,
  leadingButton = 'back',
  onLeadingPress,
  headerCenter,
  headerTrailing,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leadingButton !== 'none' && (
          <IconButton
            icon={LEADING_ICONS[leadingButton]}
            accessibilityLabel={t(`ui.${leadingButton}`)}
            onPress={onLeadingPress ?? navigation.goBack}
          />
        )}
      </View>
      <View style={[styles.center, title ? styles.titled : null]}>
        {headerCenter}
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side}>{headerTrailing}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  side: { minWidth: SIZES.touchTarget },
  center: { flex: 1, alignItems: 'center' },
  // The header keeps its height while a busy screen hides the leading button.
  titled: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
