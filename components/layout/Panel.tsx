import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { NeutralFillContext } from '../../theme/tones';

type PanelProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

/** The rounded surface below a screen's header. */
export function Panel({ style, children }: PanelProps) {
  const styles = useStyles();
  return (
    <NeutralFillContext value="card">
      <View style={[styles.panel, style]}>{children}</View>
    </NeutralFillContext>
  );
}

export const PANEL_CONTENT_STYLE = { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg } as const;

const useStyles = createThemedStyles((colors) => ({
  panel: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.panel,
  },
}));
