import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDeviceFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createDeviceFiles();

function writeFile(directory, name, text) {
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  file.write(text);
  return file;
}

const shareFile = async (content) => (await files.writeFile(content)).share();
const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

function stubPickedFile(text) {
  const file = writeFile(new Directory(Paths.document, 'Inbox'), 'backup.json', text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: file.uri }],
  });
  return file;
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async () => {
    const { uri } = writeFile(new Directory(Paths.cache, 'Print'), 'generated.pdf', '%PDF');
    return { uri };
  });
});

describe('a text file', () => {
  test.each([
    ['csv', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }],
    ['json', { mimeType: 'application/json', UTI: 'public.json' }],
    ['txt', { mimeType: 'text/plain', UTI: 'public.plain-text' }],
  ])('shares a %s file under its name and type', async (type, expectedOptions) => {
    await shareFile({ baseName: 'log', type, text: 'a' });
    expect(shareAsync).toHaveBeenLastCalledWith(
      `${Paths.cache.uri}Exports/log.${type}`,
      expectedOptions,
    );
  });

  test('writes UTF-8 and keeps a leading BOM', async () => {
    await shareFile({ baseName: 'log', type: 'csv', text: '\uFEFFµ' });
    expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc2, 0xb5]);
  });

  test('replaces an earlier export of the same name', async () => {
    await shareFile({ baseName: 'log', type: 'csv', text: 'first export' });
    await shareFile({ baseName: 'log', type: 'csv', text: 'second' });
    expect(await getSharedFile().text()).toBe('second');
  });
});

describe('a PDF', () => {
  test('prints the HTML with page margins', async () => {
    await shareFile({ baseName: 'report', type: 'pdf', text: '<p>Report</p>' });
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Report</p>',
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
    });
  });

  test('shares the PDF under its name and type', async () => {
    await shareFile({ baseName: 'report', type: 'pdf', text: '' });
    expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}Exports/report.pdf`, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test('replaces an earlier PDF of the same name', async () => {
    writeFile(new Directory(Paths.cache, 'Exports'), 'report.pdf', 'earlier');
    await shareFile({ baseName: 'report', type: 'pdf', text: '' });
    expect(await getSharedFile().text()).toBe('%PDF');
  });
});

describe('pickFile', () => {
  test('returns the name and size', async () => {
    stubPickedFile('{"a":1}');
    expect(await files.pickFile()).toMatchObject({ name: 'backup.json', sizeBytes: 7 });
  });

  test('reads the text', async () => {
    stubPickedFile('{"a":1}');
    const pickedFile = await files.pickFile();
    expect(await pickedFile.readText()).toBe('{"a":1}');
  });

  test('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));
    await expect(files.pickFile()).rejects.toThrow('Failed to read the selected document');
  });
});

describe('deleteExportedFiles', () => {
  test('deletes a shared file', async () => {
    await shareFile({ baseName: 'log', type: 'csv', text: 'a' });
    await files.deleteExportedFiles();
    expect(getSharedFile().exists).toBe(false);
  });

  test('deletes a PDF that was printed but never shared', async () => {
    const { uri } = await printToFileAsync();
    await files.deleteExportedFiles();
    expect(new File(uri).exists).toBe(false);
  });

  test("deletes a picked file only where it is the app's copy", async () => {
    const file = stubPickedFile('{}');
    await files.pickFile();
    await files.deleteExportedFiles();
    expect(file.exists).toBe(Platform.select({ ios: false, android: true }));
  });

  test('keeps other cached files', async () => {
    const font = writeFile(new Directory(Paths.cache, 'Fonts'), 'font.ttf', 'a');
    await files.deleteExportedFiles();
    expect(font.exists).toBe(true);
  });

  test('resolves when nothing was exported', async () => {
    await files.deleteExportedFiles();
    await expect(files.deleteExportedFiles()).resolves.toBeUndefined();
  });
});
