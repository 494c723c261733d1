import * as v from 'valibot';

import { type FractionListener, mapInChunks } from '../../records/mapInChunks';
import { findAmountMg, findConcentration } from '../cells/amountCell';
import { toKnownTime } from '../cells/rowTime';
import { assertRowCount } from '../importError';
import {
  type ImportContext,
  type ImportRow,
  NO_SYRINGE,
  omitRow,
  type RowPosition,
} from '../importRow';
import { toNameKey } from '../vocabulary';
import { TextSchema } from './textSchema';

const STOCK_EVENT_TYPES = ['OUT_OF_STOCK', 'EXPIRATION_DATE', 'REFILL'];

export const MedTimerBackupSchema = v.object({ events: v.object({ list: v.array(v.unknown()) }) });

const EventSchema = v.object({
  medicineName: TextSchema,
  amount: TextSchema,
  status: v.string(),
  processedTimestamp: v.number(),
  reminderType: TextSchema,
  notes: TextSchema,
});

function readEvent(value: unknown, position: RowPosition, context: ImportContext): ImportRow {
  const { success, output: event } = v.safeParse(EventSchema, value);
  if (!success) return omitRow(position, 'malformed');
  const { medicineName, amount, processedTimestamp } = event;
  if (STOCK_EVENT_TYPES.includes(event.reminderType)) {
    return omitRow(position, 'notInjection', medicineName);
  }
  if (toNameKey(event.status) !== 'taken') return omitRow(position, 'notTaken', medicineName);
  if (processedTimestamp <= 0) return omitRow(position, 'noDate');
  const time = toKnownTime(processedTimestamp * 1000, context);
  if (!time) return omitRow(position, 'futureDate');
  if (amount === '') return omitRow(position, 'noAmount');
  return {
    type: 'injection',
    position,
    time,
    compoundName: medicineName,
    isHormone: null,
    amountText: amount,
    unit: '',
    amountMg: findAmountMg(amount, '', null),
    concentrationMgPerMl: findConcentration(amount),
    route: null,
    ...NO_SYRINGE,
    siteName: '',
    note: event.notes,
  };
}

export function readMedTimerBackup(
  { events }: v.InferOutput<typeof MedTimerBackupSchema>,
  context: ImportContext,
  onProgress?: FractionListener,
): Promise<ImportRow[]> {
  assertRowCount(events.list.length);
  return mapInChunks(
    events.list,
    (event, index) => readEvent(event, { sheetName: null, rowNumber: index + 1 }, context),
    onProgress,
  );
}
