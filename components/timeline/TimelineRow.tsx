import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { TimelineEntry } from '../../domain/history/timeline';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { COLUMN_MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../content/AppText';
import { LogEntryCard } from './LogEntryCard';
import { PlannedLogCard } from './PlannedLogCard';
import { SlotEntryCard } from './SlotEntryCard';

const TIME_COLUMN_WIDTH = 42;

function renderCard(entry: TimelineEntry) {
  if (entry.status === 'logged') return <LogEntryCard entry={entry} />;
  if (entry.status === 'loggedOnOtherDay') return <PlannedLogCard entry={entry} />;
  return <SlotEntryCard entry={entry} />;
}

/** Compares `entry` by value, so that rebuilding a list on a minute tick renders no row. */
export const TimelineRow = memo(function TimelineRow({ entry }: { entry: TimelineEntry }) {
  const styles = useStyles();
  const { formatTimeOf } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const width = TIME_COLUMN_WIDTH * Math.min(fontScale, COLUMN_MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.timeColumn, { width }]}>
        <AppText
          variant="caption"
          weight="semibold"
          align="center"
          isTabular
          maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
        >
          {/* "AM" and "PM" go on a line of their own. */}
          {formatTimeOf(entry.instantMs).replace(/\s/, '\n')}
        </AppText>
        <View style={styles.rail} />
      </View>
      <View style={styles.card}>{renderCard(entry)}</View>
    </View>
  );
}, isEqual);

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  timeColumn: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  rail: { flex: 1, width: 2, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  card: { flex: 1 },
}));
