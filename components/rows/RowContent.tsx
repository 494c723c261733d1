import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { joinSpokenDetails } from '../../utils/format/joinDetails';
import { AppText } from '../content/AppText';
import { Icon, type IconComponent } from '../content/Icon';
import { rowStyles } from './rowStyles';

export type RowContentProps = {
  label: string;
  icon?: IconComponent;
  caption?: string;
  value?: string;
  isValueWarning?: boolean;
  isDanger?: boolean;
  trailing?: ReactNode;
};

export const describeRow = ({ label, value, caption }: RowContentProps): string =>
  joinSpokenDetails([label, value, caption]);

/** The layout of every kind of row. The value wraps below the label when both do not fit. */
export function RowContent(props: RowContentProps) {
  const { label, icon, caption, value, isValueWarning, isDanger, trailing } = props;
  return (
    <View style={rowStyles.row}>
      {icon && <Icon icon={icon} color={isDanger ? 'danger' : 'textSecondary'} />}
      <View style={rowStyles.content}>
        <View style={styles.labelLine}>
          <AppText color={isDanger ? 'danger' : 'text'} style={styles.text}>
            {label}
          </AppText>
          {value ? (
            <AppText color={isValueWarning ? 'warning' : 'textSecondary'} style={styles.text}>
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
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
});
