import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { HOUR_MS } from '../../constants/time';
import { createIdGenerator } from '../../dev/fakeIds';
import { buildHormone, buildLog, buildTiming } from '../../dev/sampleData/recordBuilders';
import { planRestore } from '../../domain/backup/backupMerge';
import { DEFAULT_MERGE_CHOICES } from '../../domain/backup/merge/mergeRecords';
import { COLLECTIONS, mapCollections } from '../../domain/records/collections';
import { toTimestamp } from '../../domain/time/localTime';
import { selectSlotContext } from '../../store/selectors';
import { shareBackup } from './backupSteps';
import type { PrepareOptions } from './prepareServices';
import { startStore } from './startStore';

const TASK_DURATION_MS = 500;

let phoneCount = 0;

/** A store without records on Thursday 2027-01-14 at 07:20 in Berlin, with ids of its own. */
export async function startPhone(timestamp?: string, options: PrepareOptions = {}) {
  const store = await startStore({
    scenario: 'empty',
    permission: 'granted',
    seed(services) {
      services.generateId = createIdGenerator(++phoneCount);
      if (timestamp) services.clock.setTime(timestamp);
    },
    ...options,
  });
  return toPhone(store);
}

export function toPhone(store: Awaited<ReturnType<typeof startStore>>) {
  const { actions, getState, services } = store;
  const findSchedule = (compoundId = 'compound-1') =>
    getState().schedules.find((item) => item.compoundId === compoundId && !item.archivedAt);

  /** Runs the timers with which `task` yields to the UI, which would otherwise take real time. */
  const finishTask = async (task) =>
    (await Promise.all([task, store.runTimers(TASK_DURATION_MS)]))[0];

  return {
    ...store,
    finishTask,
    findSchedule,

    /** Weekly on Thursday at 08:00 from 2027-01-14, unless `timing` differs. */
    addRoutine: ({ defaultAmount = '', ...compound } = {}, timing = {}) =>
      actions.addRoutine(
        { ...buildHormone(compound), defaultAmount },
        buildTiming({ firstDate: '2027-01-14', ...timing }),
      ),

    /** Logs now, for the compound's slot of `slotDate` if one is given. */
    saveLog: (slotDate: string | null, { compoundId = 'compound-1', ...fields } = {}) =>
      actions.saveLogs([
        {
          input: buildLog({
            compoundId,
            scheduleId: slotDate && findSchedule(compoundId).id,
            slotKey: slotDate && `${slotDate}#0`,
            takenAt: toTimestamp(services.clock.getNowMs()),
            ...fields,
          }),
        },
      ]),

    /** An hour passes afterwards, so that a later change has a later time. */
    async makeBackup() {
      const backup = await finishTask(shareBackup(store));
      await store.advanceTime(HOUR_MS);
      return backup;
    },

    planRestore: (backup) => planRestore(getState(), backup, selectSlotContext(getState())),

    async restore(backup, choices = {}) {
      await finishTask(
        actions.restoreBackup(backup, undefined, { ...DEFAULT_MERGE_CHOICES, ...choices }),
      );
      await store.waitUntilIdle();
    },

    undo: () => finishTask(actions.undoLastMerge()),

    /** The records by id, without the fields that each phone maintains for itself. */
    listRecords: () =>
      mapCollections((name) => {
        const { getId, localFields = {}, bookkeepingFields = [] } = COLLECTIONS[name];
        const appFields = [...Object.keys(localFields), ...bookkeepingFields];
        return sortBy(getState()[name], getId).map((record) => omit(record, appFields));
      }),
  };
}
