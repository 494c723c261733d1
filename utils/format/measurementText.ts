import type { InjectionTiming } from '../../domain/measurements/injectionTiming';
import { formatMeasurementValue } from '../../domain/measurements/measurementValue';
import type { Compound } from '../../types/compound';
import type { Measurement, MeasurementName } from '../../types/measurement';
import type { Note } from '../../types/note';
import { isMeasurement, type Observation } from '../../types/observation';
import type { Formatter } from './formatter';
import { joinDetails } from './joinDetails';

const MAX_TITLE_LENGTH = 48;

export const formatMeasurementName = ({ presetKey, name }: MeasurementName, { t }: Formatter) =>
  presetKey ? t(`measurements.preset.${presetKey}`) : name;

/** "712 ng/dl" or "<5 pg/ml" */
export const formatResult = (measurement: Measurement, { decimalSeparator }: Formatter): string =>
  `${formatMeasurementValue(measurement, decimalSeparator)} ${measurement.unit}`.trimEnd();

/** A longer text stands below a title that names the kind of note. */
export const isTextTitle = ({ text }: Note): boolean =>
  text.length <= MAX_TITLE_LENGTH && !text.includes('\n');

/** "Weight", "Headache · mild" or "Note" */
export function formatObservationTitle(observation: Observation, formatter: Formatter): string {
  if (isMeasurement(observation)) return formatMeasurementName(observation, formatter);
  const { t } = formatter;
  const { kind, text, severity } = observation;
  const kindName = t(`measurements.note.kind.${kind}`);
  const severityName = severity && t(`measurements.note.severity.${severity}`).toLowerCase();
  return isTextTitle(observation)
    ? joinDetails([text, severityName ?? (kind === 'sideEffect' && kindName)])
    : joinDetails([kindName, severityName]);
}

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
