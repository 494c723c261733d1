import type { TFunction } from 'i18next';

import { formatDecimal } from '../../domain/input/decimal';
import { hasOwnUnit } from '../../domain/logs/amountUnit';
import { countTimesPerDay, getWeekdays } from '../../domain/schedules/timing';
import type { VialStatus } from '../../domain/supplies/vials';
import type { Compound, PlannedAmount } from '../../types/compound';
import type { InjectionLog } from '../../types/injectionLog';
import type { Timing } from '../../types/schedule';
import type { Site } from '../../types/site';
import type { DateFormatter } from './dateFormatter';
import type { DisplayOptions } from '../i18n/displayOptions';

const SMALLEST_VOLUME_ML = 0.01;
const SMALLEST_UNIT_COUNT = 0.5;

const appendUnit = (amountText: string, unit: string): string =>
  unit === '' || hasOwnUnit(amountText) ? amountText : `${amountText} ${unit}`;

export function createRecordFormatter(t: TFunction, options: DisplayOptions, dates: DateFormatter) {
  const formatNumber = (value: number, fractionDigitCount?: number): string =>
    formatDecimal(value, options.decimalSeparator, fractionDigitCount);

  /** An injected volume without its unit: "0.50" or "< 0.01". */
  const formatVolume = (volumeMl: number): string =>
    volumeMl < SMALLEST_VOLUME_ML
      ? `< ${formatNumber(SMALLEST_VOLUME_ML)}`
      : formatNumber(volumeMl, 2);

  /** A reading on an insulin syringe: "12.5 units" or "< 0.5 units". */
  const formatSyringeUnits = (unitCount: number): string =>
    t('format.syringeUnits', {
      count: unitCount,
      units:
        unitCount < SMALLEST_UNIT_COUNT
          ? `< ${formatNumber(SMALLEST_UNIT_COUNT)}`
          : formatNumber(unitCount),
    });

  const formatConcentration = (concentrationMgPerMl: number): string =>
    `${formatNumber(concentrationMgPerMl)} mg/ml`;

  /** Metric symbols and units from a restored record read the same in every language. */
  const formatUnit = (unit: string): string =>
    unit === 'IU' || unit === 'units' ? t(`format.unit.${unit}`) : unit;

  const formatAmount = ({ amountMg, amountText, unit }: InjectionLog): string =>
    appendUnit(amountMg === null ? amountText : formatNumber(amountMg), formatUnit(unit));

  const formatPlannedAmount = (planned: PlannedAmount | null): string | null =>
    planned?.amountText ? appendUnit(planned.amountText, formatUnit(planned.unit)) : null;

  /** "2 doses left" or "6.20 ml left" */
  const formatVialRemainder = ({ unit, remainingAmount }: VialStatus): string =>
    unit === 'doses'
      ? t('format.dosesLeft', { count: remainingAmount })
      : t('format.mlLeft', { volume: formatNumber(remainingAmount, 2) });

  function formatCompoundName(compound: Compound | null | undefined): string {
    if (compound?.presetKey) return t(`format.preset.${compound.presetKey}`);
    return compound?.name || t('format.unknownCompound');
  }

  function formatSiteName(
    site: Pick<Site, 'name' | 'side' | 'locationKey'> | null | undefined,
  ): string {
    if (!site) return t('format.unknownSite');
    if (site.locationKey) return t(`format.site.${site.locationKey}`);
    return site.side ? t(`sites.nameWithSide.${site.side}`, { name: site.name }) : site.name;
  }

  /** "Mon, Wed and Fri" */
  function formatList(items: string[]): string {
    if (items.length < 2) return items.join('');
    return t('format.listEnd', { items: items.slice(0, -1).join(', '), lastItem: items.at(-1) });
  }

  /** "Weekly", "Every 3.5 days", "Mon and Thu" or "5 days on, 2 off". Null is "As needed". */
  function formatFrequency(timing: Timing | null): string {
    if (!timing) return t('format.frequency.asNeeded');
    const { cycle, intervalHours, longInterval } = timing;
    if (timing.frequency === 'once') return t('format.frequency.once');
    if (longInterval && longInterval.unit !== 'days') {
      return t(`format.frequency.${longInterval.unit}`, { count: longInterval.count });
    }
    const weekdays = getWeekdays(timing);
    if (weekdays)
      return formatList(weekdays.map((weekday) => dates.formatWeekday(weekday, 'short')));
    if (cycle) {
      return t('format.frequency.cycle', {
        count: cycle.onDayCount,
        offDayCount: cycle.offDayCount,
      });
    }
    const intervalDays = intervalHours / 24;
    if (intervalDays === 7) return t('format.frequency.weekly');
    if (intervalDays > 1)
      return t('format.frequency.everyDays', { days: formatNumber(intervalDays) });
    const times = countTimesPerDay(timing);
    if (times > 2) return t('format.frequency.timesDaily', { times });
    return t(times === 2 ? 'format.frequency.twiceDaily' : 'format.frequency.daily');
  }

  return {
    formatNumber,
    formatVolume,
    formatSyringeUnits,
    formatConcentration,
    formatUnit,
    formatAmount,
    formatPlannedAmount,
    formatVialRemainder,
    formatCompoundName,
    formatSiteName,
    formatList,
    formatFrequency,
  };
}
