import uniq from 'lodash/uniq';

import { isPlaceholderCompound } from '../../domain/compounds/placeholderCompounds';
import type { RecentWeeks, RoutineDuration } from '../../domain/history/routineProgress';
import type { AmountRun } from '../../domain/logs/amountRuns';
import { getLogDate } from '../../domain/logs/logTimeZone';
import type { Compound } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import type { Formatter } from './formatter';
import { joinDetails } from './joinDetails';

/** "200 mg/ml · IM · 1 ml syringe" or "Peptide" */
function formatCompoundDetails(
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

/** The compound's details, and the schedule's end date where it has one. */
export const formatRoutineDetails = (
  { compound, schedule }: { compound: Compound; schedule: Schedule | null },
  today: LocalDate,
  formatter: Formatter,
): string =>
  joinDetails([
    formatCompoundDetails(compound, formatter),
    schedule?.endDate &&
      schedule.frequency !== 'once' &&
      formatter.t('routines.card.endsOn', {
        date: formatter.formatNearbyDate(schedule.endDate, today, 'dayMonth'),
      }),
  ]);

/** "Week 37" while the routine runs, and "37 weeks" after it. */
export const formatRoutineDuration = (
  { lastDate, weekCount }: RoutineDuration,
  { t }: Formatter,
) =>
  lastDate
    ? t('routinePage.weekCount', { count: weekCount })
    : t('routinePage.week', { number: weekCount });

/** "23 of 24 logged", "23 of 24 logged · 2 more" or, with nothing planned, "2 logged". */
export function formatRecentCounts(weeks: RecentWeeks, { t }: Formatter): string {
  const { loggedCount, plannedCount, unscheduledCount } = weeks;
  if (plannedCount === 0) return t('routinePage.logged', { count: unscheduledCount });
  return joinDetails([
    t('routinePage.loggedOfPlanned', { loggedCount, plannedCount }),
    unscheduledCount > 0 && t('routinePage.unscheduled', { number: unscheduledCount }),
  ]);
}

/** "2.5 mg × 4" */
export const formatAmountRun = ({ firstLog, logCount }: AmountRun, { formatAmount }: Formatter) =>
  `${formatAmount(firstLog)} × ${logCount}`;

/** "4 Jan – 11 Jan", or one date. */
export const formatAmountRunDates = (
  { firstLog, lastLog }: AmountRun,
  today: LocalDate,
  { formatNearbyDate, timeZone }: Formatter,
): string =>
  uniq([firstLog, lastLog].map((log) => getLogDate(log, timeZone)))
    .map((date) => formatNearbyDate(date, today, 'dayMonth'))
    .join(' – ');
