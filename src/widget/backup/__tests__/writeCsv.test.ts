import { parse } from 'papaparse';

import type { Entry } from '~/shared/types';
import { createFakeDatabase } from '~test/fakes/fakeDatabase';
import { createFakeFiles } from '~test/fakes/fakeFiles';
import { buildEntries, buildEntry, MORNING_SHIFT } from '~test/fixtures/entries';

import { writeCsv } from '../lib/writeCsv';

async function createCsvText(entries: Entry[]) {
  const files = createFakeFiles();
  await writeCsv({ ...createFakeDatabase(entries), files }, jest.fn());
  return files.getLastFileText();
}

async function createCsvRows(entries: Entry[]) {
  return parse<Record<string, string>>(await createCsvText(entries), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

describe('writeCsv', () => {
  it('writes one row an entry, in local time, with plain numbers', async () => {
    const refund = buildEntry({
      title: 'वापसी',
      countedAt: '2027-01-16T21:54:00.000Z',
      quantities: { 'note-10': 1 },
      minusAmount: 1500,
      expectedAmount: 0,
    });

    expect((await createCsvText([refund, MORNING_SHIFT])).split('\r\n')).toEqual([
      '\ufeffDate,Time,Title,Description,₹500 note,₹10 note,₹10 coin,Notes,Coins,Total,Plus,Minus,Tallyed,Expected,Difference',
      '2027-01-07,14:05,Morning shift,Paid the milk supplier.,12,0,64,12,64,6640,300,800,6140,,',
      '2027-01-17,03:24,वापसी,,0,1,0,1,0,10,0,1500,-1490,0,-1490',
      '',
    ]);
  });

  it.each(['=1+1', '+91 98', '-cash', '@SUM(A1)', '=1\n+1', '007', '1/2', '1e3'])(
    'keeps %j as text',
    async (text) => {
      const [row] = await createCsvRows([buildEntry({ title: text, description: text })]);

      expect(row).toMatchObject({ Title: `'${text}`, Description: `'${text}` });
    },
  );

  it('preserves commas, quotes and line breaks', async () => {
    const description = '2 teas, "snacks"\nand milk';

    const [row] = await createCsvRows([buildEntry({ description })]);

    expect(row!.Description).toBe(description);
  });

  it('writes every batch under one header', async () => {
    expect(await createCsvRows(buildEntries(501))).toHaveLength(501);
  });
});
