import { memo } from 'react';

import { VialCard, type VialDetail } from '../../../components/vial/VialCard';
import { findCurrentSchedule } from '../../../domain/schedules/timing';
import {
  getExpiryWarningDate,
  isUsable,
  projectDepletionDate,
  type VialStatus,
} from '../../../domain/supplies/vials';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { selectSlotContext } from '../../../store/selectors';
import type { LocalDate } from '../../../types/fields';
import { formatVialDates } from '../../../utils/format/vialText';

type VialListItemProps = { status: VialStatus; onPress(vialId: string): void };

export const VialListItem = memo(function VialListItem({ status, onPress }: VialListItemProps) {
  const { vial, state, unit } = status;
  const formatter = useFormatter();
  const { t, formatNearbyDate, formatRelativeDate } = formatter;
  const today = useToday();
  // Projected per row, so that only the mounted vials pay for it.
  const depletionDate = useAppState((appState) => {
    const schedule = isUsable(status) && findCurrentSchedule(appState.schedules, vial.compoundId);
    return schedule ? projectDepletionDate(status, schedule, selectSlotContext(appState)) : null;
  });

  const formatDepletion = (date: LocalDate) =>
    unit === 'ml'
      ? t('vials.lastsThroughAbout', { date: formatNearbyDate(date, today, 'dayMonth') })
      : t('vials.lastsThrough', { date: formatRelativeDate(date, today, { isInline: true }) });

  const { opened, expiry, lastUsed } = formatVialDates(status, today, formatter);
  // A date after the expiry would suggest using an expired vial.
  const isDepletionShown =
    depletionDate !== null && depletionDate <= (vial.expiresAt ?? depletionDate);
  const details: VialDetail[] = [
    { text: isDepletionShown ? formatDepletion(depletionDate) : opened },
  ];
  if (state === 'empty' || state === 'archived') {
    if (lastUsed) details.push({ text: lastUsed });
  } else if (expiry) {
    const warningDate = getExpiryWarningDate(vial);
    const isExpiringSoon = isUsable(status) && warningDate !== null && warningDate <= today;
    details.push({ text: expiry, isWarning: isExpiringSoon });
  }

  return <VialCard status={status} details={details} onPress={() => onPress(vial.id)} />;
});
