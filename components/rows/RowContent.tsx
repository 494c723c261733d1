import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { Icon, type IconComponent } from '../content/Icon';

export type RowContentProps = {
  label: string;
  icon?: IconComponent;
  caption?: string;
  value?: string;
  isDanger?: boolean;
  trailing?: ReactNode;
};

export const describeRow = ({ label, value, caption }: RowContentProps): string =>
  [label, value, caption].filter(Boolean).join(', ');

/** The layout of every kind of row. The value wraps below the label when both do not fit. */
export function RowContent({ label, icon, caption, value, isDanger, trailing }: RowContentProps) {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color={isDanger ? 'danger' : 'textSecondary'} />}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <AppText color={isDanger ? 'danger' : 'text'} style={styles.text}>
            {label}
          </AppText>
          {value ? (
            <AppText color="textSecondary" style={styles.text}>
              {value}
            </AppText>
          ) : null}
        </View>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1, paddingVertical: SPACING.md },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
});
