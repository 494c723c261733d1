import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';

import { Banner } from '../../../components/feedback/Banner';
import { listPendingSlots } from '../../../domain/schedules/slotStatus';
import { findCurrentSchedule, getScheduleState } from '../../../domain/schedules/timing';
import {
  hasFutureOpening,
  isNextVialDue,
  type RoutineStock,
} from '../../../domain/supplies/routineStock';
import { isExpiringSoon, type VialStatus } from '../../../domain/supplies/vials';
import { countDaysBetween, getLocalDate } from '../../../domain/time/localTime';
import { useAppState } from '../../../hooks/useAppStore';
import { useLimitedNavigation } from '../../../hooks/useLimitedNavigation';
import { useToday } from '../../../hooks/useToday';
import { useVialCommands } from '../../../hooks/useVialCommands';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import { selectSlotContext } from '../../../store/selectors';
import { selectVialForecasts } from '../../../store/stockSelectors';
import { joinDetails } from '../../../utils/format/joinDetails';
import {
  formatRoutineRunOut,
  formatVialChange,
  formatVialConcentration,
} from '../../../utils/format/vialText';

export function RoutineStockWarnings({ stock }: { stock: RoutineStock }) {
  const { compound, usableVials, sealedVials, vialToOpen, vialToReplace, change } = stock;
  const { id: compoundId } = compound;
  const formatter = useVialFormatter(compoundId);
  const { t, formatCompoundName, formatRelativeDate, formatVialRemainder } = formatter;
  const navigation = useNavigation();
  const navigateWithinLimit = useLimitedNavigation();
  const today = useToday();
  const { openVial } = useVialCommands(compoundId);
  const forecast = useAppState((state) => selectVialForecasts(state)[compoundId]);
  const schedule = useAppState(({ schedules }) => findCurrentSchedule(schedules, compoundId));
  const isScheduled = schedule ? getScheduleState(schedule, today) === 'active' : false;
  const isTooEarly = useAppState((state) => {
    const [slot] = schedule ? listPendingSlots(schedule, 1, selectSlotContext(state)) : [];
    if (!slot) return false;
    const dayCount = countDaysBetween(today, getLocalDate(slot.dueAtMs, state.displayTimeZone));
    return !isNextVialDue(stock, dayCount, state.settings.reorderLeadDayCount);
  });

  const name = formatCompoundName(compound);
  const sealedText =
    sealedVials.length > 0 ? t('supplies.sealedCount', { count: sealedVials.length }) : undefined;
  const runOutText =
    forecast?.isReorderDue && forecast.runOut
      ? formatRoutineRunOut(stock, forecast.runOut, today, formatter)
      : undefined;
  const endingVials = usableVials.filter(
    (status) => status.state === 'low' || isExpiringSoon(status, today),
  );
  const openAction = vialToOpen &&
    !isTooEarly && {
      actionLabel: t('supplies.openNext'),
      onPress: () => openVial(vialToOpen),
    };
  const showVial = (vialId: string | undefined) =>
    navigation.navigate('Tabs', { screen: 'Vials', params: { vialId } });

  function renderEndingVial(status: VialStatus) {
    const { vial, state, useByDate } = status;
    const date =
      useByDate && isExpiringSoon(status, today)
        ? formatRelativeDate(useByDate, today, { isInline: true })
        : null;
    const isLow = state === 'low';
    return (
      <Banner
        key={vial.id}
        title={
          isLow
            ? t('today.vial.low', { name, remainder: formatVialRemainder(status) })
            : t('today.vial.expiring', { name, date })
        }
        text={joinDetails([
          formatVialConcentration(vial, formatter),
          isLow && date ? t('today.vial.alsoExpiring', { date }) : null,
          sealedText,
          runOutText && t('supplies.reorder.now'),
        ])}
        onPress={() => showVial(vial.id)}
        {...openAction}
      />
    );
  }

  function renderReplacement() {
    if (!isScheduled || isTooEarly) return null;
    if (usableVials.length > 0 || !(vialToReplace || vialToOpen)) return null;
    const endedKey = vialToReplace?.state === 'empty' ? 'today.vial.empty' : 'today.vial.expired';
    return (
      <Banner
        title={t(vialToReplace ? endedKey : 'today.vial.noneOpen', { name })}
        text={sealedText}
        actionLabel={t('logForm.vial.add')}
        onPress={() => navigateWithinLimit({ name: 'VialForm', params: { compoundId } })}
        {...openAction}
      />
    );
  }

  return (
    <>
      {change && (
        <Banner
          title={t(change.concentrations ? 'today.vial.otherStrength' : 'today.vial.otherVial', {
            name,
          })}
          text={compact(Object.values(formatVialChange(change, today, formatter))).join(' ')}
          onPress={() => showVial(usableVials[0]?.vial.id)}
        />
      )}
      {usableVials
        .filter((status) => hasFutureOpening(status, today))
        .map(({ vial }) => (
          <Banner
            key={vial.id}
            title={t('today.vial.futureOpening', { name })}
            onPress={() => navigation.navigate('VialForm', { vialId: vial.id })}
          />
        ))}
      {endingVials.map(renderEndingVial)}
      {renderReplacement()}
      {runOutText && endingVials.length === 0 ? (
        <Banner
          title={t('supplies.reorder.due', { name })}
          text={runOutText}
          actionLabel={t('supplies.refill.add')}
          onPress={() => navigation.navigate('RefillForm', { compoundId })}
        />
      ) : null}
    </>
  );
}
