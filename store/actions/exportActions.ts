import {
  type ExportFilter,
  type ExportFormat,
  listExportedLogs,
  listInPeriod,
} from '../../domain/export/logExport';
import { createReport } from '../../domain/export/report';
import { createLogCsv } from '../../utils/export/logCsv';
import { createObservationCsv } from '../../utils/export/observationCsv';
import { createReportHtml } from '../../utils/export/reportHtml';
import { isBlocking } from '../persistence/storageProblems';
import { type FractionListener, yieldToUi } from '../../domain/records/mapInChunks';
import { selectObservations } from '../measurementSelectors';
import { selectSlotContext, selectToday } from '../selectors';
import type { StoreContext } from '../storeContext';
import type { LockActions } from './lockActions';
import { shareFile } from './shareFile';

/** The name holds no compound, because it shows in share sheets and file lists. */
const getBaseName = ({ firstDate, lastDate }: ExportFilter): string =>
  `pinwheel-${firstDate}-${lastDate}`;

export function createExportActions(context: StoreContext, lockActions: LockActions) {
  const { telemetry } = context.services;

  function createCsvText(filter: ExportFilter, onProgress?: FractionListener) {
    const state = context.getCurrentState();
    const logs = listExportedLogs(filter, state);
    return createLogCsv(logs, state, context.getFormatter(), onProgress);
  }

  function createObservationText(filter: ExportFilter, onProgress?: FractionListener) {
    const state = context.getCurrentState();
    const observations = listInPeriod(selectObservations(state), filter, state.displayTimeZone);
    return createObservationCsv(observations, state, context.getFormatter(), onProgress);
  }

  function createPdfHtml(filter: ExportFilter, onProgress?: FractionListener) {
    const state = context.getCurrentState();
    const report = createReport(
      filter,
      { ...state, observations: selectObservations(state) },
      selectSlotContext(state),
    );
    return createReportHtml(report, state, context.getFormatter(), {
      today: selectToday(state),
      hasMissingRecords: state.storageProblems.some(isBlocking),
      onProgress,
    });
  }

  const files = {
    csv: { type: 'csv', nameSuffix: '', createText: createCsvText },
    observationCsv: { type: 'csv', nameSuffix: '-measurements', createText: createObservationText },
    pdf: { type: 'pdf', nameSuffix: '', createText: createPdfHtml },
  } as const;

  async function exportLogs(
    format: ExportFormat,
    filter: ExportFilter,
    onProgress?: FractionListener,
  ): Promise<void> {
    const { type, nameSuffix, createText } = files[format];
    const isShared = await shareFile(context, lockActions, async () => {
      // Reading the logs of a long period takes a moment, so the progress is drawn first.
      await yieldToUi();
      const text = await createText(filter, onProgress);
      return { baseName: getBaseName(filter) + nameSuffix, type, text };
    });
    if (isShared) telemetry.track('export_created', { format: type });
  }

  return { exportLogs };
}
