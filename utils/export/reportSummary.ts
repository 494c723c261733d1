import sumBy from 'lodash/sumBy';

import type { PlanPeriod } from '../../domain/export/planPeriods';
import type { Report, ReportRoutine } from '../../domain/export/report';
import type { ReportSummary } from '../../domain/export/reportSummary';
import type { AmountRun } from '../../domain/logs/amountRuns';
import { getLogDate } from '../../domain/logs/logTimeZone';
import { joinDetails } from '../format/joinDetails';
import { formatAmountRun } from '../format/routineText';
import { renderFigures } from './reportCharts';
import {
  type Cell,
  EMPTY_CELL,
  type Line,
  renderParagraph,
  renderRow,
  renderTable,
} from './reportMarkup';
import { renderObservationTable, renderResultRow } from './reportObservations';
import { describeCompound, describeSchedule, type ReportContext } from './reportRoutines';

/** The last `changeCount` of `changes`, newest first, and the number of earlier ones. */
function describeChanges<Change>(
  changes: Change[],
  changeCount: number,
  toLine: (change: Change) => Line,
  { t }: ReportContext,
): Cell {
  if (changes.length === 0) return EMPTY_CELL;
  const lines = changes.slice(-changeCount).reverse().map(toLine);
  const number = changes.length - lines.length;
  return { lines: number > 0 ? [...lines, ['', t('export.report.earlier', { number })]] : lines };
}

function describeCounts(routine: ReportRoutine, { t }: ReportContext): Cell {
  const { planPeriods, missedSlotKeys, skippedSlotKeys } = routine;
  const plannedCount = sumBy(planPeriods, 'plannedCount');
  if (plannedCount === 0) return EMPTY_CELL;
  const loggedCount = sumBy(planPeriods, 'loggedCount');
  const unloggedLines = [
    missedSlotKeys.length > 0 && t('routinePage.missed', { count: missedSlotKeys.length }),
    skippedSlotKeys.length > 0 && t('routinePage.skipped', { count: skippedSlotKeys.length }),
  ];
  return [
    t('export.report.loggedOfPlanned', { loggedCount, plannedCount }),
    unloggedLines.filter(Boolean).join('\n'),
  ];
}

function renderRoutineRow(routine: ReportRoutine, changeCount: number, context: ReportContext) {
  const { t, timeZone } = context;

  function describePlan(period: PlanPeriod): Line {
    const [frequency, details] = describeSchedule(period, routine.hasSchedule, context);
    return [
      joinDetails([frequency, context.formatPlannedAmount(period.plannedAmount)]),
      joinDetails([t('export.report.from', { date: period.firstDate }), details]),
    ];
  }

  const describeRun = (run: AmountRun): Line => [
    formatAmountRun(run, context),
    t('export.report.from', { date: getLogDate(run.firstLog, timeZone) }),
  ];

  const [name, details] = describeCompound(routine, context);
  const lastLog = routine.logs.at(-1);
  const lastEntry =
    lastLog && t('export.report.lastEntry', { date: getLogDate(lastLog, timeZone) });
  return renderRow([
    [name, [details, lastEntry].filter(Boolean).join('\n')],
    describeChanges(routine.planPeriods, changeCount, describePlan, context),
    describeChanges(routine.amountRuns, changeCount, describeRun, context),
    describeCounts(routine, context),
  ]);
}

/** The first page: the routines with their latest changes, `figures` and the latest results. */
export function renderSummary(
  { routines }: Report,
  { changeCount, resultGroups }: ReportSummary,
  figures: string[],
  context: ReportContext,
): string {
  const { t } = context;
  const columns = [
    { header: t('export.report.column.compound'), widthPercent: 27 },
    { header: t('export.report.column.plan'), widthPercent: 30 },
    { header: t('routinePage.amounts'), widthPercent: 30 },
    { header: t('export.report.column.loggedOfPlanned'), widthPercent: 13 },
  ];
  const routineRows = routines.map((routine) => renderRoutineRow(routine, changeCount, context));
  const results = renderObservationTable(
    { title: t('export.report.latestResults'), header: t('export.report.column.result') },
    resultGroups.map((group) => renderResultRow(group, context)),
    context,
  );
  return `<section class="summary">${renderTable(t('export.report.routines'), columns, routineRows)}
${renderFigures(t('export.report.charts'), figures)}${results}
${renderParagraph(t('export.report.summaryNote'))}</section>`;
}
