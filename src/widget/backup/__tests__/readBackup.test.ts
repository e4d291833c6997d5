import { createInputFile } from '~test/fakes/fakeFiles';
import BACKUP from '~test/fixtures/backup-v1.json';

import { MAX_BACKUP_BYTES } from '../lib/backupFormat';
import { readBackup } from '../lib/readBackup';

const TEXT = JSON.stringify(BACKUP);
const [FIRST_ENTRY] = BACKUP.entries;

const parseText = (text: string) => readBackup(createInputFile(text), jest.fn());

function replaceEntries(...entries: unknown[]) {
  return JSON.stringify({ ...BACKUP, entries });
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('readBackup', () => {
  it('reads a version 1 backup whole', async () => {
    const { app, formatVersion, ...expected } = BACKUP;

    expect(await parseText(TEXT)).toEqual(expected);
  });

  it.each([
    ['a byte-order mark', `\ufeff${TEXT}`],
    ['CRLF and tabs', JSON.stringify(BACKUP, null, '\t').replaceAll('\n', '\r\n')],
    ['a local time offset', TEXT.replace('2027-01-07T08:35:00.000Z', '2027-01-07T14:05:00+05:30')],
    ['another key order', JSON.stringify(BACKUP, reverseKeys)],
  ])('reads the same backup with %s', async (_name, text) => {
    expect(await parseText(text)).toEqual(await parseText(TEXT));
  });

  it.each([
    ['an empty file', '', 'This file is empty'],
    ['a truncated file', TEXT.slice(0, -20), 'incomplete or damaged'],
    ['a CSV file', 'Date,Time\r\n', 'not a Ginti backup'],
    ["another app's JSON", '{"entries":[]}', 'not made by Ginti'],
    ['a JSON null', 'null', 'not made by Ginti'],
    ['a newer format', '{"app":"ginti","formatVersion":2}', 'newer version of Ginti'],
    ['an invalid label', TEXT.replace('"Total"', '""'), 'invalid “settings.labels.total”'],
    [
      'a fractional quantity',
      TEXT.replace('"quantity":9', '"quantity":9.5'),
      'Count 2 has a missing or invalid “lines.0.quantity”',
    ],
    ['an entry that is not an object', replaceEntries(7), 'Count 1 has no readable details'],
    [
      'a repeated entry',
      replaceEntries(FIRST_ENTRY, FIRST_ENTRY),
      'Count 2, “Morning shift”, is in the backup twice',
    ],
    [
      'a repeated line',
      TEXT.replace('"value":20,"kind":"coin"', '"value":20,"kind":"note"'),
      'lists a denomination twice',
    ],
    [
      'a wrong row total',
      TEXT.replace('"rowTotal":640', '"rowTotal":641'),
      'totals that do not match',
    ],
  ])('names the cause for %s', async (_name, text, message) => {
    await expect(parseText(text)).rejects.toThrow(message);
  });

  it.each([
    { denomTotal: 1 },
    { tallyedTotal: 1 },
    { notesCount: 1 },
    { coinsCount: 1 },
    { amountWords: 'One Only' },
  ])('refuses an entry with the inconsistent %j', async (change) => {
    await expect(parseText(replaceEntries({ ...FIRST_ENTRY, ...change }))).rejects.toThrow(
      'totals that do not match',
    );
  });

  it('refuses an oversized file before reading it', async () => {
    const file = { name: 'video.mp4', byteCount: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

    await expect(readBackup(file, jest.fn())).rejects.toThrow('larger than the 120 MB limit');
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('refuses a file that cannot be decoded', async () => {
    const file = {
      name: 'a.jpg',
      byteCount: 9,
      readText: () => Promise.reject(new Error('encoding')),
    };

    await expect(readBackup(file, jest.fn())).rejects.toThrow('cannot be read as text');
  });
});
