import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { AppText } from '../content/AppText';
import { Divider } from '../layout/Divider';
import type { IconComponent } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Sheet } from './Sheet';
import { Touchable } from '../controls/Touchable';

/** In a shorter window the icon would push actions out of view. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 640;

export type SheetAction = {
  label: string;
  /** Omit it from all actions where they would share one. */
  icon?: IconComponent;
  tone?: Tone;
  onPress(): void;
};

type ActionSheetProps = {
  isOpen: boolean;
  /** Also called before the `onPress` of an action. */
  onClose(): void;
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  iconTone?: Tone;
  actions: readonly SheetAction[];
};

function getLabelColor({ icon, tone }: SheetAction) {
  if (tone === 'danger') return 'danger';
  return icon ? 'text' : 'primary';
}

export function ActionSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  icon,
  iconTone = 'primary',
  actions,
}: ActionSheetProps) {
  const hasRoomForIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTitleHidden>
      <View style={styles.header}>
        {icon && hasRoomForIcon && <IconTile icon={icon} tone={iconTone} size="large" />}
        <View>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" align="center">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      <Divider style={styles.divider} />
      <View style={styles.actions}>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            onPress={() => {
              onClose();
              action.onPress();
            }}
            style={styles.action}
          >
            {action.icon && (
              <IconTile icon={action.icon} tone={action.tone ?? 'primary'} size="small" />
            )}
            <AppText
              variant="cardTitle"
              color={getLabelColor(action)}
              align={action.icon ? undefined : 'center'}
              style={styles.label}
            >
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.xs },
  divider: { marginHorizontal: SPACING.sm },
  actions: { gap: SPACING.xs },
  action: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flex: 1 },
});
