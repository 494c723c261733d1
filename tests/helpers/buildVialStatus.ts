import { buildVial } from '../../dev/sampleData/recordBuilders';
import { createLogIndex } from '../../domain/logs/logIndex';
import { getVialStatus } from '../../domain/supplies/vials';
import type { Vial } from '../../types/vial';

/** The status on 2027-01-14 of a vial that has no logs. */
export const buildVialStatus = (fields: Partial<Vial> = {}) =>
  getVialStatus(buildVial(fields), createLogIndex([]), '2027-01-14');
