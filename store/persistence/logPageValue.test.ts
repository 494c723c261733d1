import { createFakeStorage } from '../../dev/fakeStorage';
import { buildLog } from '../../dev/sampleData/recordBuilders';
import { createLogPage } from '../../domain/logs/logPage';
import { decodeIntactLogPage, encodeLogPage } from './logPageValue';
import { decodeValue } from './storedValue';

const storage = createFakeStorage();
const LOG = buildLog({ vialId: 'vial-1' });

const encodeLogs = (logs) => encodeLogPage(storage, createLogPage(logs));

test('an unchanged page gives back its logs', async () => {
  const page = await decodeIntactLogPage(storage, await encodeLogs([LOG]));

  expect(page.getLogs()).toEqual([LOG]);
});

test('text that looks like the start of the records does not split the page', async () => {
  const log = buildLog({ id: ',"records":[', note: ',"records":[' });

  const page = await decodeIntactLogPage(storage, await encodeLogs([log]));

  expect(page.getLogs()).toEqual([log]);
});

test.each([
  ['a log', '"amountMg":100', '"amountMg":900'],
  ['the summary', '"volumeHundredths":50', '"volumeHundredths":90'],
])('a page with one changed character in %s is not trusted', async (_part, original, changed) => {
  const text = (await encodeLogs([LOG])).replace(original, changed);

  expect(await decodeIntactLogPage(storage, text)).toBeNull();
});

test('a page is also a valid stored value without its checksum', async () => {
  expect(decodeValue('logs', await encodeLogs([LOG]))).toEqual({
    records: [LOG],
    problemKind: null,
  });
});
