import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { AppText } from '../content/AppText';
import { Button } from '../controls/Button';
import type { IconComponent } from '../content/Icon';
import { IconTile } from '../content/IconTile';

const MAX_TEXT_WIDTH = 300;
const MIN_ACTION_WIDTH = 160;

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: IconComponent;
  tone?: Tone;
  /** A drawing in place of the icon tile. */
  illustration?: ReactNode;
  action?: { label: string; icon?: IconComponent; isBusy?: boolean; onPress(): void };
  /** Secondary actions. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  illustration,
  action,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && <IconTile icon={icon} tone={tone} size="large" />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
  },
  texts: { maxWidth: MAX_TEXT_WIDTH, gap: SPACING.xs },
  actions: { minWidth: MIN_ACTION_WIDTH, maxWidth: '100%', gap: SPACING.xs },
});
