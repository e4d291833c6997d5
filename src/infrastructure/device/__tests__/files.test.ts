import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { fileService } from '../fileService';
import { receiptService } from '../receiptService';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-document-picker');
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HOUR_MS = 60 * 60 * 1000;

function createCacheFile(path: string, text = '') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

describe('receiptService', () => {
  beforeEach(() => {
    const { uri } = createCacheFile('Print/1234.pdf', '%PDF');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  });

  it('prints A4 at a fixed text zoom', async () => {
    await receiptService.createPdf('<p>', 'a.pdf');

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: '<p>', width: 595, height: 842, textZoom: 100 }),
    );
  });

  it('replaces an earlier receipt with the same name', async () => {
    const { uri } = createCacheFile('Exports/Ginti.pdf', 'earlier');

    expect(await receiptService.createPdf('<p>', 'Ginti.pdf')).toBe(uri);
    expect(await new File(uri).text()).toBe('%PDF');
  });
});

describe('fileService', () => {
  it('appends to a file that starts empty', async () => {
    createCacheFile('Exports/a.csv', 'earlier');
    const file = fileService.createFile('a.csv');

    file.appendText('₹1');
    file.appendText(',2');

    expect(await new File(file.uri).text()).toBe('₹1,2');
  });

  it('measures a file in bytes', () => {
    const file = fileService.createFile('b.csv');

    file.appendText('₹');

    expect(file.getByteCount()).toBe(3);
  });

  it('reads the picked file', async () => {
    const { uri } = createCacheFile('DocumentPicker/1234', '{}');
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'DOC-1', lastModified: 0 }] });

    const file = await fileService.pickFile();

    expect(await file!.readText()).toBe('{}');
  });

  it('returns null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickFile()).toBeNull();
  });

  it.each([
    { path: 'Exports/recent.pdf', ageHours: 23, isKept: true },
    { path: 'Exports/expired.pdf', ageHours: 25, isKept: false },
    { path: 'Print/expired.pdf', ageHours: 25, isKept: false },
    { path: 'DocumentPicker/expired.json', ageHours: 25, isKept: false },
    { path: 'Other/expired.ttf', ageHours: 25, isKept: true },
  ])('pruning keeps $path after $ageHours hours: $isKept', async ({ path, ageHours, isKept }) => {
    const file = createCacheFile(path);
    jest.useFakeTimers({ now: file.lastModified! + ageHours * HOUR_MS });

    await fileService.pruneCache();

    expect(file.exists).toBe(isKept);
  });
});
