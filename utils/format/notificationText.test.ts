import {
  buildHormone,
  buildLog,
  buildPeptide,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { buildFormatter } from '../../tests/helpers/buildFormatter';
import { toInstantMs } from '../../tests/helpers/slotFixtures';
import { composeRequest, composeTestRequest, getNotificationLabels } from './notificationText';

const KINDS = ['reminder', 'followUp', 'vialLow', 'vialExpiry', 'reorder', 'renewal'];
const englishFormatter = buildFormatter();

/** The slot is due at 08:00 and the prompt fires at 09:00. */
const buildPrompt = (kind, { compoundId = 'compound-1', ...fields } = {}) => ({
  kind,
  fireAtMs: toInstantMs('01-04 09:00'),
  slot: {
    scheduleId: 'schedule-1',
    compoundId,
    key: '2027-01-04#0',
    dueAtMs: toInstantMs('01-04 08:00'),
  },
  ...fields,
});

const composePrompts = (prompts, namedCompounds = [], formatter = englishFormatter) =>
  composeRequest({ kind: 'slots', prompts }, namedCompounds, formatter);

function composeKind(kind, namedCompounds = [], formatter = englishFormatter) {
  if (kind === 'reminder' || kind === 'followUp') {
    return composePrompts([buildPrompt(kind)], namedCompounds, formatter);
  }
  const vialStatus = { vial: buildVial(), useByDate: '2027-01-07' };
  const notification = { kind, vialStatus, sealedCount: 0, compoundId: 'compound-1' };
  return composeRequest(notification, namedCompounds, formatter);
}

const joinTexts = (requests, formatter) =>
  [
    ...[...requests, composeTestRequest(0, formatter)].flatMap(({ title, body }) => [title, body]),
    ...Object.values(getNotificationLabels(formatter)),
  ].join('\n');

test('a reminder names the planned time, whenever it fires', () => {
  expect(composeKind('reminder')).toMatchObject({ title: 'Reminder', body: 'Planned for 08:00' });
});

test('a reminder soon after a log gives its time, relative to the day that it fires', () => {
  const dueAtMs = toInstantMs('01-05 08:00');
  const reminder = {
    kind: 'reminder',
    fireAtMs: dueAtMs,
    slot: { dueAtMs },
    recentLog: buildLog({ takenAt: '2027-01-04T20:00:00.000Z' }),
  };

  expect(composePrompts([reminder]).body).toBe('Planned for 08:00. Last logged yesterday, 21:00');
});

test('a neutral vial warning does not mention the sealed vials', () => {
  const notification = { kind: 'vialLow', vialStatus: { vial: buildVial() }, sealedCount: 2 };

  expect(composeRequest(notification, [], englishFormatter).body).toBe(composeKind('vialLow').body);
});

test.each([
  ['en', /inject|dose|vial|testosterone|thigh|\bmg\b|\bml\b/i],
  ['de', /injekt|injiz|spritz|dosis|dosen|ampulle|präparat|testosteron|\bmg\b|\bml\b/i],
  ['es', /inyec|jeringa|dosis|vial|compuesto|testosterona|\bmg\b|\bml\b/i],
  ['fr', /inject|piqûre|seringue|dose|flacon|produit|testostérone|\bmg\b|\bml\b/i],
  ['pt', /inje|aplicaç|seringa|dose|frasco|composto|testosterona|\bmg\b|\bml\b/i],
])('no default text, channel or action in %s reveals what the app is for', (language, pattern) => {
  const formatter = buildFormatter({ language });
  const requests = KINDS.map((kind) => composeKind(kind, [], formatter));

  expect(joinTexts(requests, formatter)).not.toMatch(pattern);
});

test.each([
  ['en', /\btak(e|en|ing)\b/i],
  ['de', /nimm|nehm|nomm|nahme/i],
  ['es', /\btom[aeo]/i],
  ['fr', /\b(pren|pris)/i],
  ['pt', /\btom[aeo]/i],
])('no text in %s says "take", with names shown or not', (language, pattern) => {
  const formatter = buildFormatter({ language });
  const requests = KINDS.flatMap((kind) => [
    composeKind(kind, [], formatter),
    composeKind(kind, [buildHormone()], formatter),
  ]);

  expect(joinTexts(requests, formatter)).not.toMatch(pattern);
});

test.each([
  ['reminder', 'Planned for 08:00'],
  ['followUp', 'Not logged yet. Planned for 08:00'],
  ['vialLow', 'This vial is running low.'],
  ['reorder', 'It’s time to reorder.'],
  ['vialExpiry', expect.stringMatching(/^This vial expires on Thu,? 7 Jan\.$/)],
])('with names shown, a %s names the compound', (kind, body) => {
  expect(composeKind(kind, [buildPeptide()])).toMatchObject({ title: 'BPC-157', body });
});

test.each(['{{time}}', '$t(notification.title)', '$&'])('the name %s stays text', (name) => {
  const titles = ['reminder', 'vialLow'].map(
    (kind) => composeKind(kind, [buildPeptide({ name })]).title,
  );

  expect(titles).toEqual([name, name]);
});

test.each([
  ['reminder', { type: 'slot', scheduleId: 'schedule-1', slotKey: '2027-01-04#0' }],
  ['followUp', { type: 'slot', scheduleId: 'schedule-1', slotKey: '2027-01-04#0' }],
  ['vialLow', { type: 'vial', vialId: 'vial-1' }],
  ['renewal', { type: 'app' }],
])('a %s carries its own target', (kind, target) => {
  expect(composeKind(kind).target).toEqual(target);
});

test('a follow-up on the next day names the planned day', () => {
  const prompt = buildPrompt('followUp', { fireAtMs: toInstantMs('01-05 08:00') });

  expect(composePrompts([prompt]).body).toBe('Not logged yet. Planned for yesterday, 08:00');
});

describe('a group', () => {
  const compounds = [buildPeptide(), buildPeptide({ id: 'compound-2', name: 'TB-500' })];
  const buildPrompts = (secondKind) => [
    buildPrompt('reminder'),
    buildPrompt(secondKind, { compoundId: 'compound-2' }),
  ];

  test('gives its size and no name by default', () => {
    expect(composePrompts(buildPrompts('reminder'))).toMatchObject({
      title: '2 reminders',
      body: 'Planned for 08:00',
      target: { type: 'slotGroup' },
    });
  });

  test('with names shown says which text is for which compound', () => {
    expect(composePrompts(buildPrompts('followUp'), compounds)).toMatchObject({
      title: 'BPC-157 and TB-500',
      body: 'BPC-157 · Planned for 08:00\nTB-500 · Not logged yet. Planned for 08:00',
    });
  });
});
