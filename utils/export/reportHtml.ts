import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import { toEpochDay, toWeekday } from '../../domain/time/localTime';
import type { ExportRecords } from '../../domain/export/logExport';
import type { Report } from '../../domain/export/report';
import {
  groupResults,
  listTimings,
  type ReportSummary,
  summarizeReport,
} from '../../domain/export/reportSummary';
import type { TimingSource } from '../../domain/measurements/injectionTiming';
import { findDifferingTimeZone, getLogDate, getLogTime } from '../../domain/logs/logTimeZone';
import { type FractionListener, mapInChunks } from '../../domain/records/mapInChunks';
import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import { createNameLookups } from './exportNames';
import type { Formatter } from '../format/formatter';
import { joinDetails } from '../format/joinDetails';
import { formatZoneName } from '../format/logZoneText';
import { listChartFigures, renderFigures } from './reportCharts';
import { type Cell, renderDocument, renderRow, renderTable } from './reportMarkup';
import { renderNoteRow, renderObservationTable, renderResultRow } from './reportObservations';
import {
  renderPlanChanges,
  renderRoutines,
  renderUnloggedDates,
  type ReportContext,
} from './reportRoutines';
import { renderSummary } from './reportSummary';

function renderSiteUses({ siteUses }: Report, context: ReportContext): string {
  const { t, timeZone } = context;
  const rows = siteUses.map(({ siteId, useCount, lastLog }) =>
    renderRow([
      siteId === null ? t('export.report.noSite') : context.getSiteName(siteId),
      getLogDate(lastLog, timeZone),
      String(useCount),
    ]),
  );
  const columns = [
    { header: t('export.report.column.site'), widthPercent: 69 },
    { header: t('export.report.column.lastUsed'), widthPercent: 19 },
    { header: t('export.report.column.logCount'), widthPercent: 12 },
  ];
  return renderTable(t('export.report.sites'), columns, rows);
}

async function renderLogs(
  { logs }: Report,
  context: ReportContext,
  onProgress?: FractionListener,
): Promise<string> {
  const { t, timeZone } = context;
  const routeNames = { IM: t('format.route.IM'), SC: t('format.route.SC') };
  const unscheduledLabel = t('export.report.unscheduled');

  // Dates stay in ISO form, which reads the same in every country and needs no `Intl` call.
  function renderLog(log: InjectionLog): string {
    const date = getLogDate(log, timeZone);
    const time = getLogTime(log, timeZone);
    const differingTimeZone = findDifferingTimeZone(log, timeZone);
    const zoneName = differingTimeZone && formatZoneName(differingTimeZone, context);
    const weekday = context.formatWeekday(toWeekday(toEpochDay(date)), 'short');
    const volumeDetails = joinDetails([
      log.volumeMl !== null && `${context.formatVolume(log.volumeMl)} ml`,
      log.concentrationMgPerMl !== null && context.formatConcentration(log.concentrationMgPerMl),
    ]);
    const when = log.isTimeKnown ? [`${weekday} ${context.formatTime(time)}`, zoneName] : [weekday];
    const cells: Cell[] = [
      [date, compact(when).join('\n')],
      [context.getCompoundName(log.compoundId), log.slotKey === null ? unscheduledLabel : ''],
      [context.formatAmount(log), volumeDetails],
      [context.getSiteName(log.siteId), log.route ? routeNames[log.route] : ''],
    ];
    return renderRow(cells, log.note);
  }

  const columns = [
    { header: t('export.report.column.date'), widthPercent: 16 },
    { header: t('export.report.column.compound'), widthPercent: 37 },
    { header: t('export.report.column.amount'), widthPercent: 23 },
    { header: t('export.report.column.site'), widthPercent: 24 },
  ];
  const rows = await mapInChunks(logs, renderLog, onProgress);
  return renderTable(t('export.report.logs'), columns, rows);
}

/** Every result, oldest first, unless the first page holds them all. */
async function renderAllResults(
  report: Report,
  summary: ReportSummary,
  source: TimingSource,
  context: ReportContext,
): Promise<string> {
  const { t } = context;
  const results = report.series.flatMap(({ measurements }) => measurements);
  const summaryCount = sumBy(summary.resultGroups, ({ measurements }) => measurements.length);
  if (summaryCount === results.length) return '';
  const rows = await mapInChunks(groupResults(results).reverse(), (measurements) =>
    renderResultRow(
      { measurements, timings: listTimings(measurements[0], report, source) },
      context,
    ),
  );
  const labels = { title: t('export.report.results'), header: t('export.report.column.result') };
  return renderObservationTable(labels, rows, context);
}

async function renderNotes(report: Report, source: TimingSource, context: ReportContext) {
  const { t } = context;
  const rows = await mapInChunks(report.notes, (note) =>
    renderNoteRow(note, listTimings(note, report, source), context),
  );
  const labels = { title: t('export.report.notes'), header: t('export.csvColumn.note') };
  return renderObservationTable(labels, rows, context);
}

type ReportOptions = {
  today: LocalDate;
  hasMissingRecords: boolean;
  onProgress?: FractionListener;
};

export async function createReportHtml(
  report: Report,
  records: ExportRecords & TimingSource,
  formatter: Formatter,
  { today, hasMissingRecords, onProgress }: ReportOptions,
): Promise<string> {
  const context = {
    ...formatter,
    ...createNameLookups(records, formatter),
    compounds: records.compounds,
  };
  const { t, language, timeZone } = formatter;
  const { firstDate, lastDate, compoundId } = report.filter;
  const formatDate = (date: LocalDate) => formatter.formatDate(date, 'dayMonthYear');
  const subtitle = joinDetails([
    t('export.report.period', { firstDate: formatDate(firstDate), lastDate: formatDate(lastDate) }),
    compoundId === null ? t('export.allCompounds') : context.getCompoundName(compoundId),
    t('export.logCount', { count: report.logs.length }),
  ]);
  const notes = [t('export.report.source', { date: formatDate(today), timeZone })];
  if (hasMissingRecords) notes.push(t('export.report.missingRecords'));

  const figures = listChartFigures(report, records.logIndex, context);
  const summary = summarizeReport(report, figures.length, records);
  const sections = [
    renderSummary(report, summary, figures.slice(0, summary.chartCount), context),
    renderFigures(t('export.report.moreCharts'), figures.slice(summary.chartCount)),
    await renderAllResults(report, summary, records, context),
    await renderNotes(report, records, context),
    renderRoutines(report.routines, context),
    renderPlanChanges(report.routines, context),
    renderUnloggedDates(report.routines, context),
    renderSiteUses(report, context),
    await renderLogs(report, context, onProgress),
  ];
  const heading = { language, title: t('export.report.title'), subtitle, notes };
  return renderDocument(heading, sections.join(''));
}
