import memoize from 'lodash/memoize';

import { U100_SCALE_NAME } from '../../constants/syringes';
import {
  type CsvCell,
  serializeCsv,
  toOffsetTimestamp,
  toRecordTimeCell,
} from '../../domain/export/csv';
import { formatDecimal } from '../../domain/input/decimal';
import type { ExportRecords } from '../../domain/export/logExport';
import { hasOwnUnit } from '../../domain/logs/amountUnit';
import { getLogTimeZone } from '../../domain/logs/logTimeZone';
import { getSlotTiming } from '../../domain/schedules/countedDays';
import { getSlotDate, getSlotIndex } from '../../domain/schedules/slots';
import type { FractionListener } from '../../domain/records/mapInChunks';
import { isOpened } from '../../domain/supplies/vials';
import type { InjectionLog } from '../../types/injectionLog';
import { createNameLookups } from './exportNames';
import type { Formatter } from '../format/formatter';

/** The second slot of a day is written `2027-01-04 (2)`. */
function formatSlotKey(slotKey: string): string {
  const date = getSlotDate(slotKey);
  const index = getSlotIndex(slotKey);
  return index === 0 ? date : `${date} (${index + 1})`;
}

/** One cell for each field of a log except its id. `isTimeKnown` is part of `takenAt`. */
function createCellGetters(records: ExportRecords, formatter: Formatter) {
  const { t, timeZone } = formatter;
  const { getCompoundName, getSiteName } = createNameLookups(records, formatter);
  const formatFrequency = memoize(formatter.formatFrequency);
  const formatUnit = memoize(formatter.formatUnit);
  const routeNames = { IM: t('format.route.IM'), SC: t('format.route.SC') };
  const unknownName = t('export.unknownRecord');

  const formatInstant = (log: InjectionLog, field: 'createdAt' | 'updatedAt') =>
    toOffsetTimestamp(log[field], getLogTimeZone(log, timeZone));

  const vialsById = new Map(records.vials.filter(isOpened).map((vial) => [vial.id, vial]));
  const getVialName = memoize((vialId: string) => {
    const vial = vialsById.get(vialId);
    if (!vial) return unknownName;
    return vial.totalDoses === null
      ? t('export.mlVial', {
          volume: formatDecimal(vial.totalMl, formatter.decimalSeparator),
          date: vial.openedAt,
        })
      : t('export.doseVial', { count: vial.totalDoses, date: vial.openedAt });
  });

  /** The frequency that applied to the log's slot, which a later edit does not change. */
  function getScheduleName({ scheduleId, slotKey }: InjectionLog): string | null {
    if (scheduleId === null || slotKey === null) return null;
    const schedule = records.schedules.find(({ id }) => id === scheduleId);
    if (!schedule) return unknownName;
    return formatFrequency(getSlotTiming(schedule, slotKey));
  }

  return {
    takenAt: (log) => toRecordTimeCell(log, timeZone),
    compoundId: (log) => getCompoundName(log.compoundId),
    amountText: (log) => log.amountText,
    unit: (log) => (hasOwnUnit(log.amountText) ? '' : formatUnit(log.unit)),
    amountMg: (log) => log.amountMg,
    concentrationMgPerMl: (log) => log.concentrationMgPerMl,
    volumeMl: (log) => log.volumeMl,
    route: (log) => log.route && routeNames[log.route],
    syringeMl: (log) => log.syringeMl,
    siteId: (log) => getSiteName(log.siteId),
    vialId: (log) => log.vialId && getVialName(log.vialId),
    scheduleId: getScheduleName,
    slotKey: (log) => log.slotKey && formatSlotKey(log.slotKey),
    note: (log) => log.note,
    createdAt: (log) => formatInstant(log, 'createdAt'),
    updatedAt: (log) => formatInstant(log, 'updatedAt'),
    deadSpaceMl: (log) => log.deadSpaceMl || null,
    timeZone: (log) => log.timeZone,
    syringeScale: (log) => (log.syringeScale === 'u100' ? U100_SCALE_NAME : null),
  } satisfies Record<
    Exclude<keyof InjectionLog, 'id' | 'isTimeKnown'>,
    (log: InjectionLog) => CsvCell
  >;
}

export function createLogCsv(
  logs: readonly InjectionLog[],
  records: ExportRecords,
  formatter: Formatter,
  onProgress?: FractionListener,
): Promise<string> {
  const cellGetters = createCellGetters(records, formatter);
  const fields = Object.keys(cellGetters) as (keyof typeof cellGetters)[];
  const columns = fields.map((field) => ({
    header: formatter.t(`export.csvColumn.${field}`),
    getCell: cellGetters[field],
  }));
  return serializeCsv(columns, logs, formatter.decimalSeparator, onProgress);
}
