import { type NavigatorScreenParams, StackActions, useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PersonStanding from 'lucide-react-native/icons/person-standing';

import { getVialIcon } from '../../../components/routine/routineIcons';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { findPlannedAmount } from '../../../domain/compounds/plannedAmounts';
import { suggestSite } from '../../../domain/sites/rotation';
import { isUntracked, type RoutineStock } from '../../../domain/supplies/routineStock';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLimitedNavigation } from '../../../hooks/useLimitedNavigation';
import { useRoutineStock } from '../../../hooks/useRoutineStock';
import { useToday } from '../../../hooks/useToday';
import type { TabParamList } from '../../../navigation/routes';
import { selectVialForecasts } from '../../../store/stockSelectors';
import type { Compound } from '../../../types/compound';
import type { Schedule } from '../../../types/schedule';
import { formatUpcomingAmount } from '../../../utils/format/planText';
import { applyPenWording } from '../../../utils/format/penWording';
import { formatSchedule } from '../../../utils/format/scheduleText';
import { formatMissingVial } from '../../../utils/format/vialText';

type RoutineRowsProps = { compound: Compound; schedule: Schedule | null };

export function RoutineRows({ compound, schedule }: RoutineRowsProps) {
  const formatter = applyPenWording(useFormatter(), compound);
  const { t, formatNearbyDate, formatPlannedAmount, formatSiteName } = formatter;
  const navigation = useNavigation();
  const navigateWithinLimits = useLimitedNavigation();
  const today = useToday();
  const compoundId = compound.id;
  const stock = useRoutineStock(compoundId);
  const forecast = useAppState((state) => selectVialForecasts(state)[compoundId]);
  const nextSite = useAppState((state) => suggestSite(compound, state));
  const hasLogs = useAppState(({ logIndex }) => logIndex.byCompoundId.has(compoundId));

  const openTab = (params: NavigatorScreenParams<TabParamList>) =>
    navigation.dispatch(StackActions.popTo('Tabs', params));

  function formatSupply({ usableVials: [currentVial], vialToReplace }: RoutineStock): string {
    if (!currentVial) return formatMissingVial(vialToReplace, formatter);
    const date = forecast?.runOut?.projectedDepletionDate;
    return date
      ? t('routinePage.lastsThrough', { date: formatNearbyDate(date, today, 'dayMonth') })
      : formatter.formatVialRemainder(currentVial);
  }

  return (
    <RowGroup>
      <Row
        icon={CalendarClock}
        label={t('routinePage.schedule')}
        value={formatSchedule(schedule, formatter)}
        onPress={() =>
          navigateWithinLimits({
            name: 'ScheduleForm',
            params: { compoundId, mode: schedule ? 'edit' : 'add' },
          })
        }
      />
      <Row
        icon={ClipboardList}
        label={t('plan.title')}
        value={formatPlannedAmount(findPlannedAmount(compound, today)) ?? t('ui.notSet')}
        caption={formatUpcomingAmount(compound, today, formatter)}
        onPress={() => navigation.navigate('Plan', { compoundId })}
      />
      {stock && !isUntracked(stock) ? (
        <Row
          icon={getVialIcon(compound)}
          label={t('routinePage.supply')}
          value={formatSupply(stock)}
          caption={forecast?.isReorderDue ? t('supplies.reorder.now') : undefined}
          onPress={() => openTab({ screen: 'Vials' })}
        />
      ) : (
        <Row
          icon={getVialIcon(compound)}
          label={t('routinePage.supply')}
          value={t('vials.add')}
          onPress={() => navigateWithinLimits({ name: 'VialForm', params: { compoundId } })}
        />
      )}
      <Row
        icon={PersonStanding}
        label={t('ui.tabs.sites')}
        value={
          nextSite
            ? t('routinePage.nextSite', { name: formatSiteName(nextSite) })
            : t('today.card.noSite')
        }
        onPress={() => openTab({ screen: 'Sites', params: { compoundId } })}
      />
      {hasLogs && (
        <Row
          icon={CalendarDays}
          label={t('ui.tabs.history')}
          onPress={() => openTab({ screen: 'History', params: { compoundId } })}
        />
      )}
      {schedule && schedule.frequency !== 'once' && (
        <Row
          icon={CalendarPlus}
          label={t('import.earlier.title')}
          onPress={() => navigation.navigate('EarlierInjections', { compoundId })}
        />
      )}
    </RowGroup>
  );
}
