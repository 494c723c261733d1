import { buildVial } from '../../dev/sampleData/recordBuilders';
import { buildStockContext, buildVialLog } from '../../tests/helpers/buildVialStatus';
import { findVialChange } from './vialChange';
import { listVialStatuses } from './vials';

function findChangeAfterLog(lastVialId) {
  const context = buildStockContext([buildVialLog(lastVialId, '01-04 08:00')]);
  const statuses = listVialStatuses([buildVial({ id: 'A' }), buildVial({ id: 'B' })], context);
  const next = { compoundId: 'compound-1', vialId: 'B', concentrationMgPerMl: 200 };
  return findVialChange(next, statuses, context);
}

test('another vial than that of the last log is a change', () => {
  expect(findChangeAfterLog('A').previousVial.vial.id).toBe('A');
});

test('a vial after a log without one is no change', () => {
  expect(findChangeAfterLog(null)).toBeNull();
});
