import { createDeviceSnapshotFiles } from './snapshotFiles';

const mockCalls = [];

jest.mock('../modules/backup-exclusion/backupExclusionModule', () => ({
  backupExclusionModule: { excludeFromBackup: (uri) => mockCalls.push(['exclude', uri]) },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = false;
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    create = () => mockCalls.push(['create', this.uri]);
    write = (text, options) => mockCalls.push(['write', this.uri, text, options]);
  }
  return { Paths: { document: { uri: 'documents' } }, Directory: Entry, File: Entry };
});

beforeEach(() => {
  mockCalls.length = 0;
});

test('excludes the directory from cloud backup before it holds a file', async () => {
  await createDeviceSnapshotFiles().createFile('name');
  expect(mockCalls).toEqual([
    ['create', 'documents/Snapshots'],
    ['exclude', 'documents/Snapshots'],
    ['create', 'documents/Snapshots/name'],
  ]);
});

test('appends to a file', async () => {
  await createDeviceSnapshotFiles().appendText('name', 'part');
  expect(mockCalls).toEqual([['write', 'documents/Snapshots/name', 'part', { append: true }]]);
});

test('lists no files before the directory exists', async () => {
  expect(await createDeviceSnapshotFiles().listNames()).toEqual([]);
});
