import { memo } from 'react';

import { AppText } from '../../../components/AppText';
import { VialCard } from '../../../components/vial/VialCard';
import { findCurrentSchedule } from '../../../domain/timing';
import {
  getExpiryWarningDate,
  isUsable,
  projectDepletionDate,
  type VialStatus,
} from '../../../domain/vials';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSlotContext } from '../../../hooks/useSlotContext';
import { useToday } from '../../../hooks/useToday';
import { formatVialDates } from '../../../utils/vialText';

type VialListItemProps = { status: VialStatus; onPress(vialId: string): void };

export const VialListItem = memo(function VialListItem({ status, onPress }: VialListItemProps) {
  const today = useToday();
  const { opened, expiry, lastUsed } = formatVialDates(status, today, useFormatter());
  const expiryWarningDate = getExpiryWarningDate(status.vial);
  const isExpiringSoon = expiryWarningDate !== null && expiryWarningDate <= today;
  return (
    <VialCard status={status} onPress={() => onPress(status.vial.id)}>
      {isUsable(status) ? (
        <>
          <DepletionLine status={status} fallbackText={opened} />
          <DetailLine text={expiry} isWarning={isExpiringSoon} />
        </>
      ) : (
        <>
          <DetailLine text={opened} />
          <DetailLine text={status.state === 'expired' ? expiry : lastUsed} />
        </>
      )}
    </VialCard>
  );
});

/** A component of its own, so that only mounted usable vials project and follow the minute tick. */
function DepletionLine({ status, fallbackText }: { status: VialStatus; fallbackText: string }) {
  const { t, formatNearbyDate, formatRelativeDate } = useFormatter();
  const today = useToday();
  const context = useSlotContext();
  const schedule = useAppState((state) =>
    findCurrentSchedule(state.schedules, status.vial.compoundId),
  );
  const date = schedule && projectDepletionDate(status, schedule, context);
  if (!date) return <DetailLine text={fallbackText} />;

  const text =
    status.unit === 'ml'
      ? t('vials.lastsThroughAbout', { date: formatNearbyDate(date, today, 'dayMonth') })
      : t('vials.lastsThrough', { date: formatRelativeDate(date, today, { isInline: true }) });
  return <DetailLine text={text} />;
}

function DetailLine({ text, isWarning }: { text: string | null; isWarning?: boolean }) {
  if (!text) return null;
  return (
    <AppText
      variant="caption"
      weight={isWarning ? 'semibold' : 'regular'}
      color={isWarning ? 'warning' : 'textSecondary'}
    >
      {text}
    </AppText>
  );
}
