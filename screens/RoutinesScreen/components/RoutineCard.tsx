import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Badge } from '../../../components/content/Badge';
import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/content/Icon';
import { RoutineTile } from '../../../components/routine/RoutineTile';
import { getScheduleState } from '../../../domain/schedules/timing';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import type { Compound } from '../../../types/compound';
import type { Schedule } from '../../../types/schedule';
import { joinSpokenDetails } from '../../../utils/format/joinDetails';
import { formatRoutineDetails } from '../../../utils/format/routineText';
import { formatSchedule } from '../../../utils/format/scheduleText';

type RoutineCardProps = {
  compound: Compound;
  schedule: Schedule | null;
  onPress(compoundId: string): void;
};

export const RoutineCard = memo(function RoutineCard({
  compound,
  schedule,
  onPress,
}: RoutineCardProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const state = schedule && getScheduleState(schedule, today);
  const name = formatter.formatCompoundName(compound);
  const badge = state === 'paused' || state === 'ended' ? t(`routines.card.${state}`) : null;
  const times = formatSchedule(schedule, formatter);
  const details = formatRoutineDetails({ compound, schedule }, today, formatter);

  return (
    <Card
      onPress={() => onPress(compound.id)}
      accessibilityLabel={joinSpokenDetails([name, badge, times, details])}
      style={styles.card}
    >
      <RoutineTile compound={compound} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <AppText variant="cardTitle" style={styles.name}>
            {name}
          </AppText>
          {badge ? <Badge label={badge} /> : null}
        </View>
        <AppText variant="label" color={badge ? 'textSecondary' : 'primary'}>
          {times}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
});
