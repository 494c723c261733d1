import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { COLUMN_MAX_FONT_SCALE } from '../../theme/typography';
import { joinSpokenDetails } from '../../utils/format/joinDetails';
import { AppText } from '../content/AppText';
import { Badge } from '../content/Badge';
import { Touchable } from '../controls/Touchable';

/** The mean width of a character of the title, at the default text size. */
const TITLE_CHARACTER_WIDTH = 8.25;

type EntryRowProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  tile: ReactNode;
  title: string;
  /** Null where the time is unknown. */
  instantMs: number | null;
  badge?: string;
  /** What a screen reader says for `tile`. */
  spokenStatus?: string;
  /** What a screen reader says for `children`. */
  spokenDetails?: string[];
  /** Without it the row is plain text. */
  onPress?(): void;
  children?: ReactNode;
};

/** The layout of every row of a timeline: a tile, a title above its details, and the time. */
export function EntryRow({
  tile,
  title,
  instantMs,
  badge,
  spokenStatus,
  spokenDetails = [],
  onPress,
  children,
  ...actionProps
}: EntryRowProps) {
  const { formatTimeOf } = useFormatter();
  const { fontScale } = useWindowDimensions();
  // The time moves to a line of its own rather than break the title's longest word.
  const maxWordLength = Math.max(...title.split(/\s/).map((word) => word.length));
  const flexBasis = maxWordLength * TITLE_CHARACTER_WIDTH * fontScale;
  const time = instantMs === null ? '' : formatTimeOf(instantMs);
  const label = joinSpokenDetails([title, spokenStatus, time, ...spokenDetails, badge]);

  const content = (
    <>
      {tile}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <View style={[styles.title, { flexBasis }]}>
            <AppText variant="cardTitle" style={styles.name}>
              {title}
            </AppText>
            {badge ? <Badge label={badge} /> : null}
          </View>
          <AppText
            variant="caption"
            color="textSecondary"
            isTabular
            maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
          >
            {time}
          </AppText>
        </View>
        {children}
      </View>
    </>
  );

  return onPress ? (
    <Touchable {...actionProps} aria-label={label} onPress={onPress} fill="card" style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

type EntryDetailProps = { text: string; color?: 'text' | 'textSecondary' | 'danger' };

/** A line below the title. Draws nothing without `text`. */
export function EntryDetail({ text, color = 'textSecondary' }: EntryDetailProps) {
  return text ? (
    <AppText variant="caption" color={color}>
      {text}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, alignSelf: 'center' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1, maxWidth: '100%' },
});
