import fc from 'fast-check';

import { HOUR_MS } from '../../constants/time';
import {
  buildHormone,
  buildLog,
  buildPeptide,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { suggestSite } from '../../domain/sites/rotation';
import { selectVialStatuses } from '../../store/stockSelectors';
import { startStoreWithRecords } from '../helpers/startStoreWithRecords';
import { getRunCount } from './runCount';

const SITE_IDS_BY_COMPOUND = {
  hormone: ['thigh-L', 'thigh-R', 'hip-L'],
  peptide: ['lowerAbdomen-L', 'lowerAbdomen-R'],
};
const ALL_SITE_IDS = Object.values(SITE_IDS_BY_COMPOUND).flat();
const COMPOUNDS = [
  buildHormone({ id: 'hormone', siteIds: SITE_IDS_BY_COMPOUND.hormone }),
  buildPeptide({ id: 'peptide', siteIds: SITE_IDS_BY_COMPOUND.peptide }),
];
const VIALS = [
  buildVial({ id: 'small', compoundId: 'hormone', totalMl: 1 }),
  buildVial({ id: 'large', compoundId: 'hormone', totalMl: 10 }),
  buildVial({ id: 'counted', compoundId: 'peptide', totalDoses: 3 }),
];

// Few ids and times, so that most saves are edits and many logs share a time.
const logIdArbitrary = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f', 'g', 'h');

const saveArbitrary = fc.record({
  type: fc.constant('save'),
  id: logIdArbitrary,
  compoundId: fc.constantFrom('hormone', 'peptide'),
  hourOffset: fc.integer({ min: 0, max: 6 }),
  volumeHundredths: fc.constantFrom(7, 10, 20, 29, 57),
  vialId: fc.constantFrom('small', 'large', 'counted', null),
  siteId: fc.constantFrom(...ALL_SITE_IDS, null),
  hasSlot: fc.boolean(),
});

const commandArbitrary = fc.oneof(
  { arbitrary: saveArbitrary, weight: 5 },
  fc.record({ type: fc.constant('delete'), id: logIdArbitrary }),
  fc.record({ type: fc.constant('toggleSite'), siteId: fc.constantFrom(...ALL_SITE_IDS) }),
);

const toLog = ({ id, compoundId, hourOffset, volumeHundredths, vialId, siteId, hasSlot }) =>
  buildLog({
    id,
    compoundId,
    vialId,
    siteId,
    takenAt: new Date(Date.UTC(2027, 0, 10) + hourOffset * HOUR_MS).toISOString(),
    volumeMl: volumeHundredths / 100,
    ...(hasSlot && {
      scheduleId: 'schedule-1',
      slotKey: `2027-01-0${'hgfedcba'.indexOf(id) + 1}#0`,
    }),
  });

function recountRemainder(vial, { entries }) {
  const linkedEntries = [...entries.values()].filter(({ vialId }) => vialId === vial.id);
  if (vial.totalMl === null) return Math.max(0, vial.totalDoses - linkedEntries.length);
  const usedHundredths = linkedEntries.reduce((sum, entry) => sum + entry.volumeHundredths, 0);
  return Math.max(0, vial.totalMl * 100 - usedHundredths) / 100;
}

function recountSuggestion(siteIds, { entries, disabledSiteIds }) {
  const uses = [...entries.values()].filter(({ siteId }) => siteIds.includes(siteId));
  const latestOffset = Math.max(...uses.map(({ hourOffset }) => hourOffset));
  const latestSiteIds = new Set(
    uses.filter(({ hourOffset }) => hourOffset === latestOffset).map(({ siteId }) => siteId),
  );
  const startIndex = latestSiteIds.size === 1 ? siteIds.indexOf([...latestSiteIds][0]) + 1 : 0;
  return [...siteIds, ...siteIds].slice(startIndex).find((id) => !disabledSiteIds.has(id));
}

async function applyCommand(command, { actions }, model) {
  const { entries, disabledSiteIds } = model;
  if (command.type === 'delete') {
    entries.delete(command.id);
    return actions.deleteLog(command.id);
  }
  if (command.type === 'toggleSite') {
    const wasDisabled = disabledSiteIds.delete(command.siteId);
    if (!wasDisabled) disabledSiteIds.add(command.siteId);
    const { id } = COMPOUNDS.find(({ siteIds }) => siteIds.includes(command.siteId));
    return (wasDisabled ? actions.enableSite : actions.restSite)(command.siteId, [id]);
  }
  const vial = VIALS.find(({ id }) => id === command.vialId);
  const isNewLink = vial && entries.get(command.id)?.vialId !== vial.id;
  if (isNewLink && recountRemainder(vial, model) === 0) return;
  entries.set(command.id, command);
  return actions.saveLogs([{ input: toLog(command) }]);
}

function assertAfterEachCommand(assertState) {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });
  return fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const store = await startStoreWithRecords({
        compounds: COMPOUNDS,
        schedules: [],
        vials: VIALS,
      });
      const model = { entries: new Map(), disabledSiteIds: new Set() };
      for (const command of commands) {
        await applyCommand(command, store, model);
        assertState(store.getState(), model);
      }
      store.stop();
    }),
    { seed: 1, numRuns: getRunCount(60) },
  );
}

test("each vial's remainder equals an independent recount", async () => {
  await assertAfterEachCommand((state, model) => {
    const remainders = selectVialStatuses(state).map(({ remainingAmount }) => remainingAmount);

    expect(remainders).toEqual(VIALS.map((vial) => recountRemainder(vial, model)));
  });
});

test("each compound's suggested site equals an independent recount", async () => {
  await assertAfterEachCommand((state, model) => {
    const suggestions = state.compounds.map((compound) => suggestSite(compound, state)?.id);

    expect(suggestions).toEqual(COMPOUNDS.map(({ siteIds }) => recountSuggestion(siteIds, model)));
  });
});
