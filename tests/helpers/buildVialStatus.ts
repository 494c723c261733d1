import { buildLog, buildVial } from '../../dev/sampleData/recordBuilders';
import { getStockContext } from '../../domain/supplies/stock';
import { getVialStatus } from '../../domain/supplies/vials';
import type { InjectionLog } from '../../types/injectionLog';
import type { OpenedVial } from '../../types/vial';
import { buildContext, toBerlinTimestamp } from './slotFixtures';

/** 2027-01-14 at 12:00 in Berlin. */
export const buildStockContext = (logs: InjectionLog[] = []) =>
  getStockContext(buildContext('01-14 12:00', { logs }));

/** A log of 100 mg in 0.50 ml, taken at `dateTime` (`MM-DD HH:mm`). */
export const buildVialLog = (
  vialId: string,
  dateTime: string,
  fields: Partial<InjectionLog> = {},
) => buildLog({ id: `log-${dateTime}`, vialId, takenAt: toBerlinTimestamp(dateTime), ...fields });

export const buildVialStatus = (fields: Partial<OpenedVial> = {}, logs: InjectionLog[] = []) =>
  getVialStatus(
    { ...buildVial(fields), openedAt: fields.openedAt ?? '2027-01-01' },
    buildStockContext(logs),
  );
