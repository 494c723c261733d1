import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { RoutineTile } from '../../../components/routine/RoutineTile';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import type { Compound } from '../../../types/compound';
import type { Schedule } from '../../../types/schedule';
import { formatRoutineDetails } from '../../../utils/format/routineText';

/** A longer name would break inside its words in large type. */
const MAX_LARGE_NAME_LENGTH = 32;

type RoutineHeadingProps = { compound: Compound; schedule: Schedule | null };

export function RoutineHeading({ compound, schedule }: RoutineHeadingProps) {
  const formatter = useFormatter();
  const today = useToday();
  const name = formatter.formatCompoundName(compound);
  return (
    <View style={styles.heading}>
      <RoutineTile compound={compound} />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'cardTitle' : 'figure'}
        >
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatRoutineDetails({ compound, schedule }, today, formatter)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
  texts: { flex: 1 },
});
