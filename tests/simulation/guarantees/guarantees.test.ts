import { createRandom } from '../../../dev/sampleData/random';
import { startStoreWithRecords } from '../../helpers/startStoreWithRecords';
import { getRunCount } from '../runCount';
import { observeApp } from './appDriver';
import { listViolations } from './checks';
import type { Action, Step } from './observation';
import { addRoutine, performRandomAction, SCHEDULE_KINDS } from './userActions';
import { toWallClock } from './wallClock';

const STEP_COUNT = 50;
/** Consecutive seeds of the generator start with similar numbers. */
const SEED_STRIDE = 7919;

const CASES = Array.from({ length: getRunCount(2) }, () => Object.keys(SCHEDULE_KINDS))
  .flat()
  .map((kind, index) => ({ kind, seed: index + 1 }));

const describeStep = ({ type, description = '', after }: Step) =>
  `${toWallClock(after.nowMs, after.timeZone)} ${type} ${description}`;

test.each(CASES)(
  'the guarantees hold after every step: $kind, seed $seed',
  async ({ kind, seed }) => {
    const random = createRandom(seed * SEED_STRIDE);
    const store = await startStoreWithRecords({ schedules: [] });
    const steps: Step[] = [];
    let view = observeApp(store);

    async function recordStep(action: Action): Promise<string[]> {
      await store.waitUntilIdle();
      const before = view;
      view = observeApp(store);
      steps.push({ ...action, before, after: view });
      return listViolations(steps);
    }

    let violations = await recordStep(await addRoutine({ store, random, view, steps }, kind));
    while (violations.length === 0 && steps.length < STEP_COUNT) {
      violations = await recordStep(await performRandomAction({ store, random, view, steps }));
    }

    // A failure lists the steps that led to it.
    expect(violations.length > 0 ? [...violations, ...steps.map(describeStep)] : []).toEqual([]);
  },
);
