import type { ResultGroup } from '../../domain/export/reportSummary';
import { getLogDate, getLogTime } from '../../domain/logs/logTimeZone';
import type { InjectionTiming } from '../../domain/measurements/injectionTiming';
import type { Measurement } from '../../types/measurement';
import type { Note } from '../../types/note';
import type { RecordTime } from '../../types/recordTime';
import { joinDetails } from '../format/joinDetails';
import { describeTiming, formatMeasurementName, formatResult } from '../format/measurementText';
import { type Cell, EMPTY_CELL, renderRow, renderTable } from './reportMarkup';
import type { ReportContext } from './reportRoutines';

function describeTime(record: RecordTime, { timeZone, formatTime }: ReportContext): Cell {
  const time = getLogTime(record, timeZone);
  return { lines: [[getLogDate(record, timeZone), record.isTimeKnown ? formatTime(time) : '']] };
}

const describeResult = (measurement: Measurement, context: ReportContext): string =>
  joinDetails([formatMeasurementName(measurement, context), formatResult(measurement, context)]);

const describeTimings = (timings: InjectionTiming[], context: ReportContext): Cell =>
  timings.map((timing) => describeTiming(timing, context.compounds, context)).join('\n') ||
  EMPTY_CELL;

export const renderResultRow = ({ measurements, timings }: ResultGroup, context: ReportContext) =>
  renderRow([
    describeTime(measurements[0], context),
    measurements.map((measurement) => describeResult(measurement, context)).join('\n'),
    describeTimings(timings, context),
  ]);

export function renderNoteRow(note: Note, timings: InjectionTiming[], context: ReportContext) {
  const { t } = context;
  const { kind, severity, text } = note;
  const details = joinDetails([
    kind === 'sideEffect' && t('measurements.note.kind.sideEffect'),
    severity && t(`measurements.note.severity.${severity}`),
  ]);
  return renderRow([
    describeTime(note, context),
    [text, details],
    describeTimings(timings, context),
  ]);
}

/** Empty without `rows`. */
export function renderObservationTable(
  { title, header }: { title: string; header: string },
  rows: string[],
  { t }: ReportContext,
): string {
  const columns = [
    { header: t('export.report.column.date'), widthPercent: 20 },
    { header, widthPercent: 32 },
    { header: t('export.report.column.timing'), widthPercent: 48 },
  ];
  return rows.length > 0 ? renderTable(title, columns, rows) : '';
}
