// The model shares no code with domain/. It keeps volumes in hundredths of a ml and times in hours.

import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';

import { HOUR_MS } from '../../constants/time';
import { buildLog, buildVial } from '../../dev/sampleData/recordBuilders';
import {
  selectRoutineStocks,
  selectSupplyStatuses,
  selectVialStatuses,
} from '../../store/stockSelectors';
import { startStoreWithRecords } from '../helpers/startStoreWithRecords';
import { getRunCount } from './runCount';

const START_MS = Date.parse('2027-01-14T06:20:00.000Z');
const FREE_VIAL_COUNT = 2;

const vialIndex = fc.nat(5);
const logId = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const concentration = fc.constantFrom(100, 200, 250);
const total = fc.constantFrom(100, 300, 500);
const createCommand = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const commandArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: createCommand('saveLog', {
      logId,
      vialIndex,
      amountMg: fc.constantFrom(30, 50, 100),
      deadSpace: fc.constantFrom(0, 8),
      hoursAgo: fc.constantFrom(0, 0, 0, 2.5, 9.5),
    }),
  },
  createCommand('deleteLog', { logId }),
  createCommand('correctVial', { vialIndex, amount: fc.constantFrom(0, 30, 95) }),
  createCommand('editVial', { vialIndex, total, concentration, correctsLogs: fc.boolean() }),
  createCommand('addRefill', { count: fc.integer({ min: 1, max: 3 }), total, concentration }),
  createCommand('openNextVial'),
  createCommand('correctSupply', { count: fc.nat(12) }),
  createCommand('editSupply', { countPerInjection: fc.integer({ min: 1, max: 3 }) }),
);

const toVolume = (amountMg, mgPerMl) => (amountMg * 100) / mgPerMl;

function recountVial(vial, { logs }) {
  const { amount, hour } = vial.reading ?? { amount: vial.total, hour: -Infinity };
  const laterLogs = [...logs.values()].filter((log) => log.vial === vial && log.hour > hour);
  const used = laterLogs.reduce((sum, log) => sum + log.volume + log.deadSpace, 0);
  return Math.min(vial.total, Math.max(0, amount - used));
}

function recountSupply({ supply, logs }) {
  const laterLogs = [...logs.values()].filter(({ hour }) => hour > supply.hour);
  return Math.max(0, supply.count - laterLogs.length * supply.countPerInjection);
}

/** Whether `vial` holds less than its last log drew, and a later log came from another vial. */
function isResidue(vial, model) {
  const logs = [...model.logs.values()].sort((first, second) => first.hour - second.hour);
  const lastLog = logs.findLast((log) => log.vial === vial);
  const hasLaterLog = lastLog && logs.at(-1).hour > lastLog.hour;
  return hasLaterLog && recountVial(vial, model) < lastLog.volume + lastLog.deadSpace;
}

const countVialsInUse = (model) =>
  model.vials.filter((vial) => recountVial(vial, model) > 0 && !isResidue(vial, model)).length;

/** Expects a refusal, and restores the model, where `changeModel` puts a third vial in use. */
async function applyWithinLimit(model, runAction, changeModel) {
  const countBefore = countVialsInUse(model);
  const snapshot = cloneDeep(model);
  changeModel();
  if (countVialsInUse(model) <= Math.max(countBefore, FREE_VIAL_COUNT)) return runAction();
  Object.assign(model, snapshot);
  return expect(runAction()).rejects.toMatchObject({ code: 'vialLimit' });
}

const pickVial = (command, { vials }) => vials[command.vialIndex % vials.length];

const toSupplyInput = (countPerInjection, remainingCount) => ({
  id: 'supply-1',
  name: 'Wipes',
  uses: [{ compoundId: 'compound-1', countPerInjection }],
  remainingCount,
});

const COMMANDS = {
  saveLog(command, { actions }, model) {
    const { logId: id, amountMg, deadSpace } = command;
    const vial = pickVial(command, model);
    if (recountVial(vial, model) === 0 && model.logs.get(id)?.vial !== vial) return;
    const hour = model.hour - command.hoursAgo;
    const volume = toVolume(amountMg, vial.concentration);
    model.logs.set(id, { vial, hour, amountMg, volume, deadSpace });
    return actions.saveLogs([
      {
        input: buildLog({
          id,
          vialId: vial.id,
          takenAt: new Date(START_MS + hour * HOUR_MS).toISOString(),
          amountMg,
          concentrationMgPerMl: vial.concentration,
          volumeMl: volume / 100,
          deadSpaceMl: deadSpace / 100,
        }),
      },
    ]);
  },

  deleteLog(command, { actions }, model) {
    model.logs.delete(command.logId);
    return actions.deleteLog(command.logId);
  },

  correctVial(command, { actions }, model) {
    const vial = pickVial(command, model);
    return applyWithinLimit(
      model,
      () => actions.correctVial(vial.id, command.amount / 100),
      () => (vial.reading = { amount: command.amount, hour: model.hour }),
    );
  },

  editVial(command, { actions }, model) {
    const vial = pickVial(command, model);
    const { correctsLogs } = command;
    const input = buildVial({
      id: vial.id,
      totalMl: command.total / 100,
      concentrationMgPerMl: command.concentration,
    });
    return applyWithinLimit(
      model,
      () => actions.saveVial(input, { correctsLogs }),
      () => {
        Object.assign(vial, { total: command.total, concentration: command.concentration });
        for (const log of model.logs.values()) {
          if (correctsLogs && log.vial === vial)
            log.volume = toVolume(log.amountMg, vial.concentration);
        }
      },
    );
  },

  addRefill(command, { actions }, model) {
    const { count, total: vialTotal, concentration: mgPerMl } = command;
    model.sealedVials.push(...Array(count).fill({ total: vialTotal, concentration: mgPerMl }));
    const label = {
      compoundId: 'compound-1',
      totalDoses: null,
      totalMl: vialTotal / 100,
      concentrationMgPerMl: mgPerMl,
      expiresAt: null,
    };
    return actions.saveRefill(label, count);
  },

  openNextVial(_command, { actions, getState }, model) {
    if (model.sealedVials.length === 0) return;
    const { id } = selectRoutineStocks(getState())[0].sealedVials[0];
    return applyWithinLimit(
      model,
      () => actions.openSealedVial(id),
      () => model.vials.push({ ...model.sealedVials.shift(), id }),
    );
  },

  correctSupply({ count }, { actions }, model) {
    Object.assign(model.supply, { count, hour: model.hour });
    return actions.correctSupply('supply-1', count);
  },

  editSupply({ countPerInjection }, { actions }, model) {
    if (countPerInjection !== model.supply.countPerInjection) {
      model.supply = { count: recountSupply(model), hour: model.hour, countPerInjection };
    }
    return actions.saveSupply(toSupplyInput(countPerInjection, null));
  },
};

const describeState = (state) => ({
  vials: selectVialStatuses(state).map(({ vial, remainingAmount }) => [
    vial.concentrationMgPerMl,
    remainingAmount,
  ]),
  volumes: Object.fromEntries(state.logs.map(({ id, volumeMl }) => [id, volumeMl])),
  sealedCount: selectRoutineStocks(state)[0].sealedVials.length,
  supplyCount: selectSupplyStatuses(state)[0].remainingCount,
});

const describeModel = (model) => ({
  vials: model.vials.map((vial) => [vial.concentration, recountVial(vial, model) / 100]),
  volumes: Object.fromEntries([...model.logs].map(([id, { volume }]) => [id, volume / 100])),
  sealedCount: model.sealedVials.length,
  supplyCount: recountSupply(model),
});

test('remainders, volumes, sealed vials and supplies equal an independent recount', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { maxLength: 40, size: 'max' }),
      async (commands) => {
        const store = await startStoreWithRecords({
          schedules: [],
          vials: [buildVial({ totalMl: 3 })],
        });
        await store.actions.saveSupply(toSupplyInput(1, 10));
        const model = {
          hour: 0,
          vials: [{ id: 'vial-1', total: 300, concentration: 200 }],
          sealedVials: [],
          logs: new Map(),
          supply: { count: 10, hour: 0, countPerInjection: 1 },
        };
        for (const command of commands) {
          model.hour++;
          await store.advanceTime(HOUR_MS);
          await COMMANDS[command.type](command, store, model);

          expect(describeState(store.getState())).toEqual(describeModel(model));
        }
        store.stop();
      },
    ),
    { seed: 1, numRuns: getRunCount(40) },
  );
});
