import {
  type CsvCell,
  serializeCsv,
  toOffsetTimestamp,
  toRecordTimeCell,
} from '../../domain/export/csv';
import { getLogTimeZone } from '../../domain/logs/logTimeZone';
import { listInjectionTimings, type TimingSource } from '../../domain/measurements/injectionTiming';
import { formatMeasurementValue } from '../../domain/measurements/measurementValue';
import type { FractionListener } from '../../domain/records/mapInChunks';
import type { Compound } from '../../types/compound';
import type { Measurement } from '../../types/measurement';
import type { Note } from '../../types/note';
import { isMeasurement, type Observation } from '../../types/observation';
import type { Formatter } from '../format/formatter';
import { describeTiming, formatMeasurementName } from '../format/measurementText';

type GetCell<Item> = (item: Item) => CsvCell;

const readMeasurement =
  (getCell: GetCell<Measurement>): GetCell<Observation> =>
  (observation) =>
    isMeasurement(observation) ? getCell(observation) : null;

const readNote =
  (getCell: GetCell<Note>): GetCell<Observation> =>
  (observation) =>
    isMeasurement(observation) ? null : getCell(observation);

/** One row for each measurement and note. */
export function createObservationCsv(
  observations: readonly Observation[],
  source: TimingSource & { compounds: Compound[] },
  formatter: Formatter,
  onProgress?: FractionListener,
): Promise<string> {
  const { t, timeZone, decimalSeparator } = formatter;
  const readInstant = (field: 'createdAt' | 'updatedAt') => (observation: Observation) =>
    toOffsetTimestamp(observation[field], getLogTimeZone(observation, timeZone));
  const getKind = (observation: Observation) =>
    isMeasurement(observation)
      ? t('measurements.kind.MeasurementForm')
      : t(`measurements.note.kind.${observation.kind}`);
  const getTiming = (observation: Observation) =>
    listInjectionTimings(observation, source)
      .map((timing) => describeTiming(timing, source.compounds, formatter))
      .join('\n');

  const columns: [string, GetCell<Observation>][] = [
    [t('export.csvColumn.takenAt'), (observation) => toRecordTimeCell(observation, timeZone)],
    [t('measurements.csv.kind'), getKind],
    [
      t('measurements.form.name'),
      readMeasurement((item) => formatMeasurementName(item, formatter)),
    ],
    [
      t('measurements.form.value'),
      readMeasurement((item) => formatMeasurementValue(item, decimalSeparator)),
    ],
    [t('export.csvColumn.unit'), readMeasurement(({ unit }) => unit)],
    [t('export.csvColumn.note'), readNote(({ text }) => text)],
    [
      t('measurements.note.severityLabel'),
      readNote(({ severity }) => severity && t(`measurements.note.severity.${severity}`)),
    ],
    [t('measurements.timing.label'), getTiming],
    [t('export.csvColumn.createdAt'), readInstant('createdAt')],
    [t('export.csvColumn.updatedAt'), readInstant('updatedAt')],
    [t('export.csvColumn.timeZone'), (observation) => observation.timeZone],
  ];
  return serializeCsv(
    columns.map(([header, getCell]) => ({ header, getCell })),
    observations,
    decimalSeparator,
    onProgress,
  );
}
