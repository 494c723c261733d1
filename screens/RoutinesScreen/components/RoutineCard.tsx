import compact from 'lodash/compact';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Badge } from '../../../components/content/Badge';
import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/content/Icon';
import { RoutineTile } from '../../../components/routine/RoutineTile';
import { isPlaceholderCompound } from '../../../domain/compounds/placeholderCompounds';
import { getScheduleState } from '../../../domain/schedules/timing';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import type { Compound } from '../../../types/compound';
import type { Schedule } from '../../../types/schedule';
import type { Formatter } from '../../../utils/format/formatter';
import { joinDetails } from '../../../utils/format/joinDetails';
import { formatSchedule } from '../../../utils/format/scheduleText';

type RoutineCardProps = {
  compound: Compound;
  schedule: Schedule | null;
  onPress(compoundId: string): void;
};

/** "200 mg/ml · IM · 1 ml syringe" or "Peptide" */
function formatDetails(
  compound: Compound,
  { t, formatConcentration, formatNumber }: Formatter,
): string {
  if (isPlaceholderCompound(compound)) return t('routines.card.incomplete');
  const pen = compound.isPen && t('routines.card.pen');
  if (compound.kind === 'peptide') return joinDetails([t('format.kind.peptide'), pen]);
  const { concentrationMgPerMl, defaultRoute, defaultSyringeMl } = compound;
  const syringeKey = compound.defaultSyringeScale === 'u100' ? 'insulinSyringe' : 'syringe';
  return joinDetails([
    concentrationMgPerMl !== null && formatConcentration(concentrationMgPerMl),
    defaultRoute && t(`format.routeShort.${defaultRoute}`),
    defaultSyringeMl &&
      t(`routines.card.${syringeKey}`, { volume: formatNumber(defaultSyringeMl) }),
    pen,
  ]);
}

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
  const details = joinDetails([
    formatDetails(compound, formatter),
    schedule?.endDate &&
      t('routines.card.endsOn', {
        date: formatter.formatNearbyDate(schedule.endDate, today, 'dayMonth'),
      }),
  ]);

  return (
    <Card
      onPress={() => onPress(compound.id)}
      accessibilityLabel={compact([name, badge, times, details]).join(', ')}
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
