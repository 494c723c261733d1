import {
  type ExportFilter,
  type ExportFormat,
  listExportedLogs,
} from '../../domain/export/logExport';
import { createReport } from '../../domain/export/report';
import { createLogCsv } from '../../utils/export/logCsv';
import { createReportHtml } from '../../utils/export/reportHtml';
import { isBlocking } from '../persistence/storageProblems';
import { type FractionListener, yieldToUi } from '../../domain/records/mapInChunks';
import { selectSlotContext, selectToday } from '../selectors';
import type { StoreContext } from '../storeContext';
import type { LockActions } from './lockActions';
import { shareFile } from './shareFile';

/** The name holds no compound, because it shows in share sheets and file lists. */
const getBaseName = ({ firstDate, lastDate }: ExportFilter): string =>
  `pinwheel-${firstDate}-${lastDate}`;

export function createExportActions(context: StoreContext, lockActions: LockActions) {
  const { files, telemetry } = context.services;

  async function shareCsv(filter: ExportFilter, onProgress?: FractionListener) {
    const state = context.getCurrentState();
    const logs = listExportedLogs(filter, state);
    const text = await createLogCsv(logs, state, context.getFormatter(), onProgress);
    const baseName = getBaseName(filter);
    await shareFile(lockActions, () => files.shareTextFile({ baseName, type: 'csv', text }));
  }

  async function sharePdf(filter: ExportFilter, onProgress?: FractionListener) {
    const state = context.getCurrentState();
    const report = createReport(filter, state, selectSlotContext(state));
    const html = await createReportHtml(report, state, context.getFormatter(), {
      today: selectToday(state),
      hasMissingRecords: state.storageProblems.some(isBlocking),
      onProgress,
    });
    await shareFile(lockActions, () => files.sharePdf({ baseName: getBaseName(filter), html }));
  }

  async function exportLogs(
    format: ExportFormat,
    filter: ExportFilter,
    onProgress?: FractionListener,
  ): Promise<void> {
    // Reading the logs of a long period takes a moment, so the progress is drawn first.
    await yieldToUi();
    await (format === 'csv' ? shareCsv : sharePdf)(filter, onProgress);
    telemetry.track('export_created', { format });
  }

  return { exportLogs };
}
