import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import type { LogEntry, SlotEntry } from '../../domain/history/timeline';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { findById } from '../../store/recordLists';
import type { ColorToken } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import { NeutralFillContext } from '../../theme/tones';
import type { SlotStatus } from '../../types/slot';
import { AppText } from '../content/AppText';
import { Badge } from '../content/Badge';
import { DayStatusMark } from '../calendar/DayStatusMark';
import { Touchable } from '../controls/Touchable';

const MARK_CIRCLE_SIZE = 30;
const MARK_SIZE = 18;

const MARK_FILLS: Record<SlotStatus, ColorToken> = {
  logged: 'primaryTint',
  due: 'primaryTint',
  upcoming: 'panel',
  overdue: 'dangerTint',
  missed: 'dangerTint',
  moved: 'panel',
  skipped: 'panel',
};

type EntryCardProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  entry: LogEntry | SlotEntry;
  badge?: string;
  /** What a screen reader says for `children`. */
  spokenDetails?: string[];
  /** Without it the card is plain text. */
  onPress?(): void;
  children: ReactNode;
};

export function EntryCard({
  entry,
  badge,
  spokenDetails = [],
  onPress,
  children,
  ...actionProps
}: EntryCardProps) {
  const { t, formatCompoundName, formatTimeOf } = useFormatter();
  const { colors } = useTheme();
  const compound = useAppState(({ compounds }) => findById(compounds, entry.compoundId));
  const name = formatCompoundName(compound);
  const routineColor = entry.status === 'logged' ? compound?.color : undefined;
  const markFill: ColorToken = routineColor ? `${routineColor}Tint` : MARK_FILLS[entry.status];
  const status = t(`ui.dayStatus.${entry.status}`);
  const labelParts = [name, status, formatTimeOf(entry.instantMs), ...spokenDetails, badge];
  const label = labelParts.filter(Boolean).join(', ');

  const content = (
    <NeutralFillContext value="panel">
      <View style={styles.texts}>
        <View style={styles.title}>
          <AppText variant="cardTitle" style={styles.name}>
            {name}
          </AppText>
          {badge ? <Badge label={badge} /> : null}
        </View>
        {children}
      </View>
      <View style={[styles.mark, { backgroundColor: colors[markFill] }]}>
        <DayStatusMark status={entry.status} size={MARK_SIZE} color={routineColor} />
      </View>
    </NeutralFillContext>
  );

  return onPress ? (
    <Touchable
      {...actionProps}
      aria-label={label}
      onPress={onPress}
      fill="card"
      style={styles.card}
    >
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1, maxWidth: '100%' },
  mark: {
    width: MARK_CIRCLE_SIZE,
    height: MARK_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
