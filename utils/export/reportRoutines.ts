import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { PlanPeriod } from '../../domain/export/planPeriods';
import type { ReportRoutine } from '../../domain/export/report';
import { getSlotDate } from '../../domain/schedules/slots';
import type { Compound } from '../../types/compound';
import type { Formatter } from '../format/formatter';
import { joinDetails } from '../format/joinDetails';
import { listScheduleOptions } from '../format/scheduleText';
import type { createNameLookups } from './exportNames';
import {
  type Cell,
  EMPTY_CELL,
  type Line,
  renderParagraph,
  renderRow,
  renderTable,
} from './reportMarkup';

export type ReportContext = Formatter &
  ReturnType<typeof createNameLookups> & { compounds: Compound[] };

/** The concentrations and routes are those of the period's logs, not today's defaults. */
export function describeCompound({ compound, logs }: ReportRoutine, context: ReportContext): Line {
  const concentrations = compact(uniq(logs.map((log) => log.concentrationMgPerMl)));
  const routes = compact(uniq(logs.map((log) => log.route)));
  const details = joinDetails([
    context.t('export.logCount', { count: logs.length }),
    concentrations.map(context.formatConcentration).join(', '),
    routes.map((route) => context.t(`format.route.${route}`)).join(', '),
  ]);
  return [context.getCompoundName(compound.id), details];
}

export function describeSchedule(
  period: PlanPeriod,
  hasSchedule: boolean,
  context: ReportContext,
): Line {
  const { t, formatFrequency, formatList, formatTime } = context;
  const { revision, isFollowedByPause } = period;
  if (!revision) return [hasSchedule ? t('export.report.unscheduled') : formatFrequency(null), ''];
  const { reminderTime, extraReminderTimes } = revision;
  // A frequency such as "Mon and Thu" does not say that each of those days has several injections.
  const details = joinDetails([
    extraReminderTimes.length > 0 &&
      formatList([reminderTime, ...extraReminderTimes].sort().map(formatTime)),
    ...listScheduleOptions(revision, context),
    isFollowedByPause && t('export.report.thenPaused'),
  ]);
  return [formatFrequency(revision), details];
}

/** One row for each schedule and planned amount that applied. The first names the compound. */
function renderRoutineRows(routine: ReportRoutine, context: ReportContext): string[] {
  const { t } = context;
  return routine.planPeriods.map((period, index) => {
    const { firstDate, lastDate, plannedAmount, loggedCount, plannedCount } = period;
    return renderRow([
      index === 0 ? describeCompound(routine, context) : '',
      firstDate === lastDate ? firstDate : `${firstDate} –\n${lastDate}`,
      describeSchedule(period, routine.hasSchedule, context),
      context.formatPlannedAmount(plannedAmount) ?? EMPTY_CELL,
      plannedCount ? t('export.report.loggedOfPlanned', { loggedCount, plannedCount }) : EMPTY_CELL,
    ]);
  });
}

export function renderRoutines(routines: ReportRoutine[], context: ReportContext): string {
  const { t } = context;
  const columns = [
    { header: t('export.report.column.compound'), widthPercent: 32 },
    { header: t('export.report.column.dates'), widthPercent: 16 },
    { header: t('export.report.column.schedule'), widthPercent: 19 },
    { header: t('export.report.column.plannedAmount'), widthPercent: 16 },
    { header: t('export.report.column.loggedOfPlanned'), widthPercent: 17 },
  ];
  const rows = routines.flatMap((routine) => renderRoutineRows(routine, context));
  return (
    renderTable(t('export.report.plans'), columns, rows) +
    renderParagraph(t('export.report.routinesNote'))
  );
}

/** Empty where no planned amount changed in the period. */
export function renderPlanChanges(routines: ReportRoutine[], context: ReportContext): string {
  const { t, formatPlannedAmount } = context;
  const rows = routines.flatMap(({ compound, planChanges }) =>
    planChanges.map(({ startDate, previous, next }, index) =>
      renderRow([
        index === 0 ? context.getCompoundName(compound.id) : '',
        startDate,
        formatPlannedAmount(previous) ?? EMPTY_CELL,
        formatPlannedAmount(next) ?? EMPTY_CELL,
      ]),
    ),
  );
  const columns = [
    { header: t('export.report.column.compound'), widthPercent: 32 },
    { header: t('plan.report.startDate'), widthPercent: 16 },
    { header: t('plan.report.previous'), widthPercent: 19 },
    { header: t('export.report.column.plannedAmount'), widthPercent: 33 },
  ];
  return rows.length ? renderTable(t('plan.report.title'), columns, rows) : '';
}

/** A day with two such injections is listed twice. Empty where nothing was missed or skipped. */
export function renderUnloggedDates(routines: ReportRoutine[], context: ReportContext): string {
  const { t } = context;
  const toCell = (slotKeys: string[]): Cell =>
    slotKeys.length ? { items: slotKeys.map(getSlotDate) } : EMPTY_CELL;
  const rows = routines
    .filter(({ missedSlotKeys, skippedSlotKeys }) => missedSlotKeys[0] ?? skippedSlotKeys[0])
    .map(({ compound, missedSlotKeys, skippedSlotKeys }) =>
      renderRow([
        context.getCompoundName(compound.id),
        toCell(missedSlotKeys),
        toCell(skippedSlotKeys),
      ]),
    );
  const columns = [
    { header: t('export.report.column.compound'), widthPercent: 32 },
    { header: t('export.report.column.missed'), widthPercent: 35 },
    { header: t('export.report.column.skipped'), widthPercent: 33 },
  ];
  return rows.length ? renderTable(t('export.report.unlogged'), columns, rows) : '';
}
