import { buildVial } from '../../dev/sampleData/recordBuilders';
import { createLogIndex } from '../../domain/logIndex';
import { getVialStatus } from '../../domain/vials';
import type { Vial } from '../../types/vial';

/** The status on 2027-01-14 of a vial that has no logs. */
export const buildVialStatus = (fields: Partial<Vial> = {}) =>
  getVialStatus(buildVial(fields), createLogIndex([]), '2027-01-14');
