import type { InjectionTiming } from '../../domain/measurements/injectionTiming';
import { formatMeasurementValue } from '../../domain/measurements/measurementValue';
import type { Compound } from '../../types/compound';
import type { Measurement, MeasurementName } from '../../types/measurement';
import type { Formatter } from './formatter';

export const formatMeasurementName = ({ presetKey, name }: MeasurementName, { t }: Formatter) =>
  presetKey ? t(`measurements.preset.${presetKey}`) : name;

/** "712 ng/dl" or "<5 pg/ml" */
export const formatResult = (measurement: Measurement, { decimalSeparator }: Formatter): string =>
  `${formatMeasurementValue(measurement, decimalSeparator)} ${measurement.unit}`.trimEnd();

/** "2 days 23 h after Testosterone cypionate, 70 mg" */
export function describeTiming(
  { log, elapsedMs, dayCount }: InjectionTiming,
  compounds: Compound[],
  formatter: Formatter,
): string {
  const { t } = formatter;
  const injection = {
    name: formatter.formatCompoundName(compounds.find(({ id }) => id === log.compoundId)),
    amount: formatter.formatAmount(log),
  };
  if (elapsedMs === null && dayCount === 0) return t('measurements.timing.sameDay', injection);
  const duration =
    elapsedMs === null
      ? t('format.days', { count: dayCount })
      : formatter.formatDuration(elapsedMs);
  return t('measurements.timing.after', { ...injection, duration });
}
