import type { RoutineStock } from '../../domain/supplies/routineStock';
import type { RunOut } from '../../domain/supplies/runOut';
import type { VialChange } from '../../domain/supplies/vialChange';
import { hasResidue, isExpiringSoon, type VialStatus } from '../../domain/supplies/vials';
import { getLocalDate } from '../../domain/time/localTime';
import type { LocalDate } from '../../types/fields';
import type { VialLabel } from '../../types/vial';
import type { Formatter } from './formatter';
import { joinDetails } from './joinDetails';

/** "Opened 6 Dec", "Expires 27 Jan" and "Last used 25 Dec"; null where the vial has no such date. */
export function formatVialDates(
  { vial, useByDate, lastUsedAt }: VialStatus,
  today: LocalDate,
  { t, timeZone, formatNearbyDate }: Formatter,
) {
  type LineKey = 'opened' | 'expires' | 'useBy' | 'expired' | 'lastUsed';
  const formatLine = (key: LineKey, date: LocalDate) =>
    t(`vials.${key}`, { date: formatNearbyDate(date, today, 'dayMonth') });
  const upcomingKey = useByDate === vial.expiresAt ? 'expires' : 'useBy';
  return {
    opened: formatLine('opened', vial.openedAt),
    expiry: useByDate && formatLine(useByDate < today ? 'expired' : upcomingKey, useByDate),
    lastUsed: lastUsedAt && formatLine('lastUsed', getLocalDate(Date.parse(lastUsedAt), timeZone)),
  };
}

/** Null for a peptide. */
export const formatVialConcentration = (vial: VialLabel, { formatConcentration }: Formatter) =>
  vial.concentrationMgPerMl === null ? null : formatConcentration(vial.concentrationMgPerMl);

/** Null for an active vial. One that counts as empty can still show a residue. */
export function formatVialState(status: VialStatus, { t }: Formatter) {
  if (status.state === 'active') return null;
  return t(`vials.state.${hasResidue(status) ? 'residue' : status.state}`);
}

/** The lines below a vial's remainder. */
export function listVialLines(status: VialStatus, today: LocalDate, formatter: Formatter) {
  const { opened, expiry, lastUsed } = formatVialDates(status, today, formatter);
  const firstText = joinDetails([formatVialConcentration(status.vial, formatter), opened]);
  const lastText = status.state === 'empty' || status.state === 'archived' ? lastUsed : expiry;
  const lines = [{ text: firstText, isWarning: false }];
  return lastText
    ? [...lines, { text: lastText, isWarning: isExpiringSoon(status, today) }]
    : lines;
}

/** Why a routine has no vial in use. */
export function formatMissingVial(vialToReplace: VialStatus | null, { t }: Formatter): string {
  if (!vialToReplace) return t('vials.noneOpen');
  return t(
    vialToReplace.state === 'empty' ? 'logForm.vial.emptyTitle' : 'logForm.vial.expiredTitle',
  );
}

/** "10 ml · 200 mg/ml · Expires 27 Jan" */
export function formatVialLabel(label: VialLabel, today: LocalDate, formatter: Formatter): string {
  const { t, formatNumber, formatNearbyDate } = formatter;
  const { totalMl, totalDoses, expiresAt } = label;
  return joinDetails([
    totalMl === null
      ? t('vials.doseCount', { count: totalDoses ?? 0 })
      : `${formatNumber(totalMl)} ml`,
    formatVialConcentration(label, formatter),
    expiresAt &&
      t(expiresAt < today ? 'vials.expired' : 'vials.expires', {
        date: formatNearbyDate(expiresAt, today, 'dayMonth'),
      }),
  ]);
}

/** `exact` suits a count of doses or pieces, `about` a volume, and `all` open and sealed vials. */
export function formatRunOut(
  { projectedDepletionDate: date }: RunOut,
  { style, today }: { style: 'exact' | 'about' | 'all'; today: LocalDate },
  { t, formatNearbyDate, formatRelativeDate }: Formatter,
): string {
  if (date === null) return t('supplies.runOut.none');
  return t(`supplies.runOut.${style}`, {
    date:
      style === 'exact'
        ? formatRelativeDate(date, today, { isInline: true })
        : formatNearbyDate(date, today, 'dayMonth'),
  });
}

export function formatRoutineRunOut(
  { usableVials, sealedVials }: RoutineStock,
  runOut: RunOut,
  today: LocalDate,
  formatter: Formatter,
): string {
  const singleVialStyle = usableVials[0]?.unit === 'doses' ? 'exact' : 'about';
  const style = usableVials.length + sealedVials.length > 1 ? 'all' : singleVialStyle;
  return formatRunOut(runOut, { style, today }, formatter);
}

/** What became of the last entry's vial, and the two concentrations. Null where neither applies. */
export function formatVialChange(
  { previousVial, concentrations }: VialChange,
  today: LocalDate,
  { t, formatConcentration, formatNearbyDate }: Formatter,
) {
  const expiryDate = previousVial?.state === 'expired' ? previousVial.useByDate : null;
  const expiry =
    expiryDate &&
    t('vials.change.expired', { date: formatNearbyDate(expiryDate, today, 'dayMonth') });
  return {
    previousVial: previousVial?.state === 'empty' ? t('vials.change.empty') : expiry,
    concentrations:
      concentrations &&
      t('vials.change.concentrations', {
        previous: formatConcentration(concentrations.previous),
        next: formatConcentration(concentrations.next),
      }),
  };
}
